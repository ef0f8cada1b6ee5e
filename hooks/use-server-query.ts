import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiClient } from '@/lib/api/api-client';
import { defineLocalValue } from '@/lib/database/local-values';

import { useLocalValue } from './use-local-value';
import { useUserData } from './use-user-data';

export interface ServerQueryResult<Data> {
  /** The latest response, which is kept for offline use. Null until there has been one. */
  data: Data | null;
  error: Error | null;
  isFetching: boolean;
  refetch: () => void;
}

/** Reads what the server computes. `key` holds every value that `fetchData` depends on. */
export function useServerQuery<Data>(
  key: string,
  fetchData: (api: ApiClient) => Promise<Data>,
): ServerQueryResult<Data> {
  const { api, database } = useUserData();
  const storedResponse = useMemo(
    () => defineLocalValue<Data | null>(`response.${key}`, null),
    [key],
  );
  const [storedData] = useLocalValue(storedResponse);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['server', key],
    async queryFn() {
      const response = await fetchData(api);
      // Stored before it is shown, so that a restart never loses what the user has seen.
      await storedResponse.write(database.reader, response);
      return response;
    },
    staleTime: 30_000,
  });
  return { data: data ?? storedData ?? null, error, isFetching, refetch };
}
