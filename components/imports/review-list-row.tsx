import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Category } from '@/lib/categories/category-catalog';
import { formatShortDate } from '@/lib/dates/format-date';
import { getSignedAmount, type ReviewRow } from '@/lib/imports/import-review';
import { formatMoney } from '@/lib/money/format-money';

const MARKS = [
  { flag: 'needsReview', textKey: 'review.doubtful', icon: 'warning-amber', hue: 'yellow' },
  { flag: 'isDuplicate', textKey: 'review.duplicate', icon: 'content-copy', hue: 'slate' },
  { flag: 'isCategoryLearned', textKey: 'review.learned', icon: 'auto-awesome', hue: 'blue' },
] as const;

interface ReviewListRowProps {
  row: ReviewRow;
  category: Category;
  currency: string;
  onToggle: (isSelected: boolean) => void;
  onEdit: () => void;
}

export function ReviewListRow({
  row,
  category,
  currency,
  onToggle,
  onEdit,
}: ReviewListRowProps): ReactElement {
  const { t } = useTranslation('imports');
  const locale = useLocale();
  const today = useToday();
  const styles = useStyles();
  const description = row.description || category.name;
  const detail = `${formatShortDate(row.date, locale, today)} · ${category.name}`;
  const amount = formatMoney({ amountMinor: getSignedAmount(row), currency }, locale, {
    showsPlus: true,
  });
  const marks = MARKS.filter(({ flag }) => row[flag]);
  const textTone = row.isSelected ? 'default' : 'secondary';

  return (
    <View style={[styles.row, row.needsReview && styles.doubtfulRow]}>
      <Checkbox
        label={t('review.include', { description, amount })}
        checked={row.isSelected}
        onChange={onToggle}
      />
      <Touchable
        label={[description, detail, amount, ...marks.map(({ textKey }) => t(textKey))].join(', ')}
        onPress={onEdit}
        style={styles.content}
      >
        <View style={!row.isSelected && styles.unselectedTile}>
          <IconTile icon={category.icon} hue={category.hue} />
        </View>
        <View style={styles.body}>
          <View style={styles.line}>
            <View style={styles.texts}>
              <Text weight="medium" tone={textTone} numberOfLines={2}>
                {description}
              </Text>
              <Text variant="small" tone="secondary">
                {detail}
              </Text>
            </View>
            <View style={row.needsReview && styles.doubtfulAmount}>
              <Text
                weight="semibold"
                tabular
                tone={row.isSelected && row.type === 'income' ? 'income' : textTone}
              >
                {amount}
              </Text>
            </View>
          </View>
          {marks.map(({ textKey, icon, hue }) => (
            <Badge key={textKey} label={t(textKey)} icon={icon} hue={hue} />
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.md,
  },
  doubtfulRow: { backgroundColor: colors.cautionTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: 2,
  },
  unselectedTile: { opacity: 0.5 },
  body: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  doubtfulAmount: {
    padding: spacing.xs,
    marginRight: -spacing.xs,
    borderWidth: 1,
    borderColor: colors.warning,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
}));
