import { mockApi } from '@/test/mock-api';

import { createApiClient, getResponseBody } from './api-client';

function getAccount() {
  return getResponseBody(createApiClient('http://localhost').GET('/account'));
}

it('reports a body that is cut short as a network error', async () => {
  mockApi({ 'GET /account': () => new Response('{"id": "4f') });

  await expect(getAccount()).rejects.toMatchObject({ code: 'network_error' });
});

it.each([
  [502, 'network_error'],
  [413, 'payload_too_large'],
])("reports a proxy's %i page as %s", async (status, code) => {
  mockApi({ 'GET /account': () => new Response('<html></html>', { status }) });

  await expect(getAccount()).rejects.toMatchObject({ code });
});
