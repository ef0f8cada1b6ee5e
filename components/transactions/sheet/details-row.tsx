import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { AccountPicker } from '@/components/accounts/account-picker';
import { DateTimeSheet } from '@/components/ui/date-time-sheet';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useInputStyles } from '@/components/ui/input-styles';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import { ACCOUNT_KIND_APPEARANCE } from '@/lib/accounts/account-kinds';
import type { Account } from '@/lib/database/schema';
import { getRelativeDayName } from '@/lib/dates/day-names';
import { formatShortDate } from '@/lib/dates/format-date';
import { MAX_NOTE_LENGTH, type TransactionFormValues } from '@/lib/transactions/transaction-form';

import type { EditValues } from './use-transaction-form';

interface DetailsRowProps {
  values: TransactionFormValues;
  accounts: readonly Account[];
  editValues: EditValues;
}

/** A touch target and its border. */
const ROW_HEIGHT = sizes.touchTarget + 2;
/** The server accepts no date outside these bounds. */
const DATE_BOUNDS = { minimumDate: '1900-01-01', maximumDate: '2999-12-31' };

/** The account, the date and the note. The note's input takes the whole row while it has focus. */
export function DetailsRow({ values, accounts, editValues }: DetailsRowProps): ReactElement {
  const { t } = useTranslation(['transactions', 'common']);
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const locale = useLocale();
  const today = useToday();
  const [openField, setOpenField] = useState<'account' | 'date' | 'note' | null>(null);
  const { type, accountId, date, note } = values;
  const account = accounts.find(({ id }) => id === accountId);
  const closeField = (): void => setOpenField(null);

  if (openField === 'note') {
    return (
      <View style={[inputStyles.box, inputStyles.focused, styles.noteBox]}>
        <Icon name="notes" size={18} />
        <TextInput
          autoFocus
          aria-label={t('sheet.note')}
          placeholder={t('sheet.notePlaceholder')}
          placeholderTextColor={colors.textSecondary}
          returnKeyType="done"
          maxLength={MAX_NOTE_LENGTH}
          maxFontSizeMultiplier={2}
          value={note}
          onChangeText={(text) => editValues({ note: text })}
          onBlur={closeField}
          style={[inputStyles.input, styles.noteInput]}
        />
        {/* Android's back key hides the keyboard without a blur event. */}
        <IconButton
          icon="check"
          tone="accent"
          label={t('common:actions.done')}
          onPress={closeField}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {account && type !== 'transfer' && (
        <DetailButton
          icon={ACCOUNT_KIND_APPEARANCE[account.kind].icon}
          label={t('sheet.account')}
          value={account.name}
          onPress={() => setOpenField('account')}
          style={styles.account}
        />
      )}
      <DetailButton
        icon="event"
        label={t('sheet.date')}
        value={getRelativeDayName(date, today) ?? formatShortDate(date, locale, today)}
        onPress={() => setOpenField('date')}
      />
      <DetailButton
        icon="notes"
        label={t('sheet.note')}
        value={note}
        placeholder={t('sheet.addNote')}
        onPress={() => setOpenField('note')}
        style={styles.note}
      />
      <AccountPicker
        visible={openField === 'account'}
        title={t('sheet.account')}
        value={accountId}
        onChange={({ id }) => editValues({ accountId: id })}
        onClose={closeField}
      />
      {openField === 'date' && (
        <DateTimeSheet
          {...DATE_BOUNDS}
          mode="date"
          title={t('sheet.date')}
          value={date}
          onChange={(nextDate) => editValues({ date: nextDate })}
          onClose={closeField}
        />
      )}
    </View>
  );
}

interface DetailButtonProps {
  icon: IconName;
  label: string;
  value: string;
  placeholder?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function DetailButton({
  icon,
  label,
  value,
  placeholder,
  onPress,
  style,
}: DetailButtonProps): ReactElement {
  const inputStyles = useInputStyles();

  return (
    <Touchable
      label={`${label}, ${value || placeholder}`}
      onPress={onPress}
      style={[inputStyles.box, styles.button, style]}
    >
      <Icon name={icon} size={18} />
      <Text
        variant="small"
        weight="medium"
        tone={value ? 'default' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {value || placeholder}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  button: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  account: { flexShrink: 1, maxWidth: '42%' },
  note: { flex: 1, minWidth: 76 },
  noteBox: { minHeight: ROW_HEIGHT, paddingRight: 0 },
  noteInput: { paddingVertical: spacing.sm },
  value: { flexShrink: 1 },
});
