import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface CheckMarkProps {
  checked: boolean;
  shape: 'square' | 'circle';
}

/** The drawing alone, for a row or a card that is itself the control. */
export function CheckMark({ checked, shape }: CheckMarkProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles[shape], checked && styles.checked]}>
      {checked && <Icon name="check" size={16} tone="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckMark checked={checked} shape="square" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  square: { borderRadius: 6 },
  circle: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
