import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { PullService } from './pull.service.js';
import { PushService } from './push/push.service.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from './sync.dto.js';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pushService: PushService,
    private readonly pullService: PullService,
  ) {}

  @Post()
  @JsonResponse(pushResponseSchema)
  pushChanges(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: pushRequestSchema }) request: PushRequest,
  ): Promise<PushResponse> {
    return this.pushService.pushChanges(user.id, request);
  }

  // Documented but not parsed again: a page holds thousands of rows that were valid when stored.
  @Get()
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullChanges(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pullQuerySchema }) query: PullQuery,
  ): Promise<PullResponse> {
    return this.pullService.pullChanges(user.id, query);
  }
}
