import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { Tone } from './tone';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'primary' | 'neutral';
  tone?: Tone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'secondary',
  size = sizes.touchTarget,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={24} tone={variant === 'primary' ? 'onPrimary' : tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  plain: { backgroundColor: colors.transparent },
  primary: { backgroundColor: colors.primary },
  neutral: { backgroundColor: colors.fill },
}));
