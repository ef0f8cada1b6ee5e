import type { ApiSchemas } from '@/lib/api/api-client';

/** A stored `usage` may be from an earlier day, whose count no longer applies. */
export function countUsesLeft(
  usage: ApiSchemas['Usage'],
  feature: 'question' | 'import',
  now: Date,
): number {
  const limit = usage[`${feature}Limit`];
  return Date.parse(usage.resetsAt) <= now.getTime()
    ? limit
    : Math.max(0, limit - usage[`${feature}Count`]);
}
