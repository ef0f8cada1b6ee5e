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
  const { push } = useServices();

  // Notices name goals and people, so none outlives the session. A failure is retried at launch.
  useEffect(() => {
    if (!userData) {
      push.clear().catch(() => undefined);
    }
  }, [push, userData]);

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
