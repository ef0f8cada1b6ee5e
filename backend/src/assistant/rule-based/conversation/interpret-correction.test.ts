import { describe, expect, it } from 'vitest';
import { interpretWithRules } from '../../../../test/support/interpreter-context.js';
import type { Locale } from '../../../common/enums.js';
import type { PreviousTurn } from '../../interpreter.js';

const DATE = '2027-03-17';
const previousTurn: PreviousTurn = {
  query: null,
  requestedDetail: null,
  records: [
    {
      recordType: 'entry',
      id: 'run',
      kind: 'activity',
      title: 'Ran 5 km',
      date: DATE,
      quantity: 5,
      unit: 'km',
      activityKey: 'run',
    },
    {
      recordType: 'transaction',
      id: 'coffee',
      type: 'expense',
      amount: '6',
      currency: 'USD',
      category: 'coffee',
      note: 'Coffee',
      date: DATE,
    },
  ],
};

describe('corrections', () => {
  it.each<[Locale, string, object]>([
    ['en', 'actually it was 8', { recordId: 'coffee', amount: '8' }],
    ['en', 'no, 8 not 6', { recordId: 'coffee', amount: '8' }],
    ['fr', "pardon c'était 8,50 €", { recordId: 'coffee', amount: '8.5', currency: 'EUR' }],
    ['tr', '6 değil 8', { recordId: 'coffee', amount: '8' }],
    ['en', 'sorry, 7 km', { recordId: 'run', quantity: 7, unit: 'km' }],
    ['en', 'actually that was groceries', { recordId: 'coffee', category: 'groceries' }],
    ['en', 'actually I paid cash', { recordId: 'coffee', accountId: 'cash' }],
    ['en', 'actually the run was yesterday', { recordId: 'run', date: '2027-03-16' }],
  ])('applies %s "%s" to the previous record', async (locale, text, expected) => {
    expect(await interpretWithRules(text, { locale, previousTurn })).toMatchObject([
      { operation: 'correct_record', ...expected },
    ]);
  });

  it('records a new purchase that only starts like a correction', async () => {
    expect(
      await interpretWithRules('actually I also bought bread for 3', { previousTurn }),
    ).toMatchObject([{ operation: 'create_transaction', amount: '3' }]);
  });

  it.each(['actually 8 hours', 'delete that'])(
    'asks which record "%s" means when there is none',
    async (text) => {
      expect(await interpretWithRules(text)).toEqual([
        { operation: 'ask_for_detail', detail: 'record' },
      ]);
    },
  );
});

describe('deletions', () => {
  it.each<[Locale, string, string[]]>([
    ['en', 'delete that', ['run', 'coffee']],
    ['fr', 'supprime le café', ['coffee']],
    ['tr', 'koşuyu sil', ['run']],
  ])('applies %s "%s"', async (locale, text, recordIds) => {
    expect(await interpretWithRules(text, { locale, previousTurn })).toEqual(
      recordIds.map((recordId) => ({ operation: 'delete_record', recordId })),
    );
  });
});

describe('an answer to a request for the amount', () => {
  it.each<[Locale, string, string]>([
    ['en', 'Groceries', '42'],
    ['fr', 'Courses', "c'était 42 €"],
    ['tr', 'Market', '42 tuttu'],
  ])('completes the purchase in %s', async (locale, subject, text) => {
    const requestedDetail = { operation: 'ask_for_detail', detail: 'amount', subject } as const;

    const operations = await interpretWithRules(text, {
      locale,
      previousTurn: { records: [], query: null, requestedDetail },
    });

    expect(operations).toMatchObject([
      { operation: 'create_transaction', amount: '42', category: 'groceries', note: subject },
    ]);
  });
});
