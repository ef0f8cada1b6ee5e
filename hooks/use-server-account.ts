import { getResponseBody, type ApiSchemas } from '@/lib/api/api-client';
import { useServerQuery, type ServerQueryResult } from './use-server-query';

export type ServerAccount = ApiSchemas['UserAccount'];

/** What only the server writes: tier, usage, referral, and which optional features are on. */
export function useServerAccount(): ServerQueryResult<ServerAccount> {
  return useServerQuery('account', (api) => getResponseBody(api.GET('/account')));
}
