import { useMutation } from '@tanstack/react-query';

import { locatePlace } from '@/lib/location/place-coordinates';

import { useDataSource } from './use-data-source';
import { useToday } from './use-local-clock';
import { useServices } from './use-services';
import { useUserData } from './use-user-data';

interface SavedEntry {
  placeId: string | null;
  date: string;
}

/**
 * Call the result after a new manual entry is saved. With location on, the entry's place gets the
 * phone's coordinates. They are optional, so a failure is not reported.
 */
export function useLocateEntryPlace(): (entry: SavedEntry) => void {
  const { location } = useServices();
  const { recordStore } = useUserData();
  const { checkAccess } = useDataSource('location');
  const today = useToday();

  return useMutation({
    async mutationFn({ placeId, date }: SavedEntry) {
      // The phone's position says nothing about an entry of another day.
      if (location && placeId && date === today && (await checkAccess())) {
        await locatePlace(recordStore, location, placeId);
      }
    },
  }).mutate;
}
