import { Body, Controller, Post } from '@nestjs/common';
import { accountSchema, type UserAccount } from '../account/account.dto.js';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { RateLimited } from '../auth/rate-limited.decorator.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { receiptRequestSchema, type ReceiptRequest } from './subscriptions.dto.js';
import { SubscriptionsService } from './subscriptions.service.js';

@Controller('subscriptions')
export class SubscriptionsController {
  constructor(private readonly subscriptionsService: SubscriptionsService) {}

  @Post('verify')
  @RateLimited()
  @JsonResponse(accountSchema)
  verifyReceipt(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: receiptRequestSchema }) { receipt }: ReceiptRequest,
  ): Promise<UserAccount> {
    return this.subscriptionsService.verifyReceipt(user.id, receipt);
  }
}
