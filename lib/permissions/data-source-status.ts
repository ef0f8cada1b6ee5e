import { defineLocalValue, type LocalValue } from '@/lib/database/local-values';

/** The keys of the optional sources in `Services`. */
export type DataSourceName = 'health' | 'location';

/** `denied` is off because the system refused, which the switch explains. */
export type DataSourceStatus = 'off' | 'on' | 'denied';

/** A permission belongs to one phone, so these are not synced. */
export const DATA_SOURCE_STATUSES: Record<DataSourceName, LocalValue<DataSourceStatus>> = {
  health: defineLocalValue<DataSourceStatus>('health.status', 'off'),
  location: defineLocalValue<DataSourceStatus>('location.status', 'off'),
};
