import { listPersonSummaries, type PersonSummary } from '@/lib/people/people-queries';

import { useToday } from './use-local-clock';
import { useLocalQuery } from './use-local-query';

export function usePeople(): PersonSummary[] | undefined {
  const today = useToday();
  return useLocalQuery(['people', today], (database) => listPersonSummaries(database, today)).data;
}
