import { Body, Controller, Post } from '@nestjs/common';
import { accountSchema, type UserAccount } from '../account/account.dto.js';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { RateLimited } from '../auth/rate-limited.decorator.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { redeemRequestSchema, type RedeemRequest } from './referrals.dto.js';
import { ReferralsService } from './referrals.service.js';

@Controller('referrals')
export class ReferralsController {
  constructor(private readonly referralsService: ReferralsService) {}

  @Post('redeem')
  @RateLimited()
  @JsonResponse(accountSchema)
  redeemCode(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: redeemRequestSchema }) { code }: RedeemRequest,
  ): Promise<UserAccount> {
    return this.referralsService.redeemCode(user.id, code);
  }
}
