import { ENTRY_KIND_APPEARANCES, type Appearance } from '@/lib/entries/entry-appearance';
import { formatQuantity } from '@/lib/entries/format-quantity';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatNumber } from '@/lib/money/format-money';

import type { WeekFigures } from './insight-types';

export type JournalFigure = Exclude<keyof WeekFigures, 'spentMinor' | 'unconvertedCount'>;

export const FIGURE_APPEARANCES: Record<JournalFigure, Appearance> = {
  activityCount: { icon: 'fitness-center', hue: 'teal' },
  distanceKm: ENTRY_KIND_APPEARANCES.activity,
  activeMinutes: { icon: 'timer', hue: 'teal' },
  peopleCount: ENTRY_KIND_APPEARANCES.social,
  goodMoodDayCount: ENTRY_KIND_APPEARANCES.mood,
  entryCount: ENTRY_KIND_APPEARANCES.note,
};

const MAX_HIGHLIGHT_COUNT = 3;

/** Returns the figures that best sum up the week, leaving out those that are zero. */
export function listHighlights(figures: WeekFigures): JournalFigure[] {
  const candidates: JournalFigure[] = [
    figures.distanceKm > 0 ? 'distanceKm' : 'activityCount',
    'peopleCount',
    'goodMoodDayCount',
    'entryCount',
  ];
  return candidates.filter((figure) => figures[figure] > 0).slice(0, MAX_HIGHLIGHT_COUNT);
}

/** Formats `value` with its unit, such as "18 km" or "4 people". */
export function formatFigure(figure: JournalFigure, value: number, locale: Locale): string {
  if (figure === 'distanceKm' || figure === 'activeMinutes') {
    return formatQuantity(value, figure === 'distanceKm' ? 'km' : 'min', locale);
  }
  return i18n.t(`insights:counts.${figure}`, { count: value });
}

/** Like `formatFigure`, but a count is a bare number, for use beside the figure's name. */
export function formatFigureValue(figure: JournalFigure, value: number, locale: Locale): string {
  return figure === 'distanceKm' || figure === 'activeMinutes'
    ? formatFigure(figure, value, locale)
    : formatNumber(value, locale);
}
