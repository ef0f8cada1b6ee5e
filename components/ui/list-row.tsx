import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import type { Tone } from './tone';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'label' | 'pressedStyle'> {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Grey text at the end of the row, such as a setting's value or a time. */
  value?: string;
  /** A `RowAmounts`. A screen reader needs `label` to include it. */
  amounts?: ReactNode;
  /** Any other content at the end. A screen reader needs `label` to include it. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Defaults to the title, the subtitle and the value. */
  label?: string;
}

/** `children` render under the subtitle, for a badge or a progress bar. */
export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  value,
  amounts,
  trailing,
  chevron = false,
  label,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, subtitle !== undefined && styles.twoLineRow, style];
  const details = (
    <>
      {value ? (
        <Text tone="secondary" style={!hasLargeText && styles.value}>
          {value}
        </Text>
      ) : null}
      {amounts}
    </>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" tone={titleTone} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {hasLargeText && details}
        {children}
      </View>
      {!hasLargeText && details}
      {trailing}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );

  if (!touchableProps.onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      style={rowStyle}
      pressedStyle={styles.pressed}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  twoLineRow: { minHeight: 60 },
  pressed: { backgroundColor: colors.fill },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xxs },
}));
