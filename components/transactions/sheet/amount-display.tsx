import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Chip } from '@/components/ui/chip';
import { CurrencyPicker } from '@/components/ui/currency-picker';
import { FieldError } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { radii, spacing, typography } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { parseSignedAmount } from '@/lib/money/parse-amount';
import { formatTypedAmount } from '@/lib/transactions/keypad-input';
import type { TransactionFormValues } from '@/lib/transactions/transaction-form';

import type { EditValues } from './use-transaction-form';

interface AmountDisplayProps {
  values: TransactionFormValues;
  /** Highlights the amount, which the next key replaces. */
  isSelected: boolean;
  error?: string;
  editValues: EditValues;
  children?: ReactNode;
}

const MAX_LARGE_LENGTH = 9;

export function AmountDisplay({
  values: { type, amount, currency },
  isSelected,
  error,
  editValues,
  children,
}: AmountDisplayProps): ReactElement {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { whole, decimals, suffix } = formatTypedAmount(amount, currency, locale);
  const fullText = whole + decimals + suffix;
  const variant = fullText.length > MAX_LARGE_LENGTH ? 'display' : 'numberLarge';
  const enteredTone = type === 'income' ? 'income' : 'default';
  // Too many digits show while typing, whereas zero is an error only on saving.
  const typingError = amount === '' ? undefined : parseSignedAmount(amount, currency, locale).error;
  const message = typingError ? translateErrorCode(typingError) : error;

  function selectCurrency(nextCurrency: string): void {
    setIsPickerOpen(false);
    editValues({ currency: nextCurrency });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.side} />
        <View
          accessible
          aria-label={`${t('sheet.amount')}, ${fullText}`}
          aria-live="polite"
          style={[styles.amount, isSelected && styles.selected]}
        >
          <Text
            tabular
            variant={variant}
            tone={amount === '' ? 'secondary' : enteredTone}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.digits}
          >
            {whole}
            <Text tabular variant="section" tone="secondary">
              {decimals + suffix}
            </Text>
          </Text>
          {!isSelected && <View style={styles.caret} />}
        </View>
        <View style={[styles.side, styles.currency]}>
          {type !== 'transfer' && (
            <Chip
              label={currency}
              accessibilityLabel={`${t('sheet.currency')}, ${currency}`}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </View>
      </View>
      {message ? <FieldError message={message} /> : children}
      <BottomSheet
        fullHeight
        visible={isPickerOpen}
        title={t('sheet.currency')}
        onClose={() => setIsPickerOpen(false)}
      >
        <CurrencyPicker value={currency} onChange={selectCurrency} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: typography.numberLarge.lineHeight,
  },
  side: { flex: 1 },
  currency: { minWidth: 60, alignItems: 'flex-end' },
  amount: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.tint },
  digits: { flexShrink: 1 },
  caret: { width: 2, height: 36, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
