import type { Insights, MonthlyReport, WeeklySummary } from '@/lib/insights/insight-types';

const EMPTY_FIGURES = {
  spentMinor: 0,
  unconvertedCount: 0,
  entryCount: 0,
  activityCount: 0,
  activeMinutes: 0,
  distanceKm: 0,
  peopleCount: 0,
  goodMoodDayCount: 0,
};

/** A free user's summary of a finished week. */
export function createWeeklySummary(overrides: Partial<WeeklySummary> = {}): WeeklySummary {
  return {
    period: { from: '2020-12-07', to: '2020-12-13' },
    isInProgress: false,
    currency: 'USD',
    figures: { ...EMPTY_FIGURES, spentMinor: 48_000, distanceKm: 18 },
    previousFigures: { ...EMPTY_FIGURES, spentMinor: 40_000, distanceKm: 15 },
    spendingByDay: [{ date: '2020-12-07', amountMinor: 48_000 }],
    discovery: { kind: 'moodByExercise', text: 'You feel better.', evidence: '20 days.', bars: [] },
    details: null,
    ...overrides,
  };
}

export function createInsights(overrides: Partial<Insights> = {}): Insights {
  return {
    today: '2020-12-16',
    tip: {
      kind: 'friendNotSeen',
      text: 'Call Sam.',
      target: { screen: 'person', personId: 'sam' },
    },
    summary: createWeeklySummary(),
    currentWeek: null,
    earlierWeeks: null,
    reportMonth: '2020-11',
    ...overrides,
  };
}

/** A free user's report, unless `cards` adds the others. */
export function createMonthlyReport(cards: Partial<MonthlyReport['cards']> = {}): MonthlyReport {
  return {
    month: '2020-11',
    isInProgress: false,
    currency: 'USD',
    cards: {
      spending: {
        spentMinor: 186_420,
        unconvertedCount: 0,
        previousSpentMinor: 150_000,
        budget: { remainingMinor: 13_580, currency: 'USD' },
        topCategories: [{ categoryId: 'unknown', amountMinor: 61_240 }],
      },
      ...cards,
    },
  };
}
