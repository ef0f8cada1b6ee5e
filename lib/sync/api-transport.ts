import { getResponseBody, type ApiClient } from '@/lib/api/api-client';
import { getErrorCode } from '@/lib/api/api-error';

import type { PushedChange, Rejection, SyncTransport } from './sync-transport';

/** The app opens after the first page, so that one is short. */
const FIRST_PAGE_CHANGE_COUNT = 1000;
const PAGE_CHANGE_COUNT = 5000;

/** The server, or a proxy in front of it, would refuse the same request again. */
const BATCH_REFUSAL_CODES = [
  'payload_too_large',
  'too_many_changes',
  'invalid_request',
  'invalid_json',
];

/** Halves a refused batch until its parts pass, and rejects a change that is refused alone. */
async function pushChanges(
  api: ApiClient,
  deviceId: string,
  changes: PushedChange[],
): Promise<Rejection[]> {
  try {
    const { rejected } = await getResponseBody(api.POST('/sync', { body: { deviceId, changes } }));
    return rejected;
  } catch (error) {
    const code = getErrorCode(error);
    if (!BATCH_REFUSAL_CODES.includes(code)) {
      throw error;
    }
    if (changes.length <= 1) {
      return changes.map(({ sequence }) => ({ sequence, code }));
    }
    const middleIndex = Math.ceil(changes.length / 2);
    return [
      ...(await pushChanges(api, deviceId, changes.slice(0, middleIndex))),
      ...(await pushChanges(api, deviceId, changes.slice(middleIndex))),
    ];
  }
}

export function createApiTransport(api: ApiClient): SyncTransport {
  return {
    pushChanges: (deviceId, changes) => pushChanges(api, deviceId, changes),
    pullChanges(since) {
      const limit = since === 0 ? FIRST_PAGE_CHANGE_COUNT : PAGE_CHANGE_COUNT;
      return getResponseBody(api.GET('/sync', { params: { query: { since, limit } } }));
    },
    async pullRates(since) {
      const { rates } = await getResponseBody(api.GET('/rates', { params: { query: { since } } }));
      return rates;
    },
  };
}
