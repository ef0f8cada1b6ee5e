import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ProgressRow } from '@/components/ui/progress-row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { getDisplayedProgress } from '@/lib/budget/budget-pace';
import type { BudgetStatus } from '@/lib/budget/budget-status';
import type { Category } from '@/lib/categories/category-catalog';
import { formatMoney, formatPercent } from '@/lib/money/format-money';

import { LEVEL_COLORS } from './level-colors';

interface CategoryBudgetRowProps {
  status: BudgetStatus;
  category: Category;
  onPress: () => void;
}

export function CategoryBudgetRow({
  status,
  category,
  onPress,
}: CategoryBudgetRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const locale = useLocale();
  const { colors } = useTheme();
  const { currency, level, limitMinor, spentMinor, remainingMinor } = status;
  const remainder = t(level === 'exceeded' ? 'row.over' : 'row.left', {
    amount: formatMoney({ amountMinor: Math.abs(remainingMinor), currency }, locale),
  });
  const usage = t('row.usage', {
    spent: formatMoney({ amountMinor: spentMinor, currency }, locale),
    limit: formatMoney({ amountMinor: limitMinor, currency }, locale, { trimsZeroDecimals: true }),
  });

  return (
    <ProgressRow
      label={[category.name, remainder, usage].join(', ')}
      leading={<IconTile icon={category.icon} hue={category.hue} />}
      title={category.name}
      value={
        <Text tabular weight="semibold" tone={LEVEL_COLORS[level].text}>
          {remainder}
        </Text>
      }
      progress={status.progress}
      color={colors[LEVEL_COLORS[level].bar]}
      captions={[usage, formatPercent(getDisplayedProgress(status), locale)]}
      onPress={onPress}
    />
  );
}
