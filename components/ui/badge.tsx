import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing, type Accent } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  hue?: Accent;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, hue = 'blue', icon, style }: BadgeProps): ReactElement {
  const hueColors = useTheme().hues[hue];

  return (
    <View style={[styles.badge, { backgroundColor: hueColors.tile }, style]}>
      {icon && <Icon name={icon} size={14} color={hueColors.icon} />}
      <Text variant="label" weight="semibold" color={hueColors.icon} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
