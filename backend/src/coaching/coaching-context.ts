import type { TFunction } from 'i18next';
import type { AnswerContext } from '../answers/answer.js';
import { addDays, type DateRange } from '../common/dates.js';
import type { MemoryGroup } from '../common/enums.js';

export interface CoachingContext extends AnswerContext {
  /** Translates the `coaching` namespace, as `t` does `answers`. */
  translateAdvice: TFunction<'coaching'>;
  /** The most recently changed note is first. */
  memoryNotes: { group: MemoryGroup; text: string }[];
}

/** Returns sentences about one aspect of the user's records, or none where the records say nothing. */
export type Adviser = (context: CoachingContext) => Promise<string[]> | string[];

export function getTrailingDays(today: string, dayCount: number): DateRange {
  return { from: addDays(today, 1 - dayCount), to: today };
}
