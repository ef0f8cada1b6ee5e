import { isDeepStrictEqual } from 'node:util';
import { ChangeRejection, type RejectionCode } from '../change-rejection.js';
import type { Row, SyncTableName } from '../sync-tables.js';
import type { WorkingSet } from './working-set.js';

/** An upsert in progress. A table's rule completes `row` in place or throws `ChangeRejection`. */
export interface RowDraft<Name extends SyncTableName> {
  /** The stored row with `fields` merged in. In a new row, a field that nothing has set is null. */
  row: { [Key in keyof Row<Name>]: Row<Name>[Key] | null };
  /** What the change itself sets. */
  fields: Partial<Row<Name>>;
  current: Row<Name> | undefined;
  workingSet: WorkingSet;
}

export function rejectUnless(condition: unknown, code: RejectionCode): asserts condition {
  if (!condition) {
    throw new ChangeRejection(code);
  }
}

export function hasChanged<Name extends SyncTableName>(
  { row, current }: RowDraft<Name>,
  ...keys: (keyof Row<Name>)[]
): boolean {
  return keys.some((key) => !isDeepStrictEqual(row[key], current?.[key]));
}
