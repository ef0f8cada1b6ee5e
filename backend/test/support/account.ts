import type { UserAccount } from '../../src/account/account.dto.js';
import { DAY_MS } from '../../src/common/durations.js';
import type { TestUser } from './test-user.js';

export async function getAccount(user: TestUser): Promise<UserAccount> {
  const response = await user.api.get('/account').expect(200);
  return response.body as UserAccount;
}

export async function countProDaysLeft(user: TestUser): Promise<number> {
  const { proUntil } = await getAccount(user);
  return proUntil === null
    ? 0
    : (Date.parse(proUntil) - user.application.clock.now().getTime()) / DAY_MS;
}
