import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScreen } from '@/components/ui/form-screen';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useToast } from '@/components/ui/toast';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useServices } from '@/hooks/use-services';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useTheme } from '@/hooks/use-theme';
import { useUserData } from '@/hooks/use-user-data';
import { entries, transactions } from '@/lib/database/schema';
import { createExportFile, type ExportKind } from '@/lib/export/create-export-file';

const EXPORT_OPTIONS = [
  { kind: 'transactions', icon: 'receipt-long', hue: 'income' },
  { kind: 'entries', icon: 'view-agenda', hue: 'purple' },
  { kind: 'everything', icon: 'inventory-2', hue: 'cyan' },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { files } = useServices();
  const { database, session } = useUserData();
  const today = useToday();
  const showToast = useToast();
  const isDownloading = useSyncStatus().downloadProgress !== null;
  const { data: rowCounts } = useLocalQuery(['exportRowCounts'], async (reader) => ({
    transactions: await reader.$count(transactions),
    entries: await reader.$count(entries),
  }));
  const sharing = useMutation({
    async mutationFn(kind: ExportKind) {
      await files.shareTextFile(
        await createExportFile(database.reader, kind, { email: session.email, today }),
      );
    },
    onError: () => showToast({ variant: 'error', message: t('export.failed') }),
  });

  return (
    <FormScreen title={t('data.export')} gap={0}>
      <View>
        <EmptyState
          title={t('export.headline')}
          message={t('export.message')}
          tiles={EXPORT_OPTIONS}
        />
      </View>
      {isDownloading ? (
        <Banner icon="cloud-download" title={t('export.downloading')} />
      ) : (
        <ListGroup>
          {EXPORT_OPTIONS.map(({ kind, icon, hue }) => (
            <ListRow
              key={kind}
              title={t(`export.${kind}`)}
              subtitle={
                kind === 'everything'
                  ? t('export.everythingHint')
                  : t('export.rowCount', { count: rowCounts?.[kind] ?? 0 })
              }
              leading={<IconTile icon={icon} hue={hue} />}
              trailing={
                sharing.isPending && sharing.variables === kind ? (
                  <ActivityIndicator color={colors.accent} />
                ) : (
                  <Icon name="ios-share" size={20} tone="accent" />
                )
              }
              disabled={sharing.isPending}
              onPress={() => sharing.mutate(kind)}
            />
          ))}
        </ListGroup>
      )}
    </FormScreen>
  );
}
