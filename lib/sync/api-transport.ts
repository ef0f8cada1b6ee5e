import { getResponseBody, type ApiClient } from '@/lib/api/api-client';
import type { SyncTransport } from './sync-transport';

export function createApiTransport(api: ApiClient): SyncTransport {
  return {
    async pushChanges(deviceId, changes) {
      const { rejected } = await getResponseBody(
        api.POST('/sync', { body: { deviceId, changes } }),
      );
      return rejected;
    },
    pullChanges: (since) => getResponseBody(api.GET('/sync', { params: { query: { since } } })),
    async pullRates(since) {
      const { rates } = await getResponseBody(api.GET('/rates', { params: { query: { since } } }));
      return rates;
    },
  };
}
