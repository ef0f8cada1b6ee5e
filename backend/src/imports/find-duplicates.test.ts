import { describe, expect, it } from 'vitest';
import { type AccountMovement, findDuplicates } from './find-duplicates.js';

function createMovement(values: Partial<AccountMovement> = {}): AccountMovement {
  return { date: '2026-12-16', type: 'expense', amountMinor: 280, ...values };
}

describe('findDuplicates', () => {
  it.each([0, 1, 2])('marks as many of two identical rows as are stored (%i)', (storedCount) => {
    const stored = Array.from({ length: storedCount }, () => createMovement());

    expect(findDuplicates([createMovement(), createMovement()], stored).size).toBe(storedCount);
  });

  it('ignores a movement with another date or amount', () => {
    const stored = [createMovement({ date: '2026-12-15' }), createMovement({ amountMinor: 281 })];

    expect(findDuplicates([createMovement()], stored).size).toBe(0);
  });

  it('matches a stored purchase with the purchase and not with its refund', () => {
    const rows = [createMovement({ type: 'income' }), createMovement({ type: 'expense' })];

    expect([...findDuplicates(rows, [createMovement()])]).toMatchObject([{ type: 'expense' }]);
  });
});
