import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { UserDataContext } from '@/lib/session/user-data';

import { DeviceDataSync } from './device-data-sync';
import { SettingsProvider } from './settings-provider';
import { SyncTriggers } from './sync-triggers';

/** Gives `children` the signed-in user's data. While signed out, it renders them without any. */
export function UserDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { userData } = useSession();
  const { files, push } = useServices();

  // Notices and exported files hold records, so none outlives the session. A failure is retried at launch.
  useEffect(() => {
    if (!userData) {
      void Promise.allSettled([push.clear(), files.deleteSharedFiles()]);
    }
  }, [files, push, userData]);

  if (!userData) {
    return children;
  }
  return (
    <UserDataContext key={userData.session.userId} value={userData}>
      <QueryClientProvider client={userData.queryClient}>
        <SyncTriggers />
        <DeviceDataSync />
        <SettingsProvider>{children}</SettingsProvider>
      </QueryClientProvider>
    </UserDataContext>
  );
}
