import { Injectable, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { AuthenticatedRequest } from './authenticated-user.js';

@Injectable()
class UserThrottlerGuard extends ThrottlerGuard {
  protected override async getTracker(request: AuthenticatedRequest): Promise<string> {
    return request.user?.id ?? super.getTracker(request);
  }
}

/** Applies `RATE_LIMIT_PER_MINUTE` to a route, by user or, before sign-in, by address. */
export function RateLimited(): ClassDecorator & MethodDecorator {
  return UseGuards(UserThrottlerGuard);
}
