import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '@/components/ui/input-styles';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input covers the boxes, so that paste and autofill receive the whole code. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const inputStyles = useInputStyles();
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              index === value.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text tabular variant="title">
              {value.charAt(index)}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
