import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/use-session';
import { UserDataContext } from '@/lib/session/user-data';
import { DeviceDataSync } from './device-data-sync';
import { SettingsProvider } from './settings-provider';
import { SyncTriggers } from './sync-triggers';

/** Gives `children` the signed-in user's data. While signed out, it renders them without any. */
export function UserDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { userData } = useSession();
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
