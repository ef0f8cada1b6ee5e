import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
  variant?: 'info' | 'warning' | 'error';
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const ICON_TONES = { info: 'accent', warning: 'caution', error: 'danger' } as const;

export function Banner({
  variant = 'info',
  icon,
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const isWarning = variant === 'warning';
  useAnnouncement(variant === 'error' ? title : null);

  return (
    <View
      role={variant === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, styles[variant], style]}
    >
      <Icon name={icon} size={24} tone={ICON_TONES[variant]} />
      <View style={styles.texts}>
        <Text
          variant={variant === 'info' ? 'body' : 'small'}
          weight="semibold"
          tone={isWarning ? 'caution' : 'default'}
        >
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone={isWarning ? 'caution' : 'secondary'}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, hues }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  info: { backgroundColor: colors.tint },
  warning: {
    backgroundColor: colors.cautionTint,
    borderWidth: 1,
    borderColor: colors.cautionOutline,
  },
  error: { backgroundColor: hues.danger.tile },
  texts: { flex: 1 },
  action: { maxWidth: '40%', paddingHorizontal: spacing.xxs },
}));
