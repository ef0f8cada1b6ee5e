import { useQuery } from '@tanstack/react-query';

import { useUserData } from '@/hooks/use-user-data';
import { countUploadingChanges } from '@/lib/sync/outbox-status';

import { useIsSustained } from './use-is-sustained';

/** A normal upload ends sooner, so a save does not shift the screen. */
const SLOW_UPLOAD_MS = 3000;

/** Returns the number of changes that are on their way, or 0 until that takes noticeably long. */
export function useSlowUploadCount(): number {
  const { database } = useUserData();
  const { data: changeCount = 0 } = useQuery({
    queryKey: ['outbox', 'uploadingCount'],
    queryFn: () => countUploadingChanges(database.reader),
    staleTime: Infinity,
  });
  return useIsSustained(changeCount > 0, SLOW_UPLOAD_MS) ? changeCount : 0;
}
