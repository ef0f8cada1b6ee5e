import type { IconName } from '@/constants/icons';
import type { GradientName } from '@/constants/theme';

import type { MonthlyReport } from './insight-types';

export type ReportCardKind = keyof MonthlyReport['cards'];

export const REPORT_CARD_KINDS: readonly ReportCardKind[] = [
  'spending',
  'places',
  'mostActiveDay',
  'people',
];

export const REPORT_CARD_APPEARANCES: Record<
  ReportCardKind,
  { icon: IconName; gradient: GradientName }
> = {
  spending: { icon: 'pie-chart', gradient: 'spending' },
  places: { icon: 'place', gradient: 'places' },
  mostActiveDay: { icon: 'bolt', gradient: 'mostActive' },
  people: { icon: 'people', gradient: 'people' },
};

/** The server omits the cards that the user's tier does not allow. */
export function isCardLocked(report: MonthlyReport, kind: ReportCardKind): boolean {
  return report.cards[kind] === undefined;
}
