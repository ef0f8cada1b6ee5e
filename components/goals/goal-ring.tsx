import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { GoalSummary } from '@/lib/goals/goal-queries';
import { formatPercent } from '@/lib/money/format-money';

import { useGoalDisplay } from './use-goal-display';

const OUTCOME_HUES = { reached: 'income', exceeded: 'danger' } as const;

interface GoalRingProps {
  summary: GoalSummary;
  large?: boolean;
}

export function GoalRing({
  summary: { goal, current },
  large = false,
}: GoalRingProps): ReactElement {
  const { t } = useTranslation('goals');
  const locale = useLocale();
  const { hues } = useTheme();
  const { subject } = useGoalDisplay(goal);
  const { status, fraction } = current;
  const outcome = status === 'reached' || status === 'exceeded' ? status : null;
  const hue = outcome ? OUTCOME_HUES[outcome] : subject.hue;
  // Rounding must not show 100% before the target.
  const displayedFraction = fraction < 1 ? Math.min(fraction, 0.99) : fraction;

  return (
    <ProgressRing
      label={goal.title}
      progress={outcome ? 1 : fraction}
      hue={hue}
      size={large ? 156 : 92}
      strokeWidth={large ? 14 : 9}
    >
      <Icon name={subject.icon} size={large ? 38 : 24} color={hues[hue].icon} />
      {outcome ? (
        <Text
          variant={large ? 'section' : 'small'}
          weight="semibold"
          color={hues[hue].icon}
          maxFontSizeMultiplier={1.1}
        >
          {t(`ring.${outcome}`)}
        </Text>
      ) : (
        <Text
          variant={large ? 'title' : 'body'}
          weight="semibold"
          tabular
          maxFontSizeMultiplier={1.2}
        >
          {formatPercent(displayedFraction, locale)}
        </Text>
      )}
    </ProgressRing>
  );
}
