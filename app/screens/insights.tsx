import type { ReactElement } from 'react';

import { MonthlyReportScreen } from '@/components/insights/report/monthly-report-screen';
import { WeeklyHistoryScreen } from '@/components/insights/weekly-history-screen';
import { WeeklySummaryScreen } from '@/components/insights/weekly-summary-screen';

import { MODAL_OPTIONS, Stack } from '../stack';

export type InsightsParamList = {
  MonthlyReport: { month?: string } | undefined;
  WeeklySummary: { weekStart: string };
  WeeklyHistory: undefined;
};

export function renderInsightsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="WeeklySummary" component={WeeklySummaryScreen} />
      <Stack.Screen name="WeeklyHistory" component={WeeklyHistoryScreen} />
    </Stack.Group>
  );
}
