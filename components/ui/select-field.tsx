import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { useInputStyles } from './input-styles';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  /** The label of the current choice. */
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker of the caller's. For a plain list of options, use `OptionField`. */
export function SelectField({
  label,
  error,
  hint,
  value,
  placeholder,
  icon,
  leading,
  disabled,
  onPress,
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const text = value ?? placeholder ?? t('choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        label={`${label}, ${text}`}
        accessibilityHint={error ?? hint}
        onPress={openPicker}
        disabled={disabled}
        style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}
      >
        {leading}
        {icon && <Icon name={icon} />}
        <Text tone={value === undefined ? 'secondary' : 'default'} style={styles.value}>
          {text}
        </Text>
        <Icon name="expand-more" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
