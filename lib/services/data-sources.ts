import type { HealthSample } from '@/lib/database/schema';
import type { DateRange } from '@/lib/dates/calendar';

/** Device data that the system guards with a permission. */
export interface DataSource {
  /** Shows the system's prompt if it has not been answered, and returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
}

/** One local date's values, as integers. A value that was not measured is null. */
export type DailyHealth = Omit<HealthSample, 'id'>;

export interface HealthSource extends DataSource {
  readDailyHealth(range: DateRange): Promise<DailyHealth[]>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationSource extends DataSource {
  getCurrentCoordinates(): Promise<Coordinates>;
}
