import { createErrorResponse, mockApi } from '@/test/mock-api';
import { createTestServices } from '@/test/test-services';

import { SessionStore } from './session-store';

async function signIn(accountErrorCode = 'unauthorized') {
  const services = createTestServices();
  mockApi({
    'POST /auth/verify': () => ({
      token: 'token',
      user: { id: 'user-1', email: 'alex@example.com' },
    }),
    'GET /account': () => createErrorResponse(401, accountErrorCode),
  });
  const sessionStore = new SessionStore(services);
  await sessionStore.verifyCode('alex@example.com', '123456');
  return { services, sessionStore };
}

async function callApi(sessionStore: SessionStore) {
  await sessionStore
    .getState()
    .userData?.api.GET('/account')
    .catch(() => undefined);
  await new Promise((resolve) => setImmediate(resolve));
}

it('restores the session after a restart', async () => {
  const { services } = await signIn();
  const restartedStore = new SessionStore(services);

  await restartedStore.restoreSession();

  expect(restartedStore.getState().userData?.session.userId).toBe('user-1');
});

it('returns to sign-in and keeps the file when the token is refused', async () => {
  const { services, sessionStore } = await signIn('unauthorized');

  await callApi(sessionStore);

  expect(sessionStore.getState()).toEqual({ userData: null, endCode: 'unauthorized' });
  expect(services.databaseFiles.delete).not.toHaveBeenCalled();
});

it("deletes the user's file when the account has been deleted", async () => {
  const { services, sessionStore } = await signIn('account_deleted');

  await callApi(sessionStore);

  expect(services.databaseFiles.delete).toHaveBeenCalledWith('deftera-user-1.db');
});

it('discards the token on sign-out with no connection', async () => {
  const { services, sessionStore } = await signIn();

  await sessionStore.signOut();

  expect(await services.secureStore.getItem('session')).toBeNull();
});
