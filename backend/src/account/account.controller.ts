import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { accountSchema, type UserAccount } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('account')
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @JsonResponse(accountSchema)
  getAccount(@CurrentUser() user: AuthenticatedUser): Promise<UserAccount> {
    return this.accountService.getAccount(user.id);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.accountService.deleteAccount(user.id);
  }
}
