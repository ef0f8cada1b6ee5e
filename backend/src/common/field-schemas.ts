import { z } from 'zod';
import { isTimeZone } from './dates.js';
import { isCurrencyCode, MAX_AMOUNT_MINOR } from './money.js';

function hasSupportedYear(value: string): boolean {
  return value >= '1900' && value < '3000';
}

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
function isStorableText(value: string): boolean {
  return !value.includes('\0') && !/\p{Surrogate}/u.test(value);
}

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date().refine(hasSupportedYear, 'Year must be 1900 to 2999');
export const monthSchema = z.string().regex(/^(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])$/);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, 'Year must be 1900 to 2999');
export const timeZoneSchema = z.string().refine(isTimeZone, 'Must be an IANA time zone');
export const currencySchema = z.string().refine(isCurrencyCode, 'Must be an ISO 4217 code');
export const textSchema = z.string().refine(isStorableText, 'Must be Unicode text without NUL');
export const amountMinorSchema = z.int().positive().max(MAX_AMOUNT_MINOR);
export const rateSchema = z
  .string()
  .regex(/^[0-9]{1,15}(\.[0-9]{1,40})?$/)
  .refine((rate) => Number(rate) > 0, 'Must be greater than 0');
