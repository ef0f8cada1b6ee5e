import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import type { OutboxChange } from '@/lib/database/schema';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { describeChange } from '@/lib/sync/describe-change';
import { discardRejectedChange } from '@/lib/sync/outbox-status';

import { useOpenEditor } from './use-open-editor';

export function RejectedChangeCard({ change }: { change: OutboxChange }): ReactElement {
  const { t } = useTranslation('sync');
  const locale = useLocale();
  const openEditor = useOpenEditor(change);
  const [isConfirming, setIsConfirming] = useState(false);
  const discarding = useRecordWrite({
    write: (writer) => discardRejectedChange(writer.transaction, change),
    successMessage: t('issues.discarded'),
  });

  function discardChange(): void {
    setIsConfirming(false);
    discarding.mutate();
  }

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        title={`${t(`tables.${change.table}`)} · ${t(`actions.${change.action}`)}`}
        subtitle={describeChange(change, locale)}
        leading={<IconTile icon="sync-problem" hue="danger" />}
      />
      <View style={styles.details}>
        <Text variant="small" tone="danger">
          {translateErrorCode(change.rejectionCode ?? 'unknown')}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="neutral"
            size="medium"
            label={t('issues.discard')}
            onPress={() => setIsConfirming(true)}
            style={styles.button}
          />
          {openEditor && (
            <Button
              size="medium"
              label={t('issues.fix')}
              onPress={openEditor}
              style={styles.button}
            />
          )}
        </View>
      </View>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('issues.discardTitle')}
        message={t(change.restorableRow ? 'issues.discardEdit' : 'issues.discardNew')}
        confirmLabel={t('issues.confirmDiscard')}
        onConfirm={discardChange}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.cardGap },
  details: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
