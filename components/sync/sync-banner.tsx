import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { formatPercent } from '@/lib/money/format-money';

import { useSlowUploadCount } from './use-slow-upload-count';

/** Shows the most urgent sync state under a tab's header, and nothing while sync is healthy. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const locale = useLocale();
  const { isOffline, downloadProgress, pendingCount, rejectedCount } = useSyncStatus();
  const slowUploadCount = useSlowUploadCount();

  if (rejectedCount > 0) {
    return (
      <Banner
        variant="error"
        icon="sync-problem"
        title={t('rejected.title', { count: rejectedCount })}
        action={{ label: t('rejected.review'), onPress: () => navigation.navigate('SyncIssues') }}
        style={styles.banner}
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        variant="warning"
        icon="cloud-off"
        title={t('offline.title')}
        message={
          pendingCount > 0 ? t('offline.pending', { count: pendingCount }) : t('offline.message')
        }
        style={styles.banner}
      />
    );
  }
  if (downloadProgress !== null) {
    return (
      <Banner
        icon="cloud-download"
        title={t('download.title')}
        message={t('download.progress', { percent: formatPercent(downloadProgress, locale) })}
        style={styles.banner}
      />
    );
  }
  if (slowUploadCount > 0) {
    return (
      <Banner
        icon="cloud-upload"
        title={t('uploading', { count: slowUploadCount })}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
