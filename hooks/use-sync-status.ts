import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { countOutboxChanges, type OutboxCounts } from '@/lib/sync/outbox-status';
import type { SyncState } from '@/lib/sync/sync-scheduler';

import { useUserData } from './use-user-data';

export function useSyncStatus(): SyncState & OutboxCounts {
  const { database, syncScheduler } = useUserData();
  const state = useSyncExternalStore(syncScheduler.subscribe, syncScheduler.getState);
  const { data: counts } = useQuery({
    queryKey: ['outbox', 'counts'],
    queryFn: () => countOutboxChanges(database.reader),
    staleTime: Infinity,
  });
  return { ...state, pendingCount: 0, rejectedCount: 0, ...counts };
}
