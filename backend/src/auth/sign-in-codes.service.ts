import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, lte, or, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/durations.js';
import type { Locale } from '../common/enums.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { signInCodes } from '../database/schema/auth.js';
import { MailService } from '../mail/mail.service.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_COOLDOWN_MS = 30 * SECOND_MS;
/** After this many unused codes the cooldown grows, which bounds the guesses for one address. */
const MAX_SHORT_COOLDOWN_SEND_COUNT = 10;
const LONG_COOLDOWN_MS = HOUR_MS;

/** A fast hash of six digits could be reversed before the code expires. */
async function hashCode(email: string, code: string): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32);
  return hash.toString('hex');
}

@Injectable()
export class SignInCodesService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailService: MailService,
  ) {}

  async sendCode(email: string, locale: Locale): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = await hashCode(email, code);
    await this.storeCode(email, codeHash, locale);
    try {
      await this.mailService.sendSignInCode({
        email,
        locale,
        code,
        minuteCount: CODE_LIFETIME_MINUTES,
      });
    } catch (error) {
      // A code that was never sent must not start a cooldown.
      await this.deleteCode(email, codeHash);
      throw error;
    }
  }

  /** Returns the locale that the code was requested in. */
  async consumeCode(email: string, code: string): Promise<Locale> {
    // Counting before comparing limits concurrent guesses too.
    const [stored] = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(eq(signInCodes.email, email))
      .returning();
    if (!stored) {
      throw new ApiError('invalid_code', 'No code is pending for this email');
    }
    if (this.clock.now() >= addMilliseconds(stored.sentAt, CODE_LIFETIME_MINUTES * MINUTE_MS)) {
      throw new ApiError('code_expired', `The code is older than ${CODE_LIFETIME_MINUTES} minutes`);
    }
    if (stored.attemptCount > MAX_ATTEMPT_COUNT) {
      throw new ApiError('too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
    }
    if (!(await this.deleteCode(email, await hashCode(email, code)))) {
      throw new ApiError('invalid_code', 'The code does not match');
    }
    return stored.locale;
  }

  async deleteExpiredCodes(): Promise<void> {
    await this.database
      .delete(signInCodes)
      .where(lte(signInCodes.sentAt, addMilliseconds(this.clock.now(), -DAY_MS)));
  }

  private async storeCode(email: string, codeHash: string, locale: Locale): Promise<void> {
    const sentAt = this.clock.now();
    const stored = await this.database
      .insert(signInCodes)
      .values({ email, codeHash, locale, sentAt })
      .onConflictDoUpdate({
        target: signInCodes.email,
        set: {
          codeHash,
          locale,
          sentAt,
          attemptCount: 0,
          sendCount: sql`${signInCodes.sendCount} + 1`,
        },
        setWhere: or(
          lte(signInCodes.sentAt, addMilliseconds(sentAt, -LONG_COOLDOWN_MS)),
          and(
            lte(signInCodes.sentAt, addMilliseconds(sentAt, -RESEND_COOLDOWN_MS)),
            lt(signInCodes.sendCount, MAX_SHORT_COOLDOWN_SEND_COUNT),
          ),
        ),
      })
      .returning({ email: signInCodes.email });
    if (stored.length === 0) {
      throw new ApiError('resend_cooldown', 'The cooldown of the previous code has not ended');
    }
  }

  /** Returns whether a code matched. Of concurrent calls, only one succeeds. */
  private async deleteCode(email: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    return rowCount === 1;
  }
}
