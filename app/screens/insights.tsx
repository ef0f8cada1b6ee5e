import type { ReactElement } from 'react';

import { Stack } from '../stack';

export type InsightsParamList = {
  MonthlyReport: { month?: string } | undefined;
  WeeklySummary: { weekStart: string };
};

export function renderInsightsScreens(): ReactElement {
  return <Stack.Group>{null}</Stack.Group>;
}
