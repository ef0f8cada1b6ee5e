import type { CategoryType } from '../common/enums.js';

/** Money that entered (`income`) or left (`expense`) one account. */
export interface AccountMovement {
  date: string;
  type: CategoryType;
  amountMinor: number;
}

/** Returns the rows with a stored date and amount. One stored movement matches at most one row. */
export function findDuplicates<Row extends AccountMovement>(
  rows: Row[],
  storedMovements: AccountMovement[],
): Set<Row> {
  const duplicates = new Set<Row>();
  const unmatched = new Set(storedMovements);
  // The same direction goes first, so that a stored purchase does not claim its own refund.
  for (const requiresSameType of [true, false]) {
    for (const movement of unmatched) {
      const match = rows.find(
        (row) =>
          !duplicates.has(row) &&
          row.date === movement.date &&
          row.amountMinor === movement.amountMinor &&
          (!requiresSameType || row.type === movement.type),
      );
      if (match) {
        duplicates.add(match);
        unmatched.delete(movement);
      }
    }
  }
  return duplicates;
}
