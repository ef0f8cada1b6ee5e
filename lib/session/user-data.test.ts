import { QueryObserver } from '@tanstack/react-query';

import { accounts } from '@/lib/database/schema';
import { createTestServices } from '@/test/test-services';
import { addAccount } from '@/test/test-store';

import { closeUserData, openUserData, type UserData } from './user-data';

const SESSION = { token: 'token', userId: 'user-1', email: 'alex@example.com' };
const QUERY_KEY = ['records', 'accountCount'];

let userData: UserData;

beforeEach(async () => {
  userData = await openUserData(createTestServices(), SESSION, jest.fn());
});
afterEach(() => closeUserData(userData));

async function countAccounts() {
  return userData.database.reader.$count(accounts);
}

it('drops the cached result of an unobserved query after a commit', async () => {
  const { queryClient, recordStore } = userData;
  await queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: countAccounts });

  await addAccount(recordStore);

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

it('restarts a first read that spans a commit', async () => {
  const { queryClient, recordStore } = userData;
  const queryFn = jest.fn(countAccounts).mockImplementationOnce(async () => {
    const staleCount = await countAccounts();
    await addAccount(recordStore);
    return staleCount;
  });
  const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });

  const firstResult = await new Promise((resolve) =>
    observer.subscribe(({ isSuccess, data }) => isSuccess && resolve(data)),
  );

  expect(firstResult).toBe(1);
});
