import type { ReportContext } from '../../reports/report-context.js';
import type { Tip } from '../insights.dto.js';

export type TipContent = Omit<Tip, 'kind'>;

export interface TipRule {
  kind: string;
  /** An `urgent` tip is useful only now. A `general` one does not depend on recent records. */
  priority: 'urgent' | 'personal' | 'general';
  /** Returns null when the tip is not true of this user today. */
  buildTip: (context: ReportContext) => Promise<TipContent | null> | TipContent;
}
