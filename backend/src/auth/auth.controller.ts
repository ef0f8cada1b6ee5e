import { Body, Controller, HttpCode, HttpStatus, Post, Req } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import type { Request } from 'express';
import { JsonResponse } from '../common/json-response.decorator.js';
import {
  codeRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
  type CodeRequest,
  type VerifyRequest,
  type VerifyResponse,
} from './auth.dto.js';
import { getBearerToken } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { ClientAddress } from './client-address.decorator.js';
import { Public } from './public.decorator.js';
import { RateLimited } from './rate-limited.decorator.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly signInCodes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Public()
  @RateLimited()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  sendCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<void> {
    return this.signInCodes.sendCode(request, clientAddress);
  }

  @Post('verify')
  @Public()
  @RateLimited()
  @JsonResponse(verifyResponseSchema)
  verifyCode(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
    @ClientAddress() clientAddress: string,
  ): Promise<VerifyResponse> {
    return this.authService.signIn(request, clientAddress);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@Req() request: Request): Promise<void> {
    return this.sessions.revokeSession(getBearerToken(request));
  }
}
