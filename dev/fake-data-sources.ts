import { getWeekday, listDates } from '@/lib/dates/calendar';
import type {
  DailyHealth,
  DataSource,
  HealthSource,
  LocationSource,
} from '@/lib/services/data-sources';

import { createStandInSetting, type StandInSetting } from './stand-in-setting';

export const healthPermission = createStandInSetting(['granted', 'denied']);
export const locationPermission = createStandInSetting(['granted', 'denied']);

function createDataSource(permission: StandInSetting<'granted' | 'denied'>): DataSource {
  const isGranted = async (): Promise<boolean> => permission.getValue() === 'granted';
  return { requestPermission: isGranted, hasPermission: isGranted };
}

/** The values vary by weekday, and are the same on every read. */
function createDailyHealth(date: string): DailyHealth {
  const variation = (getWeekday(date) * 3) % 7;
  return {
    date,
    steps: 5230 + variation * 1070,
    sleepMinutes: 395 + variation * 15,
    restingHr: 64 - variation,
    activeKcal: 280 + variation * 55,
  };
}

export const fakeHealthSource: HealthSource = {
  ...createDataSource(healthPermission),
  readDailyHealth: async (range) => listDates(range).map(createDailyHealth),
};

export const fakeLocationSource: LocationSource = {
  ...createDataSource(locationPermission),
  getCurrentCoordinates: async () => ({ lat: 48.8566, lng: 2.3522 }),
};
