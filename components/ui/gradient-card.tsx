import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, type GradientName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface GradientCardProps {
  gradient: GradientName;
  /** Draws concentric circles in the top right corner. */
  decorated?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const CIRCLE_DIAMETERS = [280, 190, 100];

export function GradientCard({
  gradient,
  decorated = false,
  style,
  children,
}: GradientCardProps): ReactElement {
  const { gradients } = useTheme();
  const styles = useStyles();

  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      {decorated &&
        CIRCLE_DIAMETERS.map((diameter) => (
          <View
            key={diameter}
            style={[
              styles.circle,
              { width: diameter, height: diameter, top: -diameter / 2, right: -diameter / 2 },
            ]}
          />
        ))}
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.onGradientDecoration,
  },
}));
