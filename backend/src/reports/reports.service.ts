import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { getCalendarRange } from '../common/dates.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { buildMonthlyReport } from './monthly-report.js';
import { getCachedReport } from './report-cache.js';
import { createReportContext } from './report-context.js';
import { monthlyReportSchema, type MonthlyReport } from './reports.dto.js';

@Injectable()
export class ReportsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getMonthlyReport(user: AuthenticatedUser, month: string): Promise<MonthlyReport> {
    const context = createReportContext(this.database, user, this.clock.now());
    const period = getCalendarRange(`${month}-01`, 'month');
    if (period.from > context.today) {
      throw new ApiError('invalid_request', `month ${month} starts after ${context.today}`);
    }
    return getCachedReport(context, {
      kind: 'monthly',
      period,
      schema: monthlyReportSchema,
      buildPayload: buildMonthlyReport,
    });
  }
}
