import { getCalendars } from 'expo-localization';

import { convertToLocalDateTime, type LocalDateTime } from './time-zones';

/** `Date` keeps the previous zone after travel until the app restarts, so the phone is asked. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getLocalNow(): LocalDateTime {
  return convertToLocalDateTime(new Date(), getDeviceTimeZone());
}
