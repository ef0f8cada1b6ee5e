import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { getTier } from '../account/tier.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS } from '../common/durations.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { deletedAccountTokens, sessions } from '../database/schema/auth.js';
import { settings } from '../database/schema/settings.js';
import { users } from '../database/schema/users.js';
import type { AuthenticatedUser } from './authenticated-user.js';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
const DELETED_ACCOUNT_TOKEN_RETENTION_MS = 90 * DAY_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

@Injectable()
export class SessionsService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await this.database
      .insert(sessions)
      .values({ tokenHash: hashToken(token), userId, lastUsedAt: this.clock.now() });
    return token;
  }

  async authenticateToken(token: string): Promise<AuthenticatedUser> {
    const tokenHash = hashToken(token);
    const now = this.clock.now();
    const [session] = await this.database
      .select({
        lastUsedAt: sessions.lastUsedAt,
        proUntil: users.proUntil,
        id: users.id,
        locale: settings.locale,
        mainCurrency: settings.mainCurrency,
        timeZone: settings.timeZone,
        defaultAccountId: settings.defaultAccountId,
        shareHealthWithAI: settings.shareHealthWithAI,
        shareLocationWithAI: settings.shareLocationWithAI,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .innerJoin(settings, eq(settings.id, sessions.userId))
      .where(
        and(
          eq(sessions.tokenHash, tokenHash),
          gt(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)),
        ),
      );
    if (!session) {
      throw await this.createRefusal(tokenHash);
    }

    const { lastUsedAt, proUntil, ...user } = session;
    // Renewing at most once a day keeps ordinary requests read-only.
    if (lastUsedAt < addMilliseconds(now, -DAY_MS)) {
      await this.database
        .update(sessions)
        .set({ lastUsedAt: now })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { ...user, tier: getTier(proUntil, now) };
  }

  async revokeSession(token: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  }

  async deleteExpiredTokens(): Promise<void> {
    const now = this.clock.now();
    await this.database
      .delete(sessions)
      .where(lte(sessions.lastUsedAt, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)));
    await this.database
      .delete(deletedAccountTokens)
      .where(
        lte(
          deletedAccountTokens.deletedAt,
          addMilliseconds(now, -DELETED_ACCOUNT_TOKEN_RETENTION_MS),
        ),
      );
  }

  private async createRefusal(tokenHash: string): Promise<ApiError> {
    const deletedCount = await this.database.$count(
      deletedAccountTokens,
      eq(deletedAccountTokens.tokenHash, tokenHash),
    );
    return deletedCount > 0
      ? new ApiError('account_deleted', 'The account of this token was deleted')
      : new ApiError('unauthorized', 'The token is unknown, revoked or expired');
  }
}
