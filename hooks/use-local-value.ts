import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LocalValue } from '@/lib/database/local-values';

import { useUserData } from './use-user-data';

/** Like `useState` for a value in the user's file. The value is undefined until it has been read. */
export function useLocalValue<Value>(
  localValue: LocalValue<Value>,
): [Value | undefined, (value: Value) => Promise<void>] {
  const { database, queryClient } = useUserData();
  const { data } = useQuery({
    queryKey: ['localValue', localValue.key],
    queryFn: () => localValue.read(database.reader),
    staleTime: Infinity,
  });
  const setValue = useCallback(
    (value: Value): Promise<void> => {
      queryClient.setQueryData(['localValue', localValue.key], value);
      return localValue.write(database.reader, value);
    },
    [database, localValue, queryClient],
  );
  return [data, setValue];
}
