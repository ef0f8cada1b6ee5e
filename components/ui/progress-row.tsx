import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { Touchable } from './touchable';

interface ProgressRowProps {
  /** Everything that the row shows, for a screen reader. */
  label: string;
  leading: ReactNode;
  title: string;
  /** At the end of the title's line. */
  value: ReactNode;
  progress: number;
  color: string;
  /** Under the start and the end of the bar. */
  captions: readonly [start: string, end: string];
  chevron?: boolean;
  onPress: () => void;
}

/** A row of a `ListGroup` whose bar spans the title and the value. */
export function ProgressRow({
  label,
  leading,
  title,
  value,
  progress,
  color,
  captions,
  chevron = false,
  onPress,
}: ProgressRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable label={label} style={styles.row} pressedStyle={styles.pressed} onPress={onPress}>
      {leading}
      <View style={styles.content}>
        <View style={styles.line}>
          <Text weight="medium" numberOfLines={2} style={styles.start}>
            {title}
          </Text>
          {value}
        </View>
        <ProgressBar label={title} progress={progress} color={color} />
        <View style={styles.line}>
          <Text tabular variant="label" tone="secondary" style={styles.start}>
            {captions[0]}
          </Text>
          <Text tabular variant="label" tone="secondary">
            {captions[1]}
          </Text>
        </View>
      </View>
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  content: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  start: { flexShrink: 1 },
  chevron: { marginHorizontal: -spacing.xs },
}));
