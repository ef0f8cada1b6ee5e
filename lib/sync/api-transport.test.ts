import { createApiClient } from '@/lib/api/api-client';
import { createErrorResponse, mockApi } from '@/test/mock-api';

import { createApiTransport } from './api-transport';
import type { PushedChange } from './sync-transport';

const transport = createApiTransport(createApiClient('http://localhost'));
const changes = [1, 2, 3, 4].map((sequence): PushedChange => ({
  sequence,
  table: 'people',
  id: 'id',
  action: 'upsert',
  fields: {},
}));

it('rejects only the change that makes the server refuse its batch', async () => {
  const acceptedSequences: number[] = [];
  mockApi({
    async 'POST /sync'(request) {
      const body: { changes: PushedChange[] } = await request.json();
      const sequences = body.changes.map(({ sequence }) => sequence);
      if (sequences.includes(2)) {
        return createErrorResponse(400, 'invalid_request');
      }
      acceptedSequences.push(...sequences);
      return { rejected: [] };
    },
  });

  const rejections = await transport.pushChanges('phone', changes);

  expect(rejections).toEqual([{ sequence: 2, code: 'invalid_request' }]);
  expect(acceptedSequences).toEqual([1, 3, 4]);
});

it('rejects nothing when the server fails', async () => {
  mockApi({ 'POST /sync': () => createErrorResponse(500, 'internal_error') });

  await expect(transport.pushChanges('phone', changes)).rejects.toThrow('internal_error');
});
