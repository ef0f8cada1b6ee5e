import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, sizes, spacing } from '@/constants/theme';

/** Has the shape of one message and its reply. */
export function ConversationSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.conversation}>
      <View style={styles.message}>
        <Skeleton width="65%" height={sizes.tile} radius={radii.bubble} />
      </View>
      <Skeleton width="45%" />
      <Skeleton width="70%" height={sizes.row} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.gutter },
  message: { alignItems: 'flex-end' },
});
