import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import {
  BUILT_IN_CATEGORIES,
  BUILT_IN_CATEGORY_IDS,
} from '../src/categories/built-in-categories.js';
import { getLocalInstant } from '../src/common/dates.js';
import {
  ACCOUNT_KINDS,
  ACTIVITY_KEYS,
  CATEGORY_TYPES,
  ENTRY_KINDS,
  ENTRY_UNITS,
} from '../src/common/enums.js';
import { resolvePersonIds, resolvePlaceId } from '../src/messages/recording/resolve-names.js';
import type { RecordBatch } from '../src/sync/record-batch.js';
import { RecordWriter } from '../src/sync/record-writer.js';
import type { NewRow } from '../src/sync/sync-tables.js';
import type { TestUser } from '../test/support/test-user.js';

/** Every corpus currency has two decimals. */
const amountMinorSchema = z.string().transform((amount) => Math.round(Number(amount) * 100));

const ledgerSchema = z.object({
  accounts: z.array(
    z.object({ name: z.string(), kind: z.enum(ACCOUNT_KINDS), openingBalance: amountMinorSchema }),
  ),
  monthlyBudget: amountMinorSchema.optional(),
  transactions: z.array(
    z.object({
      type: z.enum(CATEGORY_TYPES),
      amount: amountMinorSchema,
      category: z.enum(BUILT_IN_CATEGORIES.map(({ key }) => key)),
      account: z.string(),
      date: z.iso.date(),
      note: z.string().optional(),
    }),
  ),
  entries: z.array(
    z.object({
      kind: z.enum(ENTRY_KINDS),
      title: z.string(),
      date: z.iso.date(),
      quantity: z.number().optional(),
      unit: z.enum(ENTRY_UNITS).optional(),
      people: z.array(z.string()).default([]),
      place: z.string().optional(),
    }),
  ),
});

export type Ledger = z.infer<typeof ledgerSchema>;

export function readLedger(directory: string): Ledger {
  return ledgerSchema.parse(JSON.parse(readFileSync(join(directory, 'ledger.json'), 'utf8')));
}

async function insertMoney(batch: RecordBatch, user: TestUser, ledger: Ledger): Promise<void> {
  const currency = user.mainCurrency;
  const accounts = await batch.insertMany(
    'accounts',
    ledger.accounts.map(({ name, kind, openingBalance }, index) => ({
      // The first account replaces the empty one that the user starts with.
      id: index === 0 ? user.defaultAccountId : undefined,
      name,
      kind,
      currency,
      openingBalanceMinor: openingBalance,
    })),
  );
  await batch.insert('budgets', {
    amountMinor: ledger.monthlyBudget,
    currency,
    effectiveMonth: '2000-01',
  });
  await batch.insertMany(
    'transactions',
    ledger.transactions.map(({ amount, category, account, ...fields }) => ({
      ...fields,
      amountMinor: amount,
      accountAmountMinor: amount,
      currency,
      accountId: accounts.find(({ name }) => name === account)?.id ?? user.defaultAccountId,
      categoryId: BUILT_IN_CATEGORY_IDS[category],
    })),
  );
}

async function insertEntries(batch: RecordBatch, user: TestUser, ledger: Ledger): Promise<void> {
  const entries: NewRow<'entries'>[] = [];
  for (const { people, place, ...fields } of ledger.entries) {
    const activityKey = ACTIVITY_KEYS.find((key) => fields.title.toLowerCase().startsWith(key));
    entries.push({
      ...fields,
      occurredAt: getLocalInstant(fields.date, '12:00', user.timeZone),
      activityKey: fields.kind === 'activity' ? activityKey : null,
      personIds: await resolvePersonIds(batch, people),
      placeId: place && (await resolvePlaceId(batch, place)),
    });
  }
  await batch.insertMany('entries', entries);
}

export function insertLedger(user: TestUser, ledger: Ledger): Promise<void> {
  return user.application.nest.get(RecordWriter).write(user.id, async (batch) => {
    await insertMoney(batch, user, ledger);
    await insertEntries(batch, user, ledger);
  });
}
