import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { Clock } from '../common/clock.js';
import { InjectDatabase, type Database } from '../database/database.js';
import type { VerifyRequest, VerifyResponse } from './auth.dto.js';
import { findOrCreateUser } from './find-or-create-user.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Injectable()
export class AuthService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly signInCodes: SignInCodesService,
    private readonly sessions: SessionsService,
    private readonly accountService: AccountService,
  ) {}

  async signIn({ email, code }: VerifyRequest, clientAddress: string): Promise<VerifyResponse> {
    const locale = await this.signInCodes.consumeCode({ email, code }, clientAddress);
    const userId = await findOrCreateUser(this.database, { email, locale, now: this.clock.now() });
    return {
      token: await this.sessions.createSession(userId),
      user: await this.accountService.getAccount(userId),
    };
  }
}
