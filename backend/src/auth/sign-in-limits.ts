import { ApiError } from '../common/api-error.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../common/durations.js';
import type { signInAttempts } from '../database/schema/auth.js';

// All but the last limit count by client address, so one stranger cannot lock out an email's owner.
const MAX_GUESSES_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 10;
const MAX_GUESSES_PER_DAY = 25;
const MAX_GUESSES_PER_DAY_FROM_ALL_CLIENTS = 250;

type Attempt = typeof signInAttempts.$inferSelect;

/** The attempts for one email since its last sign-in, as seen by one client at `now`. */
export interface SignInHistory {
  attempts: Attempt[];
  clientAddress: string;
  now: Date;
}

function selectSince(attempts: Attempt[], kind: Attempt['kind'], since: Date): Attempt[] {
  return attempts.filter((attempt) => attempt.kind === kind && attempt.attemptedAt >= since);
}

function countOwnAttempts(history: SignInHistory, kind: Attempt['kind'], since: Date): number {
  return selectSince(history.attempts, kind, since).filter(
    ({ clientAddress }) => clientAddress === history.clientAddress,
  ).length;
}

function checkDailyGuesses(history: SignInHistory): void {
  const dayAgo = addMilliseconds(history.now, -DAY_MS);
  if (
    countOwnAttempts(history, 'guess', dayAgo) >= MAX_GUESSES_PER_DAY ||
    selectSince(history.attempts, 'guess', dayAgo).length >= MAX_GUESSES_PER_DAY_FROM_ALL_CLIENTS
  ) {
    throw new ApiError('sign_in_locked', 'The daily limit of wrong codes is reached');
  }
}

export function checkCodeRequestLimits(history: SignInHistory): void {
  checkDailyGuesses(history);
  const hourAgo = addMilliseconds(history.now, -HOUR_MS);
  if (countOwnAttempts(history, 'request', hourAgo) >= MAX_CODES_PER_HOUR) {
    throw new ApiError(
      'sign_in_locked',
      `A client may request ${MAX_CODES_PER_HOUR} codes an hour`,
    );
  }
}

export function checkGuessLimits(history: SignInHistory, codeSentAt: Date): void {
  checkDailyGuesses(history);
  if (countOwnAttempts(history, 'guess', codeSentAt) >= MAX_GUESSES_PER_CODE) {
    throw new ApiError('too_many_attempts', `A code allows ${MAX_GUESSES_PER_CODE} attempts`);
  }
}
