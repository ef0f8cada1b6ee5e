import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { MonthSwitcher } from '@/components/ui/month-switcher';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useToday } from '@/hooks/use-local-clock';
import { useRouteParams } from '@/hooks/use-route-params';
import { getMonth, shiftMonth } from '@/lib/dates/calendar';
import type { ReportCardKind } from '@/lib/insights/report-cards';

import { QueryError, StaleNotice } from '../query-states';
import { useInsightQuery } from '../use-insight-query';
import { ReportPager } from './report-pager';
import { ShareControls } from './share-controls';

export function MonthlyReportScreen(): ReactElement {
  const { t } = useTranslation('insights');
  const params = useRouteParams<'MonthlyReport'>();
  const isCompact = useIsCompact();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(params?.month ?? shiftMonth(currentMonth, -1));
  const [selectedKind, setSelectedKind] = useState<ReportCardKind>('spending');
  const [hidesAmounts, setHidesAmounts] = useState(false);
  const {
    data: report,
    error,
    refetch,
  } = useInsightQuery(`monthlyReport.${month}`, (api) =>
    api.GET('/reports/monthly', { params: { query: { month } } }),
  );
  const hideAmountsRow = (
    <ListGroup>
      <SwitchRow
        title={t('report.hideAmounts')}
        leading={<Icon name="visibility-off" />}
        value={hidesAmounts}
        onChange={setHidesAmounts}
      />
    </ListGroup>
  );

  return (
    <Screen>
      <Header
        dismiss="close"
        center={<MonthSwitcher month={month} maximumMonth={currentMonth} onChange={setMonth} />}
      />
      <ScreenBody
        gap={isCompact ? spacing.sm : spacing.lg}
        contentStyle={styles.content}
        footer={
          report && (
            <>
              {!isCompact && hideAmountsRow}
              <ShareControls
                report={report}
                selectedKind={selectedKind}
                hidesAmounts={hidesAmounts}
              />
            </>
          )
        }
      >
        {error && !report ? (
          <QueryError error={error} onRetry={refetch} />
        ) : (
          <>
            {error && <StaleNotice onRetry={refetch} />}
            <ReportPager
              report={report}
              selectedKind={selectedKind}
              hidesAmounts={hidesAmounts}
              onSelect={setSelectedKind}
            />
            {isCompact && report && hideAmountsRow}
            <MissingRateBanner count={report?.cards.spending.unconvertedCount ?? 0} />
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
