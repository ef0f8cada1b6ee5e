import type { HealthSource, LocationSource } from '@/lib/services/data-sources';

function createPermission(isGranted: boolean) {
  return { requestPermission: async () => isGranted, hasPermission: async () => isGranted };
}

/** It has values for the last date of a range only. */
export function createHealthSource({ isGranted = true, steps = 8400 } = {}): HealthSource {
  return {
    ...createPermission(isGranted),
    readDailyHealth: async ({ to }) => [
      { date: to, steps, sleepMinutes: 450, restingHr: 61, activeKcal: null },
    ],
  };
}

export function createLocationSource({
  isGranted = true,
  lat = 41,
  lng = 29,
} = {}): LocationSource {
  return { ...createPermission(isGranted), getCurrentCoordinates: async () => ({ lat, lng }) };
}
