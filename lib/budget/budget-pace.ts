import { countDaysBetween, getMonth, getMonthRange } from '@/lib/dates/calendar';

import type { BudgetStatus } from './budget-status';

export interface BudgetPace {
  /** The progress by the end of today, with fixed costs as paid and the rest spent evenly. */
  expectedProgress: number;
  /** Includes today. */
  remainingDayCount: number;
  /** Rounded down, so that spending it every day stays within the budget. */
  dailyAllowanceMinor: number;
}

export type BudgetOutlook = 'onTrack' | 'fast' | 'warning' | 'exceeded' | 'met';

/** `status` is for the month of `today`. */
export function getBudgetPace(status: BudgetStatus, today: string): BudgetPace {
  const { limitMinor, fixedCostsMinor, remainingMinor } = status;
  const { from, to } = getMonthRange(getMonth(today));
  const remainingDayCount = countDaysBetween(today, to) + 1;
  const elapsedFraction = (countDaysBetween(from, today) + 1) / (countDaysBetween(from, to) + 1);
  const fixedFraction = Math.min(1, fixedCostsMinor / limitMinor);
  return {
    expectedProgress: fixedFraction + (1 - fixedFraction) * elapsedFraction,
    remainingDayCount,
    dailyAllowanceMinor: Math.max(0, Math.floor(remainingMinor / remainingDayCount)),
  };
}

/** `pace` is null for a month that has ended. */
export function getBudgetOutlook(
  { level, progress }: BudgetStatus,
  pace: BudgetPace | null,
): BudgetOutlook {
  if (pace === null) {
    return level === 'exceeded' ? 'exceeded' : 'met';
  }
  if (level !== 'normal') {
    return level;
  }
  return progress > pace.expectedProgress ? 'fast' : 'onTrack';
}

/** Rounds to a whole percent that is on the same side of 80% and 100% as the level. */
export function getDisplayedProgress({ level, limitMinor, spentMinor }: BudgetStatus): number {
  const percent = (spentMinor * 100) / limitMinor;
  return (level === 'exceeded' ? Math.ceil(percent) : Math.floor(percent)) / 100;
}
