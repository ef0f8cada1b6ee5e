import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/use-theme';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  /** A unit or a currency code after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? (
          <Text weight="medium" tone="secondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
