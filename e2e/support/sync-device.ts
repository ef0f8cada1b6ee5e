import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/api-client';
import { LocalDatabase } from '@/lib/database/local-database';
import { SYNCED_TABLES, type SyncedTableName } from '@/lib/database/synced-tables';
import { createApiTransport } from '@/lib/sync/api-transport';
import { discardRejectedChange, listRejectedChanges } from '@/lib/sync/outbox-status';
import { RecordStore } from '@/lib/sync/record-store';
import type { SyncTransport } from '@/lib/sync/sync-transport';
import { openSqliteDriver } from '@/test/sqlite-driver';

import { API_URL } from './environment';
import { test } from './test';
import type { TestUser } from './test-user';

export const NETWORK_FAULTS = ['none', 'dropRequest', 'dropResponse', 'repeatRequest'] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

class DroppedPacketError extends Error {}

export function sortById<Row extends { id: string }>(rows: Row[]) {
  return rows.sort((first, second) => first.id.localeCompare(second.id));
}

/** The app's record store on a SQLite file, connected to the real server with no screen. */
export class SyncDevice {
  store!: RecordStore;
  readonly filePath = test.info().outputPath(`${randomUUID()}.db`);
  private fault: NetworkFault = 'none';

  private constructor(private readonly user: TestUser) {}

  static async signIn(user: TestUser) {
    const device = new SyncDevice(user);
    await device.start();
    await device.sync();
    return device;
  }

  async start() {
    const { token } = this.user.session;
    const api = createApiTransport(createApiClient(API_URL, { token, onSessionEnd: () => {} }));
    const transport: SyncTransport = {
      ...api,
      pushChanges: (deviceId, changes) => this.send(() => api.pushChanges(deviceId, changes)),
      pullChanges: (cursor) => this.send(() => api.pullChanges(cursor)),
    };
    const database = await LocalDatabase.open(openSqliteDriver(this.filePath));
    this.store = new RecordStore(database, transport, randomUUID);
  }

  stop() {
    return this.store.database.close();
  }

  async sync() {
    await this.store.flushChanges();
    await this.store.pullChanges();
  }

  /** Applies `fault` to every request of `action`. */
  async runWithFault(fault: NetworkFault, action: () => Promise<void>) {
    this.fault = fault;
    try {
      await action();
    } catch (error) {
      if (!(error instanceof DroppedPacketError)) {
        throw error;
      }
    }
    this.fault = 'none';
  }

  listRejections() {
    return listRejectedChanges(this.store.database.reader);
  }

  async discardRejections(...tables: SyncedTableName[]) {
    const changes = await this.listRejections();
    for (const change of changes.filter(({ table }) => tables.includes(table))) {
      await this.store.write((writer) => discardRejectedChange(writer.transaction, change));
    }
  }

  /** The rows in the server's form, by id. */
  async listRows(table: SyncedTableName) {
    const rows: { id: string; [field: string]: unknown }[] = await this.store.database.reader
      .select()
      .from(SYNCED_TABLES[table]);
    return sortById(rows.map(({ searchText: _searchText, ...row }) => row));
  }

  private async send<Response>(sendRequest: () => Promise<Response>) {
    if (this.fault === 'dropRequest') {
      throw new DroppedPacketError();
    }
    const response = await sendRequest();
    if (this.fault === 'dropResponse') {
      throw new DroppedPacketError();
    }
    return this.fault === 'repeatRequest' ? sendRequest() : response;
  }
}
