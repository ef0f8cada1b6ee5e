import type { ApiSchemas } from '@/lib/api/api-client';

/** A stored `usage` may be from an earlier day, whose count no longer applies. */
export function countQuestionsLeft(
  { questionCount, questionLimit, resetsAt }: ApiSchemas['Usage'],
  now: Date,
): number {
  return Date.parse(resetsAt) <= now.getTime()
    ? questionLimit
    : Math.max(0, questionLimit - questionCount);
}
