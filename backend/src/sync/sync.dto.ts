import { z } from 'zod';
import { idSchema, textSchema } from '../common/field-schemas.js';
import { REJECTION_CODES } from './change-rejection.js';
import { ROW_SCHEMAS } from './row-schemas.js';
import type { SyncChange } from './sync-change.js';
import { SYNC_TABLE_NAMES } from './sync-tables.js';

const MAX_PUSH_CHANGE_COUNT = 1000;
const DEFAULT_PULL_CHANGE_COUNT = 2000;
const MAX_PULL_CHANGE_COUNT = 5000;

const fieldsSchema = z.record(z.string(), z.unknown());

export const syncChangeSchema: z.ZodType<SyncChange> = z
  .union([
    ...SYNC_TABLE_NAMES.map((name) =>
      z.object({
        table: z.literal(name),
        id: idSchema,
        deleted: z.literal(false),
        fields: ROW_SCHEMAS[name],
      }),
    ),
    z.object({
      table: z.enum(SYNC_TABLE_NAMES).meta({ id: 'SyncTableName' }),
      id: idSchema,
      deleted: z.literal(true),
      fields: z.object({ replacedById: idSchema.optional() }),
    }),
  ])
  .meta({ id: 'SyncChange' });

/** Only the shape is checked here, so that a change with a bad value is rejected alone. */
const pushedChangeSchema = z
  .object({
    sequence: z.int().nonnegative(),
    table: z.string().meta({ enum: SYNC_TABLE_NAMES }),
    id: z.string().toLowerCase().meta({ format: 'uuid' }),
    action: z.string().meta({ enum: ['upsert', 'delete'] }),
    fields: fieldsSchema.nullish(),
  })
  .meta({ id: 'PushedChange' });
export type PushedChange = z.infer<typeof pushedChangeSchema>;

export const pushRequestSchema = z
  .object({
    deviceId: textSchema.min(1).max(100),
    changes: z
      .array(pushedChangeSchema)
      .max(MAX_PUSH_CHANGE_COUNT, 'too_many_changes')
      .refine(
        (changes) => new Set(changes.map(({ sequence }) => sequence)).size === changes.length,
        'Each sequence must be unique',
      ),
  })
  .meta({ id: 'PushRequest' });
export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pushResponseSchema = z
  .object({
    rejected: z.array(
      z
        .object({
          sequence: z.int(),
          code: z.enum(REJECTION_CODES).meta({ id: 'RejectionCode' }),
          currentRow: fieldsSchema.nullable(),
        })
        .meta({ id: 'RejectedChange' }),
    ),
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce
    .number()
    .int()
    .positive()
    .max(MAX_PULL_CHANGE_COUNT)
    .default(DEFAULT_PULL_CHANGE_COUNT),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    changes: z.array(syncChangeSchema),
    cursor: z.int(),
    latestCursor: z.int(),
    /** A cursor is valid only within the epoch that issued it. */
    epoch: z.string(),
    hasMore: z.boolean(),
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
