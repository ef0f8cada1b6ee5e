import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { Button } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';
import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import type { MonthlyReport } from '@/lib/insights/insight-types';
import { isCardLocked, REPORT_CARD_KINDS, type ReportCardKind } from '@/lib/insights/report-cards';

import { ReportImage } from './report-image';

interface ShareControlsProps {
  report: MonthlyReport;
  selectedKind: ReportCardKind;
  hidesAmounts: boolean;
}

export function ShareControls({
  report,
  selectedKind,
  hidesAmounts,
}: ShareControlsProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { files } = useServices();
  const showToast = useToast();
  const [sharedKinds, setSharedKinds] = useState<readonly ReportCardKind[] | null>(null);
  const sharing = useMutation({
    mutationFn: async (view: View) =>
      files.shareImage(await captureRef(view, { format: 'png', result: 'base64' })),
    onError: () => showToast({ variant: 'error', message: t('report.shareFailed') }),
    onSettled: () => setSharedKinds(null),
  });
  const hasAllCards = !REPORT_CARD_KINDS.some((kind) => isCardLocked(report, kind));
  const isSharing = sharedKinds !== null;

  if (isCardLocked(report, selectedKind)) {
    return (
      <Button label={t('unlock')} icon="lock-open" onPress={() => navigation.navigate('Paywall')} />
    );
  }
  return (
    <>
      <View style={styles.buttons}>
        {hasAllCards && (
          <Button
            variant="tonal"
            label={t('report.shareAll')}
            accessibilityLabel={t('report.shareAllLabel')}
            icon="grid-view"
            loading={sharedKinds === REPORT_CARD_KINDS}
            disabled={isSharing}
            onPress={() => setSharedKinds(REPORT_CARD_KINDS)}
            style={styles.button}
          />
        )}
        <Button
          label={t('report.share')}
          icon="ios-share"
          loading={sharedKinds?.length === 1}
          disabled={isSharing}
          onPress={() => setSharedKinds([selectedKind])}
          style={styles.button}
        />
      </View>
      {sharedKinds && (
        <ReportImage
          report={report}
          kinds={sharedKinds}
          hidesAmounts={hidesAmounts}
          onReady={(view) => !sharing.isPending && sharing.mutate(view)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
