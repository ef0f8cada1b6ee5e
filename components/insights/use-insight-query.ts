import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServerQuery, type ServerQueryResult } from '@/hooks/use-server-query';
import { useUserData } from '@/hooks/use-user-data';
import { getResponseBody, type ApiClient } from '@/lib/api/api-client';

/** Sends unsent changes first and refetches on focus, so the figures agree with the other screens. */
export function useInsightQuery<Data>(
  key: string,
  sendRequest: (api: ApiClient) => Promise<{ data?: Data }>,
): ServerQueryResult<Data> {
  const { recordStore } = useUserData();
  const query = useServerQuery(key, async (api) => {
    await recordStore.flushChanges();
    return getResponseBody(sendRequest(api));
  });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
