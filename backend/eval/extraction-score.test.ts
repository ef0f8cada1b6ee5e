import { describe, expect, it } from 'vitest';
import { hasExpectedRecords, hasWrongMoney, type ExtractionCase } from './extraction-score.js';

const meeting = { kind: 'social', people: ['İrem'] };
const expense = { type: 'expense', amount: '6', currency: 'USD', categories: ['eating_out'] };
const testCase: ExtractionCase = {
  id: 'en-1',
  locale: 'en',
  text: 'Coffee with İrem, $6',
  entries: [meeting],
  optionalKinds: ['meal'],
  transactions: [expense],
};

describe('hasExpectedRecords', () => {
  it('accepts a subcategory, other letter case and an optional entry', () => {
    const saved = {
      entries: [{ kind: 'meal' }, { kind: 'social', people: ['irem'] }],
      transactions: [{ ...expense, amount: '6.00', categories: ['coffee', 'eating_out'] }],
    };

    expect(hasExpectedRecords(testCase, saved)).toBe(true);
  });

  it.each([
    { problem: 'a missing entry', entries: [], transactions: [expense] },
    { problem: 'an extra entry', entries: [meeting, { kind: 'note' }], transactions: [expense] },
    { problem: 'a repeated transaction', entries: [meeting], transactions: [expense, expense] },
    {
      problem: 'another category',
      entries: [meeting],
      transactions: [{ ...expense, categories: ['pets'] }],
    },
  ])('rejects $problem', (saved) => {
    expect(hasExpectedRecords(testCase, saved)).toBe(false);
  });
});

describe('hasWrongMoney', () => {
  it.each([
    { problem: 'another amount', transactions: [{ ...expense, amount: '60' }], expected: true },
    { problem: 'an invented transaction', transactions: [expense, expense], expected: true },
    { problem: 'a missing transaction', transactions: [], expected: false },
  ])('is $expected for $problem', ({ transactions, expected }) => {
    expect(hasWrongMoney(testCase, { entries: [], transactions })).toBe(expected);
  });
});
