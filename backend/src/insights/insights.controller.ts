import { Controller, Get, Param, Query } from '@nestjs/common';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { dateSchema } from '../common/field-schemas.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import {
  insightsSchema,
  weeklySummarySchema,
  weekPageQuerySchema,
  weekPageSchema,
  type Insights,
  type WeeklySummary,
  type WeekPage,
  type WeekPageQuery,
} from './insights.dto.js';
import { InsightsService } from './insights.service.js';

@Controller('insights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Get()
  @JsonResponse(insightsSchema)
  getInsights(@CurrentUser() user: AuthenticatedUser): Promise<Insights> {
    return this.insightsService.getInsights(user);
  }

  @Get('weeks')
  @JsonResponse(weekPageSchema)
  listWeeks(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: weekPageQuerySchema }) { before }: WeekPageQuery,
  ): Promise<WeekPage> {
    return this.insightsService.listWeeks(user, before);
  }

  @Get('weeks/:date')
  @JsonResponse(weeklySummarySchema)
  getWeeklySummary(
    @CurrentUser() user: AuthenticatedUser,
    @Param('date', { schema: dateSchema }) date: string,
  ): Promise<WeeklySummary> {
    return this.insightsService.getWeeklySummary(user, date);
  }
}
