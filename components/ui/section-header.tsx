import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** Follows the title after a dot, as in "Today · Wed 16 Dec". */
  detail?: string;
  /** Grey text at the end, such as a count or a total. */
  value?: string;
  /** Usually a small `Button`. */
  action?: ReactNode;
  large?: boolean;
}

export function SectionHeader({
  title,
  detail,
  value,
  action,
  large = false,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, action ? styles.withAction : null]}>
      <Text
        role="heading"
        variant={large ? 'heading' : 'small'}
        weight="semibold"
        tone={large || detail ? 'default' : 'secondary'}
        style={styles.title}
      >
        {title}
        {detail ? <Text variant="small" tone="secondary">{` · ${detail}`}</Text> : null}
      </Text>
      {value ? (
        <Text
          variant="small"
          weight="medium"
          tone="secondary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  withAction: { paddingTop: spacing.md, paddingRight: 0 },
  title: { flex: 1 },
  value: { maxWidth: '65%' },
});
