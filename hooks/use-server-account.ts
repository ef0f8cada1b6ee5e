import { useCallback } from 'react';

import { getResponseBody, type ApiSchemas } from '@/lib/api/api-client';

import { useServerQuery, type ServerQueryResult } from './use-server-query';
import { useUserData } from './use-user-data';

export type ServerAccount = ApiSchemas['UserAccount'];

/** What only the server writes: tier, usage, referral, and which optional features are on. */
export function useServerAccount(): ServerQueryResult<ServerAccount> {
  return useServerQuery('account', (api) => getResponseBody(api.GET('/account')));
}

/** Shows the account that a call returned, and refreshes all that the server computes by tier. */
export function useSetServerAccount(): (account: ServerAccount) => void {
  const { queryClient } = useUserData();
  return useCallback(
    (account) => {
      queryClient.setQueryData(['server', 'account'], account);
      void queryClient.invalidateQueries({ queryKey: ['server'] });
    },
    [queryClient],
  );
}
