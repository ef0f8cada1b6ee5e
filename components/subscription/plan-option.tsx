import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { CheckMark } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatMoney, formatPercent } from '@/lib/money/format-money';
import type { Offer } from '@/lib/services/billing';
import { getMonthlyPrice } from '@/lib/subscription/offers';

interface PlanOptionProps {
  offer: Offer;
  /** A fraction of the monthly plan's price. */
  saving: number;
  checked: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, saving, checked, onPress }: PlanOptionProps): ReactElement {
  const { t } = useTranslation('subscription');
  const locale = useLocale();
  const styles = useStyles();
  const name = t(`plans.${offer.planId}.name`);
  const price = formatMoney(offer.price, locale);
  const detail = t(`plans.${offer.planId}.detail`, {
    monthlyPrice: formatMoney(getMonthlyPrice(offer), locale),
  });

  return (
    <Touchable
      role="radio"
      label={`${name}, ${price}, ${detail}`}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.option, checked && styles.checkedOption]}
    >
      <CheckMark checked={checked} shape="circle" />
      <View style={styles.texts}>
        <View style={styles.name}>
          <Text weight="semibold">{name}</Text>
          {saving > 0 && (
            <Badge
              hue="income"
              label={t('plans.saving', { percent: formatPercent(saving, locale) })}
            />
          )}
        </View>
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {price}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  checkedOption: { borderColor: colors.primary },
  texts: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
