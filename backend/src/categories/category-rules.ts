import { and, desc, eq, gte } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { categoryRules } from '../database/schema/money.js';

/** A category rule applies once the user has made the same correction this many times. */
const MIN_RULE_HIT_COUNT = 2;

/** Returns the rules that have enough corrections, the most recently changed first. */
export function listApplicableRules(
  database: Database,
  userId: string,
): Promise<{ pattern: string; categoryId: string }[]> {
  return database
    .select({ pattern: categoryRules.pattern, categoryId: categoryRules.categoryId })
    .from(categoryRules)
    .where(and(eq(categoryRules.userId, userId), gte(categoryRules.hitCount, MIN_RULE_HIT_COUNT)))
    .orderBy(desc(categoryRules.version));
}
