import { getMonth } from '../../common/dates.js';
import { getBudgetStatus } from '../../ledger/budget-status.js';
import { listGoals } from '../../ledger/goal-progress.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { TipContent, TipRule } from './tip-rule.js';

const GENERAL_TIP_SCREENS = {
  logDay: 'chat',
  rateMood: 'chat',
  namePeople: 'chat',
  askQuestion: 'chat',
  addRecurring: 'recurring',
  teachMemory: 'memory',
  searchTimeline: 'timeline',
  reviewStats: 'stats',
} as const;

/** In a new user's order. Eight are always true, so one is free of the weekly limit on any day. */
export const GENERAL_TIP_RULES: TipRule[] = [
  createGeneralRule('logDay'),
  { kind: 'setBudget', priority: 'general', buildTip: buildSetBudgetTip },
  createGeneralRule('rateMood'),
  { kind: 'setGoal', priority: 'general', buildTip: buildSetGoalTip },
  createGeneralRule('namePeople'),
  createGeneralRule('askQuestion'),
  createGeneralRule('addRecurring'),
  createGeneralRule('teachMemory'),
  createGeneralRule('searchTimeline'),
  createGeneralRule('reviewStats'),
];

function createGeneralRule(kind: keyof typeof GENERAL_TIP_SCREENS): TipRule {
  return {
    kind,
    priority: 'general',
    buildTip: ({ translateInsight }) => ({
      text: translateInsight(`tips.${kind}`),
      target: { screen: GENERAL_TIP_SCREENS[kind] },
    }),
  };
}

async function buildSetBudgetTip(context: ReportContext): Promise<TipContent | null> {
  const budget = await getBudgetStatus(context.database, context.userId, getMonth(context.today));
  return budget
    ? null
    : { text: context.translateInsight('tips.setBudget'), target: { screen: 'budget' } };
}

async function buildSetGoalTip(context: ReportContext): Promise<TipContent | null> {
  const goals = await listGoals(context.database, context.userId);
  return goals.length > 0
    ? null
    : { text: context.translateInsight('tips.setGoal'), target: { screen: 'goals' } };
}
