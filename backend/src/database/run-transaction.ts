import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK_DETECTED;
}

async function runOnClient<Result>(
  pool: pg.Pool,
  transact: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let hasQueryFailed = false;
  try {
    return await transact(client);
  } catch (error) {
    hasQueryFailed = error instanceof DrizzleQueryError;
    throw error;
  } finally {
    // After a timeout the connection may still be inside the transaction, so it is closed.
    client.release(hasQueryFailed);
  }
}

/**
 * Runs `transact` on a client of `pool`, and again if PostgreSQL aborts it to end a deadlock.
 * Referrals make deadlocks possible: a write locks its own user first and the inviter later.
 */
export async function runTransaction<Result>(
  pool: pg.Pool,
  transact: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runOnClient(pool, transact);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
