import type { Response } from 'supertest';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/common/durations.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { countProDaysLeft, getAccount } from '../support/account.js';
import { createEntry, createTransaction } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { buildExpense, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
let inviter: TestUser;
let invitee: TestUser;
let inviterCode: string;

function redeemCode(user: TestUser, code: string): Promise<Response> {
  return user.api.post('/referrals/redeem').send({ code });
}

function countProDaysOfBoth(): Promise<number[]> {
  return Promise.all([countProDaysLeft(inviter), countProDaysLeft(invitee)]);
}

beforeEach(async () => {
  inviter = await createTestUser(application);
  invitee = await createTestUser(application);
  inviterCode = (await getAccount(inviter)).referral.code;
});
afterAll(() => application.close());

describe('the referral reward', () => {
  it('waits for the first entry', async () => {
    const response = await redeemCode(invitee, inviterCode);

    expect(response.body.referral.status).toBe('pending');
    expect(await countProDaysOfBoth()).toEqual([0, 0]);
  });

  it('gives both users 30 days at the first synced record', async () => {
    await redeemCode(invitee, inviterCode);

    await new TestDevice(invitee).push(buildExpense(invitee));

    expect(await countProDaysOfBoth()).toEqual([30, 30]);
  });

  it('is granted at once when the first entry came before the code', async () => {
    await createEntry(invitee);

    await redeemCode(invitee, inviterCode);

    expect(await countProDaysOfBoth()).toEqual([30, 30]);
  });

  it('is granted once when redemptions and entries race', async () => {
    await Promise.all([
      redeemCode(invitee, inviterCode),
      redeemCode(invitee, inviterCode),
      createEntry(invitee),
      createTransaction(invitee),
    ]);

    expect(await countProDaysOfBoth()).toEqual([30, 30]);
  });

  it('reaches two users who invited each other and write at the same time', async () => {
    await redeemCode(invitee, inviterCode);
    await redeemCode(inviter, (await getAccount(invitee)).referral.code);
    const lockedUserIds = new Set<string>();

    await Promise.all(
      [inviter, invitee].map(({ id }) =>
        application.nest.get(RecordWriter).write(id, async (batch) => {
          lockedUserIds.add(id);
          await vi.waitUntil(() => lockedUserIds.size === 2, { timeout: 10_000 });
          const occurredAt = application.clock.now();
          await batch.insert('entries', {
            kind: 'note',
            title: 'Hi',
            date: '2027-03-17',
            occurredAt,
          });
        }),
      ),
    );

    expect(await countProDaysOfBoth()).toEqual([60, 60]);
  });

  it("adds to the inviter's remaining days", async () => {
    const secondInvitee = await createTestUser(application);
    await Promise.all([createEntry(invitee), createEntry(secondInvitee)]);
    await redeemCode(invitee, inviterCode);
    application.clock.advance(5 * DAY_MS);

    await redeemCode(secondInvitee, inviterCode);

    expect(await countProDaysLeft(inviter)).toBe(55);
  });

  it('still reaches the invitee after the inviter deletes their account', async () => {
    await redeemCode(invitee, inviterCode);
    await inviter.api.delete('/account');

    await createEntry(invitee);

    expect(await countProDaysLeft(invitee)).toBe(30);
  });
});

describe('POST /referrals/redeem', () => {
  it('ignores letter case and surrounding spaces', async () => {
    await redeemCode(invitee, ` ${inviterCode.toLowerCase()} `);

    expect((await getAccount(inviter)).referral).toMatchObject({
      invitedCount: 1,
      rewardedCount: 0,
    });
  });

  it("refuses the user's own code", async () => {
    expect((await redeemCode(inviter, inviterCode)).body.code).toBe('referral_code_own');
  });

  it('refuses an unknown code', async () => {
    expect((await redeemCode(invitee, '00000000')).body.code).toBe('referral_code_unknown');
  });

  it('refuses a second code', async () => {
    await redeemCode(invitee, inviterCode);
    const { referral } = await getAccount(await createTestUser(application));

    expect((await redeemCode(invitee, referral.code)).body.code).toBe('referral_already_redeemed');
  });

  it('refuses a code more than 7 days after sign-up', async () => {
    application.clock.advance(7 * DAY_MS + 1);

    expect((await redeemCode(invitee, inviterCode)).body.code).toBe('referral_window_closed');
  });
});
