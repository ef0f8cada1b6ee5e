import { eq } from 'drizzle-orm';
import { addDays } from '../../common/dates.js';
import { shownTips } from '../../database/schema/reports.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { Tip } from '../insights.dto.js';
import { GENERAL_TIP_RULES } from './general-tips.js';
import { GOAL_TIP_RULES } from './goal-tips.js';
import { JOURNAL_TIP_RULES } from './journal-tips.js';
import { MONEY_TIP_RULES } from './money-tips.js';
import type { TipRule } from './tip-rule.js';

const REPEAT_INTERVAL_DAY_COUNT = 7;
const PRIORITY_RANKS = { urgent: 0, personal: 1, general: 2 };

const TIP_RULES: TipRule[] = [
  ...MONEY_TIP_RULES,
  ...GOAL_TIP_RULES,
  ...JOURNAL_TIP_RULES,
  ...GENERAL_TIP_RULES,
];

/**
 * Only the kind is stored and the text is rebuilt, so its figures follow the records. The kind
 * changes within a day only when it has become untrue.
 */
export async function getDailyTip(context: ReportContext): Promise<Tip> {
  const { database, userId, today } = context;
  const rows = await database.select().from(shownTips).where(eq(shownTips.userId, userId));
  const shownDates = new Map(rows.map(({ kind, date }) => [kind, date]));

  for (const { kind, buildTip } of listCandidateRules(shownDates, today)) {
    const content = await buildTip(context);
    if (content) {
      if (shownDates.get(kind) !== today) {
        await database
          .insert(shownTips)
          .values({ userId, kind, date: today })
          .onConflictDoUpdate({ target: [shownTips.userId, shownTips.kind], set: { date: today } });
      }
      return { kind, ...content };
    }
  }
  throw new Error(`no rule in TIP_RULES built a tip for ${today}`);
}

/** Returns today's rule, then those not shown within a week, by priority and least recent first. */
function listCandidateRules(shownDates: Map<string, string>, today: string): TipRule[] {
  const getShownDate = ({ kind }: TipRule): string => shownDates.get(kind) ?? '';
  const cutoffDate = addDays(today, -REPEAT_INTERVAL_DAY_COUNT);
  // A move to an earlier time zone can put the shown date after `today`.
  const currentRules = TIP_RULES.filter((rule) => getShownDate(rule) >= today);
  const availableRules = TIP_RULES.filter((rule) => getShownDate(rule) < cutoffDate).toSorted(
    (a, b) =>
      PRIORITY_RANKS[a.priority] - PRIORITY_RANKS[b.priority] ||
      getShownDate(a).localeCompare(getShownDate(b)),
  );
  return [...currentRules, ...availableRules];
}
