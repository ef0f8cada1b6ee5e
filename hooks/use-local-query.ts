import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/lib/database/local-database';

import { useUserData } from './use-user-data';

/**
 * Reads the local copy, and reads it again after each commit. `key` names the query and holds
 * every value that `readData` depends on. `readData` returns null, not undefined, for "none".
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useUserData();
  return useQuery({
    queryKey: ['records', ...key],
    queryFn: () => readData(database.reader),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
