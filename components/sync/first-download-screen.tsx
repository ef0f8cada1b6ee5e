import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useUserData } from '@/hooks/use-user-data';

export function FirstDownloadScreen(): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const { syncScheduler } = useUserData();
  const { isOffline } = useSyncStatus();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Screen>
      <View style={styles.body}>
        {isOffline ? (
          <ErrorState message={t('errors:network_error')} onRetry={syncScheduler.requestSync} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('loading')} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  body: { flex: 1, justifyContent: 'center' },
}));
