import { z } from 'zod';
import { BUILT_IN_CATEGORIES_BY_ID } from '../../categories/built-in-categories.js';
import { idSchema } from '../../common/field-schemas.js';
import { ChangeRejection, type RejectionCode } from '../change-rejection.js';
import { ROW_SCHEMAS } from '../row-schemas.js';
import { getColumns } from '../row-storage.js';
import { isSyncTableName, SYNC_TABLE_NAMES, type SyncTableName } from '../sync-tables.js';
import type { PushedChange } from '../sync.dto.js';

export interface ParsedChange {
  table: SyncTableName;
  id: string;
  action: 'upsert' | 'delete';
  /** Column values for an upsert. At most `replacedById` for a delete. */
  fields: Record<string, unknown>;
}

/** These pass the secret mask and the memory filter, which have routes of their own. */
const SERVER_WRITTEN_TABLES: SyncTableName[] = ['messages', 'memoryNotes'];
const REPLACEABLE_TABLES: SyncTableName[] = ['categories', 'people'];

function createUpsertSchema(rowSchema: z.ZodObject): z.ZodObject {
  return z.strictObject(rowSchema.shape).partial();
}

const UPSERT_SCHEMAS = Object.fromEntries(
  SYNC_TABLE_NAMES.map((name) => [name, createUpsertSchema(ROW_SCHEMAS[name])]),
) as Record<SyncTableName, z.ZodObject>;

const replacementSchema = z.object({ replacedById: idSchema.nullish() });

function getRejectionCode({ issues }: z.ZodError): RejectionCode {
  if (issues.some(({ code }) => code === 'unrecognized_keys')) {
    return 'unknown_field';
  }
  const isAmountTooLarge = issues.some(
    ({ code, path }) => code === 'too_big' && String(path[0]).endsWith('Minor'),
  );
  return isAmountTooLarge ? 'amount_too_large' : 'invalid_field';
}

function parseFields(schema: z.ZodObject, { fields }: PushedChange): Record<string, unknown> {
  const result = schema.safeParse(fields ?? {});
  if (!result.success) {
    throw new ChangeRejection(getRejectionCode(result.error));
  }
  return result.data;
}

function parseUpsertFields(table: SyncTableName, change: PushedChange): Record<string, unknown> {
  if (SERVER_WRITTEN_TABLES.includes(table)) {
    throw new ChangeRejection('read_only');
  }
  const fields = parseFields(UPSERT_SCHEMAS[table], change);
  const columns = getColumns(table);
  for (const [key, value] of Object.entries(fields)) {
    if (columns[key]?.dataType === 'date' && typeof value === 'string') {
      fields[key] = new Date(value);
    }
  }
  return fields;
}

function parseDeleteFields(table: SyncTableName, change: PushedChange): Record<string, unknown> {
  if (table === 'settings') {
    throw new ChangeRejection('read_only');
  }
  return REPLACEABLE_TABLES.includes(table) ? parseFields(replacementSchema, change) : {};
}

/** Checks all that needs no stored row. Throws `ChangeRejection`. */
export function parseChange(change: PushedChange, userId: string): ParsedChange {
  const { table, id, action } = change;
  if (!isSyncTableName(table)) {
    throw new ChangeRejection('unknown_table');
  }
  if (!idSchema.safeParse(id).success || (table === 'settings' && id !== userId)) {
    throw new ChangeRejection('invalid_id');
  }
  if (table === 'categories' && BUILT_IN_CATEGORIES_BY_ID.has(id)) {
    throw new ChangeRejection('read_only');
  }
  switch (action) {
    case 'upsert':
      return { table, id, action, fields: parseUpsertFields(table, change) };
    case 'delete':
      return { table, id, action, fields: parseDeleteFields(table, change) };
    default:
      throw new ChangeRejection('invalid_action');
  }
}
