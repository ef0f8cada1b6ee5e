import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error.js';
import { isAnyOf } from '../../database/database.js';
import { tombstones } from '../../database/schema/sync.js';
import type { RecordBatch } from '../../sync/record-batch.js';
import { mapReferencedIds, REFERENCES } from '../../sync/references.js';
import type { NewRow } from '../../sync/sync-tables.js';
import type { RecordTableName, UndoStep } from './undo-step.js';

/** Follows the deletions, merges and restorations that happened after `step` was stored. */
async function redirectReferences(
  batch: RecordBatch,
  step: UndoStep,
  restoredIds: ReadonlyMap<string, string>,
): Promise<NewRow<RecordTableName>> {
  const fields = { ...step.fields };
  const references = REFERENCES.filter(({ table, field }) => table === step.table && fields[field]);
  const referencedIds = references.flatMap(({ field }) => fields[field] as string | string[]);
  const deletions = await batch.transaction
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, batch.userId), isAnyOf(tombstones.id, referencedIds)));
  const replacements = new Map([
    ...deletions.map(({ id, replacedById }) => [id, replacedById] as const),
    ...restoredIds,
  ]);

  for (const { field, target } of references) {
    fields[field] = mapReferencedIds(fields[field], (id) =>
      replacements.has(id) ? (replacements.get(id) ?? null) : id,
    );
    if (target === 'accounts' && fields[field] === null) {
      throw new ApiError('undo_unavailable', `The account in ${field} has been deleted`);
    }
  }
  return fields as NewRow<RecordTableName>;
}

/** Maps each restored record's former id to its new one. The former id's tombstone always wins. */
export async function applyUndoSteps(
  batch: RecordBatch,
  steps: UndoStep[],
): Promise<Map<string, string>> {
  const restoredIds = new Map<string, string>();
  for (const step of steps.toReversed()) {
    const fields = await redirectReferences(batch, step, restoredIds);
    if (step.action === 'restore') {
      const row = await batch.insert(step.table, fields);
      restoredIds.set(step.id, row.id);
    } else if (!(await batch.update(step.table, restoredIds.get(step.id) ?? step.id, fields))) {
      throw new ApiError('undo_unavailable', 'The corrected record has been deleted');
    }
  }
  return restoredIds;
}
