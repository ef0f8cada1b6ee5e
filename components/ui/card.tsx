import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface CardProps extends ViewProps {
  padded?: boolean;
}

export function Card({ padded = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
}));
