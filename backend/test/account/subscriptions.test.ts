import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { extendPro } from '../../src/account/tier.js';
import { addMilliseconds, DAY_MS } from '../../src/common/durations.js';
import {
  ReceiptVerifier,
  type VerifiedPurchase,
} from '../../src/subscriptions/receipt-verifier.js';
import { countProDaysLeft, getAccount } from '../support/account.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const purchasesByReceipt = new Map<string, VerifiedPurchase>();
const verifier: ReceiptVerifier = {
  isAvailable: true,
  verifyReceipt: (receipt) => Promise.resolve(purchasesByReceipt.get(receipt) ?? null),
};
const application = await createTestApplication({
  overrides: [{ provide: ReceiptVerifier, useValue: verifier }],
});
const { clock } = application;
let user: TestUser;

function issueReceipt(dayCount: number, purchaseId: string = randomUUID()): string {
  const receipt = randomUUID();
  purchasesByReceipt.set(receipt, {
    purchaseId,
    expiresAt: addMilliseconds(clock.now(), dayCount * DAY_MS),
  });
  return receipt;
}

function sendReceipt(sender: TestUser, receipt: string): Promise<Response> {
  return sender.api.post('/subscriptions/verify').send({ receipt });
}

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('POST /subscriptions/verify', () => {
  it('grants Pro for a valid receipt', async () => {
    const response = await sendReceipt(user, issueReceipt(30));

    expect(response.body.tier).toBe('pro');
  });

  it('ends Pro when the purchase expires', async () => {
    await sendReceipt(user, issueReceipt(30));

    clock.advance(30 * DAY_MS);

    expect((await getAccount(user)).tier).toBe('free');
  });

  it('adds no time when a receipt is sent again', async () => {
    const receipt = issueReceipt(30);

    await Promise.all([sendReceipt(user, receipt), sendReceipt(user, receipt)]);

    expect(await countProDaysLeft(user)).toBe(30);
  });

  it('adds only the new period of a renewal', async () => {
    const purchaseId = randomUUID();
    await sendReceipt(user, issueReceipt(30, purchaseId));

    await sendReceipt(user, issueReceipt(60, purchaseId));

    expect(await countProDaysLeft(user)).toBe(60);
  });

  it('keeps days that a referral earned', async () => {
    await extendPro(application.database, [user.id], { durationMs: 10 * DAY_MS, now: clock.now() });

    await sendReceipt(user, issueReceipt(30));

    expect(await countProDaysLeft(user)).toBe(40);
  });

  it('grants nothing for an expired purchase', async () => {
    const response = await sendReceipt(user, issueReceipt(-1));

    expect(response.body.tier).toBe('free');
  });

  it('serves one user when two send the same receipt', async () => {
    const receipt = issueReceipt(30);
    const otherUser = await createTestUser(application);

    const responses = await Promise.all([
      sendReceipt(user, receipt),
      sendReceipt(otherUser, receipt),
    ]);

    expect(responses.filter(({ ok }) => !ok)).toMatchObject([
      { body: { code: 'receipt_already_used' } },
    ]);
  });

  it('refuses a receipt that the store did not issue', async () => {
    expect((await sendReceipt(user, 'forged')).body.code).toBe('invalid_receipt');
  });

  it('refuses a dev receipt on the release server', async () => {
    const releaseApplication = await createTestApplication();
    onTestFinished(() => releaseApplication.close());

    const response = await sendReceipt(
      await createTestUser(releaseApplication),
      `dev.yearly.${randomUUID()}`,
    );

    expect(response.body.code).toBe('billing_unavailable');
  });
});
