import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/theme';
import { getErrorCode } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n/translate-error';

export function isProRequired(error: Error | null): boolean {
  return getErrorCode(error) === 'pro_required';
}

interface QueryErrorProps {
  error: Error;
  onRetry: () => void;
}

/** Replaces the content of a screen whose request failed. */
export function QueryError({ error, onRetry }: QueryErrorProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();

  return isProRequired(error) ? (
    <EmptyState
      title={t('history.locked.title')}
      message={t('history.locked.message')}
      action={{ label: t('unlock'), onPress: () => navigation.navigate('Paywall') }}
    />
  ) : (
    <ErrorState title={t('loadFailed')} message={translateError(error)} onRetry={onRetry} />
  );
}

/** Stands above a stored response that could not be refreshed. */
export function StaleNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['insights', 'common']);

  return (
    <Banner
      variant="warning"
      icon="history"
      title={t('stale')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}

export function CardSkeletons({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.skeletons}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.cardGap },
});
