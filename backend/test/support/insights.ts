import type { Insights, WeeklySummary } from '../../src/insights/insights.dto.js';
import type { MonthlyReport } from '../../src/reports/reports.dto.js';
import type { TestUser } from './test-user.js';

export async function getInsights(user: TestUser): Promise<Insights> {
  return (await user.api.get('/insights').expect(200)).body as Insights;
}

export async function getWeeklySummary(user: TestUser, date: string): Promise<WeeklySummary> {
  return (await user.api.get(`/insights/weeks/${date}`).expect(200)).body as WeeklySummary;
}

export async function getMonthlyReport(user: TestUser, month: string): Promise<MonthlyReport> {
  return (await user.api.get('/reports/monthly').query({ month }).expect(200))
    .body as MonthlyReport;
}
