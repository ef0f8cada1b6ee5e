import { UserDataContext, type UserData } from '@/lib/session/user-data';

import { useRequiredContext } from './use-required-context';

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataProvider');
}
