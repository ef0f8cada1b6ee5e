import { max } from 'drizzle-orm';

import { replaceRows } from '@/lib/database/bulk-statements';
import type { LocalDatabase } from '@/lib/database/local-database';
import { fxRates } from '@/lib/database/schema';
import { TaskQueue } from '@/lib/database/task-queue';

import { applyServerChanges } from './apply-server-changes';
import {
  findUnconfirmedBatch,
  prepareBatch,
  type Batch,
  type SequencedChange,
} from './outbox-batches';
import { cursorValue, epochValue, resetCursor } from './pull-cursor';
import { RecordWriter } from './record-writer';
import { settleBatch } from './settle-batch';
import type { PulledPage, PushedChange, ServerChange, SyncTransport } from './sync-transport';

function convertToPushedChange({
  sequence,
  table,
  rowId,
  action,
  fields,
}: SequencedChange): PushedChange {
  return { sequence, table, id: rowId, action: action === 'delete' ? 'delete' : 'upsert', fields };
}

/** The phone's copy of one user's records: local writes, and their exchange with the server. */
export class RecordStore {
  /** A page pulled during a push could hold older values of the fields that the push confirms. */
  private readonly requestQueue = new TaskQueue();
  /**
   * New at each launch. A file from a phone backup repeats sequences that the server has seen, and
   * under the same id the server would drop those changes as replays.
   */
  private readonly deviceId: string;
  /** The next page, which downloads while the one before it is stored. */
  private prefetch: { cursor: number; page: Promise<PulledPage> } | null = null;

  constructor(
    readonly database: LocalDatabase,
    private readonly transport: SyncTransport,
    private readonly createId: () => string,
  ) {
    this.deviceId = createId();
  }

  /** Runs `work` in one transaction. Screens refresh after the commit. */
  write<Result>(work: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
    return this.database.transact(
      (transaction) => work(new RecordWriter(transaction, this.createId)),
      'records',
    );
  }

  /** Sends every change that is ready. Deletes that wait for Undo stay. */
  pushChanges(): Promise<void> {
    return this.pushChangesReadyAt(Date.now());
  }

  /** Also sends the deletes that wait for Undo, so that the server agrees with the screens. */
  flushChanges(): Promise<void> {
    return this.pushChangesReadyAt(Infinity);
  }

  /** `onProgress` receives a fraction from 0 to 1 after each page but the last. */
  async pullChanges(onProgress?: (fraction: number) => void): Promise<void> {
    let page = await this.requestQueue.run(() => this.pullPage());
    while (page.hasMore) {
      onProgress?.(page.cursor / page.latestCursor);
      // Each commit restarts the screens' queries, so without a pause they would never finish.
      await this.database.waitUntilIdle();
      page = await this.requestQueue.run(() => this.pullPage());
    }
  }

  async pullRates(): Promise<void> {
    const [stored] = await this.database.reader
      .select({ latestDate: max(fxRates.date) })
      .from(fxRates);
    const rates = await this.transport.pullRates(stored?.latestDate ?? undefined);
    await this.database.transact(
      (transaction) => replaceRows(transaction, fxRates, rates),
      'records',
    );
  }

  /** Makes an API call that changes rows on the server, and stores the rows of its response. */
  async applyRequest<Response extends { changes: ServerChange[] }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const cursorBeforeRequest = await cursorValue.read(this.database.reader);
    const response = await sendRequest();
    await this.database.transact(async (transaction) => {
      await applyServerChanges(transaction, response.changes);
      // A pull may have stored newer versions of these rows meanwhile, so that range is pulled again.
      const cursor = await cursorValue.read(transaction);
      await cursorValue.write(transaction, Math.min(cursor, cursorBeforeRequest));
    }, 'records');
    return response;
  }

  private async pushChangesReadyAt(now: number): Promise<void> {
    let hasSentBatch: boolean;
    do {
      hasSentBatch = await this.requestQueue.run(() => this.pushNextBatch(now));
    } while (hasSentBatch);
  }

  /** Returns whether any change was ready. */
  private async pushNextBatch(now: number): Promise<boolean> {
    await this.resendUnconfirmedBatch();
    const batch = await this.database.transact((transaction) =>
      prepareBatch(transaction, this.deviceId, now),
    );
    if (batch) {
      await this.sendBatch(batch);
    }
    return batch !== null;
  }

  private async resendUnconfirmedBatch(): Promise<void> {
    const batch = await findUnconfirmedBatch(this.database.reader);
    if (batch) {
      await this.sendBatch(batch);
    }
  }

  private async sendBatch({ deviceId, changes }: Batch): Promise<void> {
    this.prefetch = null;
    const rejections = await this.transport.pushChanges(
      deviceId,
      changes.map(convertToPushedChange),
    );
    await this.database.transact(
      (transaction) => settleBatch(transaction, changes, rejections),
      'outbox',
    );
  }

  private async fetchPage(cursor: number): Promise<PulledPage> {
    const { prefetch } = this;
    this.prefetch = null;
    const page = await (prefetch?.cursor === cursor
      ? prefetch.page
      : this.transport.pullChanges(cursor));
    if (page.hasMore) {
      this.prefetch = { cursor: page.cursor, page: this.transport.pullChanges(page.cursor) };
      // A failure surfaces when the page is awaited, and is irrelevant if it is discarded.
      this.prefetch.page.catch(() => undefined);
    }
    return page;
  }

  private async pullPage(): Promise<PulledPage> {
    // The server may have applied that batch, and its fields would then hide newer pulled values.
    await this.resendUnconfirmedBatch();
    const cursor = await cursorValue.read(this.database.reader);
    const page = await this.fetchPage(cursor);
    if (page.epoch !== (await epochValue.read(this.database.reader))) {
      await this.database.transact(async (transaction) => {
        await epochValue.write(transaction, page.epoch);
        await resetCursor(transaction);
      });
      if (cursor > 0) {
        return { ...page, cursor: 0, hasMore: true };
      }
    }
    if (page.cursor !== cursor) {
      await this.database.transact(async (transaction) => {
        await applyServerChanges(transaction, page.changes);
        const wasRewound = (await cursorValue.read(transaction)) < cursor;
        if (!wasRewound) {
          await cursorValue.write(transaction, page.cursor);
        }
      }, 'records');
    }
    return page;
  }
}
