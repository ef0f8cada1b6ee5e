import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext } from 'react';

import { createApiClient, type ApiClient, type SessionEndCode } from '@/lib/api/api-client';
import { LocalDatabase } from '@/lib/database/local-database';
import type { Settings } from '@/lib/database/schema';
import type { Services } from '@/lib/services/services';
import { createApiTransport } from '@/lib/sync/api-transport';
import { RecordStore } from '@/lib/sync/record-store';
import { SyncScheduler } from '@/lib/sync/sync-scheduler';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

/** Everything that holds one user's data. Nothing of it outlives the session. */
export interface UserData {
  session: Session;
  api: ApiClient;
  database: LocalDatabase;
  recordStore: RecordStore;
  syncScheduler: SyncScheduler;
  queryClient: QueryClient;
}

export const UserDataContext = createContext<UserData | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function getDatabaseFileName(userId: string): string {
  return `deftera-${userId}.db`;
}

/** A query's key starts with the `CommitScope` that it reads. */
function createQueryClient(database: LocalDatabase): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((scope) => {
    void queryClient.invalidateQueries({ queryKey: ['outbox'] });
    if (scope === 'records') {
      // A form takes its initial values from the first result, which must not be a stale one.
      queryClient.removeQueries({ queryKey: ['records'], type: 'inactive' });
      // Invalidation alone does not restart a query's first read, which may span the commit.
      void queryClient.cancelQueries({ queryKey: ['records'] });
      void queryClient.invalidateQueries({ queryKey: ['records'] });
    }
  });
  return queryClient;
}

export async function openUserData(
  services: Services,
  session: Session,
  onSessionEnd: (code: SessionEndCode) => void,
): Promise<UserData> {
  const api = createApiClient(services.apiBaseUrl, { token: session.token, onSessionEnd });
  const database = await LocalDatabase.open(
    await services.databaseFiles.open(getDatabaseFileName(session.userId)),
  );
  const recordStore = new RecordStore(database, createApiTransport(api), randomUUID);
  return {
    session,
    api,
    database,
    recordStore,
    syncScheduler: new SyncScheduler(recordStore),
    queryClient: createQueryClient(database),
  };
}

export async function closeUserData({
  syncScheduler,
  queryClient,
  database,
}: UserData): Promise<void> {
  syncScheduler.stop();
  queryClient.clear();
  await database.close();
}
