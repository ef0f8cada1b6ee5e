import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatMoney } from '@/lib/money/format-money';
import type { CashFlow } from '@/lib/transactions/cash-flow';

/** A longer figure overflows a third of a small phone in the body size. */
const MAX_BODY_LENGTH = 10;

export function CashFlowFigures({ cashFlow }: { cashFlow: CashFlow | undefined }): ReactElement {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  if (!cashFlow) {
    return (
      <View style={styles.figure}>
        <Skeleton height={40} />
      </View>
    );
  }
  const { currency, incomeMinor, spentMinor, netMinor } = cashFlow;
  const figures = (
    [
      ['income', incomeMinor],
      ['spent', -spentMinor],
      ['net', netMinor],
    ] as const
  ).map(([name, amountMinor]) => ({
    name,
    text: formatMoney({ amountMinor, currency }, locale, { showsPlus: true }),
  }));
  const variant = figures.some(({ text }) => text.length > MAX_BODY_LENGTH) ? 'small' : 'body';

  return (
    <View style={!hasLargeText && styles.row}>
      {figures.map(({ name, text }, index) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`cashFlow.${name}`)}, ${text}`}
          style={
            hasLargeText ? styles.line : [styles.figure, styles.column, index > 0 && styles.divided]
          }
        >
          <Text variant="label" tone="secondary">
            {t(`cashFlow.${name}`)}
          </Text>
          <Text
            tabular
            variant={variant}
            weight="semibold"
            tone={name === 'income' && incomeMinor > 0 ? 'income' : 'default'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  figure: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  column: { flex: 1 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
