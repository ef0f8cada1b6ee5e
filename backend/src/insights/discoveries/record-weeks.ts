import { describeQuantity } from '../../answers/wording/quantities.js';
import { addDays, getCalendarRange } from '../../common/dates.js';
import type { ReportContext } from '../../reports/report-context.js';
import {
  filterDailyFigures,
  listLoggedDates,
  sumDailyFigures,
  type FigureTotals,
} from '../daily-figures.js';
import type { Discovery } from '../insights.dto.js';
import { SAMPLE_WEEK_COUNT, type DiscoverySample } from './discovery-sample.js';

const MIN_EARLIER_WEEK_COUNT = 4;
/** A week with fewer logged days may only look cheap. */
const MIN_LOGGED_DAY_COUNT = 5;

const RECORD_FIGURES = {
  recordDistance: { figure: 'distanceKm', unit: 'km' },
  recordActiveMinutes: { figure: 'activeMinutes', unit: 'minutes' },
  recordLowSpending: { figure: 'spentMinor', unit: 'money' },
} as const;

type RecordKind = keyof typeof RECORD_FIGURES;

interface WeekTotals extends FigureTotals {
  loggedDayCount: number;
}

export function findRecordWeeks(context: ReportContext, sample: DiscoverySample): Discovery[] {
  const [week, ...earlierWeeks] = listWeekTotals(sample);
  if (!week) {
    return [];
  }
  const isFinished = sample.week.to < context.today;
  return [
    ...findRecord(context, 'recordDistance', week, earlierWeeks),
    ...findRecord(context, 'recordActiveMinutes', week, earlierWeeks),
    ...(isFinished && hasCompleteSpending(week)
      ? findRecord(context, 'recordLowSpending', week, earlierWeeks.filter(hasCompleteSpending))
      : []),
  ];
}

/** Returns the sample's weeks, the newest first. */
function listWeekTotals({ week, days }: DiscoverySample): WeekTotals[] {
  return Array.from({ length: SAMPLE_WEEK_COUNT }, (_, index) => {
    const period = getCalendarRange(addDays(week.from, -7 * index), 'week');
    const weekDays = filterDailyFigures(days, period);
    return { ...sumDailyFigures(weekDays), loggedDayCount: listLoggedDates(weekDays).length };
  });
}

function hasCompleteSpending(week: WeekTotals): boolean {
  return (
    week.spentMinor > 0 &&
    week.unconvertedCount === 0 &&
    week.loggedDayCount >= MIN_LOGGED_DAY_COUNT
  );
}

function findRecord(
  context: ReportContext,
  kind: RecordKind,
  week: WeekTotals,
  earlierWeeks: WeekTotals[],
): Discovery[] {
  const { translateInsight } = context;
  const { figure, unit } = RECORD_FIGURES[kind];
  const earlierValues = earlierWeeks.map((totals) => totals[figure]).filter((value) => value > 0);
  const isLowestBest = kind === 'recordLowSpending';
  const previousValue = isLowestBest ? Math.min(...earlierValues) : Math.max(...earlierValues);
  const value = week[figure];
  const isRecord = isLowestBest ? value < previousValue : value > previousValue;
  if (earlierValues.length < MIN_EARLIER_WEEK_COUNT || !isRecord) {
    return [];
  }

  const valueLabel = describeQuantity(context, value, unit);
  return [
    {
      kind,
      text: translateInsight(`discoveries.${kind}`, { value: valueLabel }),
      evidence: translateInsight('discoveries.recordEvidence', { weekCount: earlierValues.length }),
      bars: [
        { label: translateInsight('discoveries.labels.record'), value, valueLabel },
        {
          label: translateInsight('discoveries.labels.previousRecord'),
          value: previousValue,
          valueLabel: describeQuantity(context, previousValue, unit),
        },
      ],
    },
  ];
}
