import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useLocale } from '@/hooks/use-locale';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/lib/haptics';
import { getDecimalSeparator } from '@/lib/money/format-money';
import { appendKey } from '@/lib/transactions/keypad-input';

interface KeypadProps {
  value: string;
  currency: string;
  onChange: (value: string) => void;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ value, currency, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation('transactions');
  const locale = useLocale();
  const styles = useStyles();
  const keyStyles = {
    style: [styles.key, useIsCompact() && styles.compactKey],
    pressedStyle: styles.pressedKey,
  };

  function changeValue(nextValue: string): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  function renderKey(key: string, label: string = key): ReactElement {
    return (
      <Touchable
        key={key}
        label={label}
        onPress={() => changeValue(appendKey(value, key, currency, locale))}
        {...keyStyles}
      >
        <Text variant="title" weight="medium">
          {key}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map((digit) => renderKey(digit))}
        </View>
      ))}
      <View style={styles.row}>
        {renderKey(getDecimalSeparator(locale), t('sheet.separator'))}
        {renderKey('0')}
        <Touchable
          label={t('sheet.backspace')}
          onPress={() => changeValue(value.slice(0, -1))}
          onLongPress={() => changeValue('')}
          {...keyStyles}
        >
          <Icon name="backspace" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  compactKey: { minHeight: sizes.touchTarget },
  pressedKey: { backgroundColor: colors.inactive },
}));
