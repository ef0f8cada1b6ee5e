import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Logo } from '@/components/ui/logo';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/use-session';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useTheme } from '@/hooks/use-theme';
import { useUserData } from '@/hooks/use-user-data';
import { translateErrorCode } from '@/lib/i18n/translate-error';

/** Shown after sign-in until the user's settings reach the phone. It renders outside the navigator. */
export function FirstDownloadScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'settings']);
  const { colors } = useTheme();
  const { sessionStore } = useSession();
  const { syncScheduler } = useUserData();
  const { isOffline, downloadProgress } = useSyncStatus();

  if (isOffline) {
    return (
      <Screen>
        <ScreenBody
          footer={
            <Button
              variant="text"
              label={t('settings:signOut.label')}
              onPress={() => void sessionStore.signOut()}
            />
          }
        >
          <ErrorState
            title={t('download.failed')}
            message={translateErrorCode('network_error')}
            onRetry={syncScheduler.requestSync}
          />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen backdrop>
      <View style={styles.content}>
        <Logo size={72} />
        <Text role="heading" variant="heading" align="center">
          {t('download.title')}
        </Text>
        <View style={styles.progress}>
          {downloadProgress === null ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <ProgressBar label={t('download.title')} progress={downloadProgress} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  progress: { width: 200, height: spacing.xxl, justifyContent: 'center' },
});
