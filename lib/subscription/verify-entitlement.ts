import { getResponseBody, type ApiClient, type ApiSchemas } from '@/lib/api/api-client';
import type { Entitlement } from '@/lib/services/billing';

/** Safe to repeat: the server credits only the time that it has not credited before. */
export function verifyEntitlement(
  api: ApiClient,
  { receipt }: Entitlement,
): Promise<ApiSchemas['UserAccount']> {
  return getResponseBody(api.POST('/subscriptions/verify', { body: { receipt } }));
}
