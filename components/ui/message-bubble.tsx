import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Text } from './text';

interface MessageBubbleProps {
  text: string;
  hasFailed?: boolean;
}

export function MessageBubble({ text, hasFailed = false }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, hasFailed && styles.failed]}>
      <Text selectable={!hasFailed} tone={hasFailed ? 'default' : 'onPrimary'}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.bubble,
    borderRadius: radii.bubble,
    borderBottomRightRadius: 6,
    backgroundColor: colors.bubble,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.card },
}));
