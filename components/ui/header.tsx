import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface HeaderProps {
  title?: string;
  /** Replaces the title, for example with a `SegmentedControl`. */
  center?: ReactNode;
  /** `close` for a modal, `back` for a pushed screen. */
  dismiss?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  /** An `IconButton` or a text `Button`. */
  action?: ReactNode;
}

export function Header({
  title,
  center,
  dismiss = 'back',
  onDismiss,
  action,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={dismiss === 'back' ? 'arrow-back' : 'close'}
        label={t(`actions.${dismiss}`)}
        tone="default"
        onPress={onDismiss ?? (() => navigation.goBack())}
      />
      <View style={styles.center}>
        {center}
        {title && !center ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  center: { flex: 1 },
  action: { flexDirection: 'row', minWidth: sizes.touchTarget },
});
