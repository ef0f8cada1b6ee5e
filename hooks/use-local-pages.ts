import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Database } from '@/lib/database/local-database';

import { useUserData } from './use-user-data';

const PAGE_SIZE = 50;

/** Returns at most `limit` rows that follow `lastRow`, which is null for the first page. */
type ReadPage<Row> = (database: Database, lastRow: Row | null, limit: number) => Promise<Row[]>;

export interface LocalPages<Row> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
  error: Error | null;
  refetch: () => void;
}

/** `useLocalQuery` for a long list, which it reads one keyset page at a time. */
export function useLocalPages<Row>(key: QueryKey, readPage: ReadPage<Row>): LocalPages<Row> {
  const { database } = useUserData();
  const { data, hasNextPage, fetchNextPage, error, refetch } = useInfiniteQuery({
    queryKey: ['records', ...key],
    queryFn: ({ pageParam }) => readPage(database.reader, pageParam as Row | null, PAGE_SIZE),
    initialPageParam: null as Row | null,
    getNextPageParam: (lastPage) => (lastPage.length < PAGE_SIZE ? null : lastPage.at(-1)),
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flat(), [data]);
  return {
    rows,
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    error,
    refetch,
  };
}
