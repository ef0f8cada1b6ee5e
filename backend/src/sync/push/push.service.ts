import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../../common/clock.js';
import { idSchema } from '../../common/field-schemas.js';
import { isAnyOf } from '../../database/database.js';
import { devices, rejectedChanges } from '../../database/schema/sync.js';
import type { RecordBatch } from '../record-batch.js';
import { RecordWriter } from '../record-writer.js';
import { convertToWireFields, type WireFields } from '../sync-change.js';
import { getSyncTable, SYNC_TABLE_NAMES } from '../sync-tables.js';
import type { PushedChange, PushRequest, PushResponse } from '../sync.dto.js';
import { applyChanges } from './apply-changes.js';

/** Returns the stored row of each change that has one, by sequence. */
async function findCurrentRows(
  batch: RecordBatch,
  changes: PushedChange[],
): Promise<Map<number, WireFields>> {
  const rowsBySequence = new Map<number, WireFields>();
  for (const name of SYNC_TABLE_NAMES) {
    const tableChanges = changes.filter(
      ({ table, id }) => table === name && idSchema.safeParse(id).success,
    );
    if (tableChanges.length === 0) {
      continue;
    }
    const ids = tableChanges.map(({ id }) => id);
    for (const row of await batch.select(name, isAnyOf(getSyncTable(name).id, ids))) {
      for (const { sequence } of tableChanges.filter(({ id }) => id === row.id)) {
        rowsBySequence.set(sequence, convertToWireFields(row));
      }
    }
  }
  return rowsBySequence;
}

/** Reads the stored rejections, so that a replay gets the same answer as the first request. */
async function listRejections(
  batch: RecordBatch,
  { deviceId, changes }: PushRequest,
): Promise<PushResponse['rejected']> {
  const rejections = await batch.transaction
    .select({ sequence: rejectedChanges.sequence, code: rejectedChanges.code })
    .from(rejectedChanges)
    .where(
      and(
        eq(rejectedChanges.userId, batch.userId),
        eq(rejectedChanges.deviceId, deviceId),
        isAnyOf(
          rejectedChanges.sequence,
          changes.map(({ sequence }) => sequence),
        ),
      ),
    )
    .orderBy(rejectedChanges.sequence);
  const rejectedSequences = new Set(rejections.map(({ sequence }) => sequence));
  const currentRows = await findCurrentRows(
    batch,
    changes.filter(({ sequence }) => rejectedSequences.has(sequence)),
  );
  return rejections.map((rejection) => ({
    ...rejection,
    currentRow: currentRows.get(rejection.sequence) ?? null,
  }));
}

@Injectable()
export class PushService {
  constructor(
    private readonly recordWriter: RecordWriter,
    private readonly clock: Clock,
  ) {}

  async pushChanges(userId: string, request: PushRequest): Promise<PushResponse> {
    return this.recordWriter.write(userId, async (batch) => {
      await this.applyNewChanges(batch, request);
      return { rejected: await listRejections(batch, request) };
    });
  }

  private async applyNewChanges(
    batch: RecordBatch,
    { deviceId, changes }: PushRequest,
  ): Promise<void> {
    const { transaction, userId } = batch;
    const [device] = await transaction
      .select()
      .from(devices)
      .where(and(eq(devices.userId, userId), eq(devices.deviceId, deviceId)));
    const newChanges = changes
      .filter(({ sequence }) => !device || sequence > device.lastSequence)
      .toSorted((first, second) => first.sequence - second.sequence);
    const lastSequence = newChanges.at(-1)?.sequence;
    if (lastSequence === undefined) {
      return;
    }

    const rejections = await applyChanges(batch, newChanges, this.clock.now());
    if (rejections.length > 0) {
      await transaction
        .insert(rejectedChanges)
        .values(rejections.map((rejection) => ({ ...rejection, userId, deviceId })));
    }
    await transaction
      .insert(devices)
      .values({ userId, deviceId, lastSequence })
      .onConflictDoUpdate({ target: [devices.userId, devices.deviceId], set: { lastSequence } });
  }
}
