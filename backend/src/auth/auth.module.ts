import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [AccountModule, MailModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    SessionsService,
    SignInCodesService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [SessionsService, SignInCodesService],
})
export class AuthModule {}
