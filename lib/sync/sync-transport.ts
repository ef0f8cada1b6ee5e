import type { DatedRate } from '@/lib/database/schema';
import type { RowFields, SyncedTableName } from '@/lib/database/synced-tables';

export interface PushedChange {
  sequence: number;
  table: SyncedTableName;
  id: string;
  action: 'upsert' | 'delete';
  fields: RowFields;
}

export interface Rejection {
  sequence: number;
  code: string;
  /** Null when the server has no such row, and absent when it did not read the change. */
  currentRow?: RowFields | null;
}

export interface ServerChange {
  table: string;
  id: string;
  deleted: boolean;
  fields?: RowFields;
}

export interface PulledPage {
  changes: ServerChange[];
  cursor: number;
  latestCursor: number;
  epoch: string;
  hasMore: boolean;
}

export interface SyncTransport {
  pushChanges(deviceId: string, changes: PushedChange[]): Promise<Rejection[]>;
  pullChanges(cursor: number): Promise<PulledPage>;
  pullRates(sinceDate: string | undefined): Promise<DatedRate[]>;
}
