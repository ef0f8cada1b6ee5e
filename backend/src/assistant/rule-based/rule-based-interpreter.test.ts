import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { interpretWithRules } from '../../../test/support/interpreter-context.js';
import { LOCALES } from '../../common/enums.js';
import { operationSchema } from '../operations.js';
import { splitPhrases } from './lexicon/vocabulary.js';
import { VOCABULARIES } from './vocabulary/vocabularies.js';

const MAX_MESSAGE_LENGTH = 4000;

describe('RuleBasedInterpreter', () => {
  it('turns one message into several records and links the cost to its entry', async () => {
    expect(await interpretWithRules('Ran 5 km, coffee with Sam was $6')).toMatchObject([
      { operation: 'create_entry', kind: 'activity', title: 'Ran 5 km', quantity: 5, unit: 'km' },
      { operation: 'create_entry', kind: 'social', title: 'Coffee with Sam', people: ['Sam'] },
      {
        operation: 'create_transaction',
        amount: '6',
        category: 'coffee',
        note: 'Coffee',
        entryIndex: 1,
      },
    ]);
  });

  it('logs and asks in one sentence', async () => {
    expect(await interpretWithRules('coffee 4, how much did I spend today?')).toMatchObject([
      { operation: 'create_transaction', amount: '4' },
      { operation: 'run_query' },
    ]);
  });

  it.each([
    ['Balance.', 0],
    ['Balance?', 1],
  ])('runs for "%s" at the end of a long message %i queries', async (ending, queryCount) => {
    const operations = await interpretWithRules(`${'Slept badly. '.repeat(10)}${ending}`);

    expect(operations.filter(({ operation }) => operation === 'run_query')).toHaveLength(
      queryCount,
    );
  });

  it('remembers a habit and saves no activity for today', async () => {
    expect(await interpretWithRules('I go swimming every Tuesday')).toMatchObject([
      { operation: 'add_memory' },
    ]);
  });

  it.each([
    ['hey good evening', 'greeting'],
    ['merci beaucoup !', 'thanks'],
    ['   ', 'nothing_to_record'],
  ])('answers "%s" with the intent %s', async (text, intent) => {
    expect(await interpretWithRules(text)).toEqual([{ operation: 'respond', intent }]);
  });

  it('reads no amount from the digits beside a masked secret', async () => {
    const operations = await interpretWithRules('paid with card •••••••••••• 1111');

    expect(operations).not.toContainEqual(
      expect.objectContaining({ operation: 'create_transaction' }),
    );
  });

  describe('returns valid operations', () => {
    const word = fc.constantFrom(
      ...Object.values(VOCABULARIES)
        .flatMap(({ functionWords, contentWords }) => [...functionWords, ...contentWords])
        .map(({ phrases }) => splitPhrases(phrases)[0] ?? ''),
    );
    const number = fc.oneof(fc.nat(40), fc.maxSafeNat(), fc.double({ noNaN: true })).map(String);
    const punctuation = fc.constantFrom(',', '.', '\n', '-', '$', '%', 'k', 'Sam', "'e");

    it.each([
      [
        'for arbitrary Unicode',
        fc.string({ unit: 'binary', maxLength: MAX_MESSAGE_LENGTH / 2, size: 'max' }),
      ],
      [
        'for random vocabulary and numbers',
        fc
          .array(fc.oneof(word, word, number, punctuation), { maxLength: 30, size: 'max' })
          .map((words) => words.join(' ')),
      ],
    ])('%s', async (_, message) => {
      const property = fc.asyncProperty(
        message,
        fc.constantFrom(...LOCALES),
        async (text, locale) => {
          const operations = await interpretWithRules(text, { locale });

          expect(operationSchema.array().min(1).safeParse(operations).error).toBeUndefined();
        },
      );

      await fc.assert(property);
    });
  });
});
