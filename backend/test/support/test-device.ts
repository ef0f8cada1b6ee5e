import { randomUUID } from 'node:crypto';
import type { WireFields } from '../../src/sync/sync-change.js';
import type { PullResponse, PushedChange, PushResponse } from '../../src/sync/sync.dto.js';
import type { TestUser } from './test-user.js';

export type UnsentChange = Omit<PushedChange, 'sequence'>;

export function buildUpsert(
  table: string,
  fields: WireFields,
  id: string = randomUUID(),
): UnsentChange {
  return { table, id, action: 'upsert', fields };
}

export function buildDelete(table: string, id: string, fields?: WireFields): UnsentChange {
  return { table, id, action: 'delete', fields };
}

/** A new transaction with only its required fields. */
export function buildExpense(user: TestUser, fields: WireFields = {}): UnsentChange {
  return buildUpsert('transactions', {
    type: 'expense',
    amountMinor: 1000,
    accountId: user.defaultAccountId,
    date: '2027-03-17',
    ...fields,
  });
}

/** Speaks the sync protocol as one phone of `user`. */
export class TestDevice {
  private readonly deviceId = randomUUID();
  private lastSequence = 0;
  private lastBatch: PushedChange[] = [];

  constructor(private readonly user: TestUser) {}

  push(...changes: UnsentChange[]): Promise<PushResponse['rejected']> {
    this.lastBatch = changes.map((change) => ({ ...change, sequence: ++this.lastSequence }));
    return this.resendLastBatch();
  }

  async resendLastBatch(): Promise<PushResponse['rejected']> {
    const response = await this.user.api
      .post('/sync')
      .send({ deviceId: this.deviceId, changes: this.lastBatch })
      .expect(200);
    return (response.body as PushResponse).rejected;
  }

  async pull(since = 0, limit?: number): Promise<PullResponse> {
    const response = await this.user.api.get('/sync').query({ since, limit }).expect(200);
    return response.body as PullResponse;
  }
}
