import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { Injectable } from '@nestjs/common';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../common/durations.js';
import type { Locale } from '../common/enums.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { signInAttempts, signInCodes } from '../database/schema/auth.js';
import { MailService } from '../mail/mail.service.js';
import type { CodeRequest, VerifyRequest } from './auth.dto.js';
import { checkCodeRequestLimits, checkGuessLimits } from './sign-in-limits.js';

const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const RESEND_COOLDOWN_MS = 30 * SECOND_MS;

/** A fast hash of six digits could be reversed before the code expires. */
async function hashCode(email: string, code: string): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32);
  return hash.toString('hex');
}

function isCode(email: string, codeHash: string): SQL | undefined {
  return and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash));
}

function listAttempts(
  database: Database,
  email: string,
): Promise<(typeof signInAttempts.$inferSelect)[]> {
  return database.select().from(signInAttempts).where(eq(signInAttempts.email, email));
}

@Injectable()
export class SignInCodesService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailService: MailService,
  ) {}

  async sendCode({ email, locale }: CodeRequest, clientAddress: string): Promise<void> {
    const now = this.clock.now();
    const attempts = await listAttempts(this.database, email);
    checkCodeRequestLimits({ attempts, clientAddress, now });

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = await hashCode(email, code);
    await this.storeCode({ email, codeHash, locale, sentAt: now }, clientAddress);
    try {
      await this.mailService.sendSignInCode({
        email,
        locale,
        code,
        minuteCount: CODE_LIFETIME_MINUTES,
      });
    } catch (error) {
      // A code that was never sent must not start a cooldown. Deleting it would reset the limits.
      await this.database
        .update(signInCodes)
        .set({ sentAt: addMilliseconds(now, -CODE_LIFETIME_MS) })
        .where(isCode(email, codeHash));
      throw error;
    }
  }

  /** Returns the locale that the code was requested in. Of concurrent calls, only one succeeds. */
  async consumeCode({ email, code }: VerifyRequest, clientAddress: string): Promise<Locale> {
    await this.recordGuess(email, clientAddress);
    const [consumed] = await this.database
      .delete(signInCodes)
      .where(isCode(email, await hashCode(email, code)))
      .returning({ locale: signInCodes.locale });
    if (!consumed) {
      throw new ApiError('invalid_code', 'The code does not match');
    }
    return consumed.locale;
  }

  async deleteExpiredCodes(): Promise<void> {
    const dayAgo = addMilliseconds(this.clock.now(), -DAY_MS);
    await this.database.delete(signInCodes).where(lte(signInCodes.sentAt, dayAgo));
    await this.database.delete(signInAttempts).where(lte(signInAttempts.attemptedAt, dayAgo));
  }

  private async storeCode(
    code: typeof signInCodes.$inferInsert,
    clientAddress: string,
  ): Promise<void> {
    const { email, sentAt } = code;
    await this.database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({
          target: signInCodes.email,
          set: code,
          setWhere: lte(signInCodes.sentAt, addMilliseconds(sentAt, -RESEND_COOLDOWN_MS)),
        });
      if (rowCount === 0) {
        throw new ApiError('resend_cooldown', 'The cooldown of the previous code has not ended');
      }
      await transaction
        .insert(signInAttempts)
        .values({ email, clientAddress, kind: 'request', attemptedAt: sentAt });
    });
  }

  /** Counting under the code's lock, and before comparing, limits concurrent guesses too. */
  private async recordGuess(email: string, clientAddress: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const [stored] = await transaction
        .select()
        .from(signInCodes)
        .where(eq(signInCodes.email, email))
        .for('update');
      if (!stored) {
        throw new ApiError('invalid_code', 'No code is pending for this email');
      }
      const now = this.clock.now();
      if (now >= addMilliseconds(stored.sentAt, CODE_LIFETIME_MS)) {
        throw new ApiError(
          'code_expired',
          `The code is older than ${CODE_LIFETIME_MINUTES} minutes`,
        );
      }
      const attempts = await listAttempts(transaction, email);
      checkGuessLimits({ attempts, clientAddress, now }, stored.sentAt);
      await transaction
        .insert(signInAttempts)
        .values({ email, clientAddress, kind: 'guess', attemptedAt: now });
    });
  }
}
