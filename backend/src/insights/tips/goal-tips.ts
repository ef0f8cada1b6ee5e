import { describeGoalValue, listSharedGoals } from '../../answers/metrics/answer-goals.js';
import { getGoalProgress, type GoalProgress } from '../../ledger/goal-progress.js';
import type { ReportContext } from '../../reports/report-context.js';
import type { TipContent, TipRule } from './tip-rule.js';

const WITHIN_REACH_RATIO = 0.5;
const NEAR_LIMIT_RATIO = 0.8;

export const GOAL_TIP_RULES: TipRule[] = [
  createGoalRule(
    'goalWithinReach',
    'urgent',
    ({ goal, value, isMet }) =>
      goal.direction === 'at_least' && !isMet && value >= goal.target * WITHIN_REACH_RATIO,
  ),
  createGoalRule(
    'goalNearLimit',
    'urgent',
    ({ goal, value, isMet }) =>
      goal.direction === 'at_most' && isMet && value >= goal.target * NEAR_LIMIT_RATIO,
  ),
  createGoalRule(
    'goalReached',
    'personal',
    ({ goal, isMet }) => goal.direction === 'at_least' && isMet,
  ),
];

function createGoalRule(
  kind: 'goalWithinReach' | 'goalNearLimit' | 'goalReached',
  priority: TipRule['priority'],
  isMatch: (progress: GoalProgress) => boolean,
): TipRule {
  async function buildTip(context: ReportContext): Promise<TipContent | null> {
    const { database, today, mainCurrency, translateInsight } = context;
    for (const goal of await listSharedGoals(context)) {
      const progress = await getGoalProgress(database, goal, today, mainCurrency);
      if (isMatch(progress)) {
        const text = translateInsight(`tips.${kind}`, {
          title: goal.title,
          period: translateInsight(`tips.periods.${goal.period}`),
          value: describeGoalValue(context, goal, progress.value),
          remaining: describeGoalValue(context, goal, goal.target - progress.value),
        });
        return { text, target: { screen: 'goal', goalId: goal.id } };
      }
    }
    return null;
  }
  return { kind, priority, buildTip };
}
