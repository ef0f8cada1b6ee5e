import { getCalendarRange } from '../../common/dates.js';
import { formatDate } from '../../i18n/format.js';
import type { AnswerBar } from '../answer-card.dto.js';
import type { AnswerContext } from '../answer.js';
import { getTotalValue, mergeGroups, type Group } from '../sources/record-source.js';
import { getBarValueLabel, type Unit } from '../wording/quantities.js';

export const MAX_BAR_COUNT = 6;

export function createBar(
  context: AnswerContext,
  label: string,
  value: number,
  unit: Unit,
): AnswerBar {
  return { label, value, valueLabel: getBarValueLabel(context, value, unit) };
}

/** Draws a bar for each day, week, month or year: the shortest of them that fits. `days` may hold months when it exceeds `MAX_BAR_COUNT`. */
export function createTimeBars(context: AnswerContext, days: Group[], unit: Unit): AnswerBar[] {
  const { locale } = context;
  const formatDay = (date: string): string => formatDate(date, locale, 'shortDayMonth');
  const toBars = (groups: Group[], formatKey: (key: string) => string): AnswerBar[] =>
    groups
      .toSorted((a, b) => a.key.localeCompare(b.key))
      .slice(-MAX_BAR_COUNT)
      .map((group) => createBar(context, formatKey(group.key), getTotalValue(group, unit), unit));

  if (days.length <= MAX_BAR_COUNT) {
    return toBars(days, formatDay);
  }
  const months = mergeGroups(days, (date) => date.slice(0, 7));
  if (months.length > 12) {
    return toBars(
      mergeGroups(months, (month) => month.slice(0, 4)),
      (year) => year,
    );
  }
  const firstDate = days.map(({ key }) => key).toSorted()[0] ?? '';
  const weeks =
    months.length <= 2 ? mergeGroups(days, (date) => getWeekStart(date, firstDate)) : [];
  if (weeks.length === 1) {
    return toBars(days, formatDay);
  }
  return weeks.length > 0 && weeks.length <= MAX_BAR_COUNT
    ? toBars(weeks, formatDay)
    : toBars(months, (month) => formatDate(`${month}-01`, locale, 'shortMonth'));
}

/** The first week starts at `firstDate`, so that no label lies before the period. */
function getWeekStart(date: string, firstDate: string): string {
  const monday = getCalendarRange(date, 'week').from;
  return monday < firstDate ? firstDate : monday;
}
