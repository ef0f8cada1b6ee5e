import { Controller, Get, Query } from '@nestjs/common';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import {
  monthlyReportQuerySchema,
  monthlyReportSchema,
  type MonthlyReport,
  type MonthlyReportQuery,
} from './reports.dto.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Get('monthly')
  @JsonResponse(monthlyReportSchema)
  getMonthlyReport(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: monthlyReportQuerySchema }) { month }: MonthlyReportQuery,
  ): Promise<MonthlyReport> {
    return this.reportsService.getMonthlyReport(user, month);
  }
}
