import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/constants/theme';

import { Button } from './button';
import { useBottomInset } from './screen-body';

interface AddButtonProps {
  /** Names what is added, such as "Add transaction". */
  accessibilityLabel: string;
  onPress: () => void;
}

/** Floats over the bottom of its parent. Pad the list behind it with `sizes.addButtonClearance`. */
export function AddButton({ accessibilityLabel, onPress }: AddButtonProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  return (
    <Button
      label={t('actions.add')}
      accessibilityLabel={accessibilityLabel}
      icon="add"
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + spacing.md }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: sizes.row,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
