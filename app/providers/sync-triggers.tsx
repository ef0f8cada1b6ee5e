import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useUserData } from '@/hooks/use-user-data';

/** Syncs while mounted, and at once when the app resumes or the phone reconnects. */
export function SyncTriggers(): null {
  const { syncScheduler, queryClient } = useUserData();

  useEffect(() => {
    function refreshFromServer(): void {
      syncScheduler.requestSync();
      void queryClient.invalidateQueries({ queryKey: ['server'] }, { cancelRefetch: false });
    }
    syncScheduler.start();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        refreshFromServer();
      }
    });
    const unsubscribeFromNetwork = NetInfo.addEventListener(refreshFromServer);
    return () => {
      syncScheduler.stop();
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [queryClient, syncScheduler]);

  return null;
}
