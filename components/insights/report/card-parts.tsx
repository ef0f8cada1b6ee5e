import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { radii, spacing, type GradientName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface CardHeadlineProps {
  caption: string;
  /** A string, or an `Amount`. */
  children: ReactNode;
}

const MAX_LARGE_HEADLINE_LENGTH = 14;

export function CardHeadline({ caption, children }: CardHeadlineProps): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <Text variant="section" tone="onGradient">
        {caption}
      </Text>
      {typeof children === 'string' ? (
        <Text
          variant={children.length > MAX_LARGE_HEADLINE_LENGTH ? 'display' : 'number'}
          tone="onGradient"
          numberOfLines={2}
          style={styles.headline}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

interface CardPillProps {
  gradient: GradientName;
  icon: IconName;
  label: string;
}

export function CardPill({ gradient, icon, label }: CardPillProps): ReactElement {
  const [color] = useTheme().gradients[gradient];
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="label" weight="semibold" color={color} style={styles.pillLabel}>
        {label}
      </Text>
    </View>
  );
}

interface CardRow {
  id: string;
  tile: ReactNode;
  title: string;
  value: number;
  valueLabel: string;
}

export function CardRows({ rows }: { rows: CardRow[] }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxValue = Math.max(...rows.map(({ value }) => value));

  return (
    <View style={styles.rows}>
      {rows.map(({ id, tile, title, value, valueLabel }) => (
        <View key={id} style={styles.row}>
          {tile}
          <View style={styles.rowContent}>
            <View style={styles.row}>
              <Text weight="medium" tone="onGradient" numberOfLines={1} style={styles.rowTitle}>
                {title}
              </Text>
              <Text weight="semibold" tone="onGradient">
                {valueLabel}
              </Text>
            </View>
            <ProgressBar
              label={title}
              progress={value / maxValue}
              color={colors.onGradient}
              trackColor={colors.onGradientFill}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

interface CardMessageProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The content of a card that is empty or locked. */
export function CardMessage({ icon, title, message }: CardMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.message}>
      <View style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={44} tone="onGradient" />
        </View>
      </View>
      <Text variant="title" tone="onGradient" align="center">
        {title}
      </Text>
      <Text tone="onGradient" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Keeps descenders inside the clipped line box.
  headline: { paddingBottom: spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
    backgroundColor: colors.onGradient,
  },
  pillLabel: { flexShrink: 1 },
  rows: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingTop: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowContent: { flex: 1, gap: spacing.xs },
  rowTitle: { flex: 1 },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  outerCircle: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradientDecoration,
  },
  innerCircle: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradientFill,
  },
}));
