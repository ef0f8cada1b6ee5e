import { getOtherCategoryId } from '../../categories/built-in-categories.js';
import { mapReferencedIds, REFERENCES } from '../references.js';
import { fillDefaults, getColumns } from '../row-storage.js';
import type { Row, SyncTableName } from '../sync-tables.js';
import type { ParsedChange } from './parse-change.js';
import { rejectUnless, type RowDraft } from './row-draft.js';
import { ROW_RULES } from './row-rules.js';
import type { WorkingSet } from './working-set.js';

function resolveReferences(
  workingSet: WorkingSet,
  { table, fields }: ParsedChange,
): Record<string, unknown> {
  const resolvedFields = { ...fields };
  for (const reference of REFERENCES) {
    const { field, target } = reference;
    if (reference.table !== table || !fields[field]) {
      continue;
    }
    resolvedFields[field] = mapReferencedIds(fields[field], (id) =>
      workingSet.resolveReference(target, id),
    );
    // A payment cannot outlive its account, whereas any other reference may become null.
    const isRequired = target === 'accounts' && table !== 'settings';
    rejectUnless(!isRequired || resolvedFields[field], 'invalid_reference');
  }
  return resolvedFields;
}

function applyRowRule<Name extends SyncTableName>(table: Name, draft: RowDraft<Name>): void {
  ROW_RULES[table]?.(draft);
}

function applyUpsert(workingSet: WorkingSet, change: ParsedChange): void {
  const { table, id } = change;
  const { userId, now } = workingSet;
  const fields = resolveReferences(workingSet, change);
  const current = workingSet.findRow(table, id);
  const row = fillDefaults(table, { version: 0, ...current, ...fields, id, userId }, now);
  applyRowRule(table, { row: row as Row<SyncTableName>, fields, current, workingSet });
  for (const [key, column] of Object.entries(getColumns(table))) {
    rejectUnless(!column.notNull || row[key] !== null, 'missing_field');
  }
  workingSet.putRow(table, row);
}

function deleteCategory(workingSet: WorkingSet, id: string, replacedById: string | null): void {
  const { type } = workingSet.getCategory(id);
  const replacement = workingSet.getCategory(replacedById ?? getOtherCategoryId(type));
  rejectUnless(replacement.type === type, 'category_type_mismatch');
  // A subcategory cannot be a parent, so the children then move to the top level.
  const parentId = replacement.parentId === null ? replacement.id : null;
  for (const category of workingSet.listLiveRows('categories')) {
    if (category.parentId === id) {
      workingSet.putRow('categories', { ...category, parentId });
    }
  }
  workingSet.deleteRow('categories', id, replacement.id);
}

function applyDelete(workingSet: WorkingSet, { table, id, fields }: ParsedChange): void {
  if (!workingSet.findRow(table, id)) {
    return;
  }
  const replacedById =
    typeof fields.replacedById === 'string'
      ? workingSet.resolveReference(table, fields.replacedById)
      : null;
  rejectUnless(replacedById !== id, 'invalid_reference');
  rejectUnless(table !== 'accounts' || !workingSet.isAccountInUse(id), 'account_in_use');
  if (table === 'categories') {
    deleteCategory(workingSet, id, replacedById);
  } else {
    workingSet.deleteRow(table, id, replacedById);
  }
}

/** Throws `ChangeRejection` and then leaves `workingSet` as it was. */
export function applyChange(workingSet: WorkingSet, change: ParsedChange): void {
  // A delete wins over any later change.
  if (workingSet.isDeleted(change.table, change.id)) {
    return;
  }
  rejectUnless(!workingSet.isForeign(change.table, change.id), 'invalid_id');
  if (change.action === 'upsert') {
    applyUpsert(workingSet, change);
  } else {
    applyDelete(workingSet, change);
  }
}
