import { eq } from 'drizzle-orm';
import type { Locale } from '../common/enums.js';
import type { Database } from '../database/database.js';
import { settings } from '../database/schema/settings.js';
import { users } from '../database/schema/users.js';
import { createReferralCode } from '../referrals/referral-code.js';

const FIRST_VERSION = 1;

/** Returns the user's id. A new user starts with a settings row in `locale`. */
export async function findOrCreateUser(
  database: Database,
  { email, locale, now }: { email: string; locale: Locale; now: Date },
): Promise<string> {
  return database.transaction(async (transaction) => {
    // The insert yields to a concurrent sign-up and to a referral code that is taken.
    for (;;) {
      const [existing] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(eq(users.email, email));
      if (existing) {
        return existing.id;
      }
      const [created] = await transaction
        .insert(users)
        .values({
          email,
          referralCode: createReferralCode(),
          syncCounter: FIRST_VERSION,
          createdAt: now,
        })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (created) {
        await transaction
          .insert(settings)
          .values({ id: created.id, userId: created.id, version: FIRST_VERSION, locale });
        return created.id;
      }
    }
  });
}
