import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Locale, Tier } from '../common/enums.js';

/** The user and their settings, as read at the start of the request. */
export interface AuthenticatedUser {
  id: string;
  tier: Tier;
  locale: Locale;
  mainCurrency: string;
  timeZone: string;
  defaultAccountId: string | null;
  shareHealthWithAI: boolean;
  shareLocationWithAI: boolean;
}

export interface AuthenticatedRequest extends Request {
  /** Unset on a `@Public()` route. */
  user?: AuthenticatedUser;
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
