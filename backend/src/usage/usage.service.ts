import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, gte, lt, or, sql } from 'drizzle-orm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { Clock } from '../common/clock.js';
import { addDays, getLocalDate, getLocalInstant } from '../common/dates.js';
import type { Tier } from '../common/enums.js';
import { InjectDatabase, type Database } from '../database/database.js';
import { usage } from '../database/schema/users.js';
import type { Usage } from './usage.dto.js';

type QuotaName = 'question' | 'import';
type UsageRow = typeof usage.$inferSelect;

const DAILY_LIMITS: Record<Tier, Record<QuotaName, number>> = {
  free: { question: 10, import: 0 },
  pro: { question: 100, import: 20 },
};

type QuotaUser = Pick<AuthenticatedUser, 'id' | 'tier' | 'timeZone'>;

@Injectable()
export class UsageService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getUsage(user: QuotaUser, database = this.database): Promise<Usage> {
    const { questionCount, importCount, resetsAt } = await this.getCurrentRow(user, database);
    return {
      questionCount,
      questionLimit: DAILY_LIMITS[user.tier].question,
      importCount,
      importLimit: DAILY_LIMITS[user.tier].import,
      resetsAt: resetsAt.toISOString(),
    };
  }

  /** Counts one use. Returns false, and leaves the counter unchanged, when it is at its limit. */
  async consumeQuota(
    user: QuotaUser,
    quotaName: QuotaName,
    database = this.database,
  ): Promise<boolean> {
    const counter = `${quotaName}Count` as const;
    const limit = DAILY_LIMITS[user.tier][quotaName];
    const row = await this.getCurrentRow(user, database);
    if (row[counter] >= limit) {
      return false;
    }
    // The limit is checked again in the statement, since another request may have counted since.
    const { rowCount } = await database
      .insert(usage)
      .values({ ...row, [counter]: 1 })
      .onConflictDoUpdate({
        target: [usage.userId, usage.date],
        set: { [counter]: sql`${usage[counter]} + 1`, resetsAt: row.resetsAt },
        setWhere: lt(usage[counter], limit),
      });
    return rowCount === 1;
  }

  /** A row applies until midnight has passed both in its original time zone and in the current one. */
  private async getCurrentRow(user: QuotaUser, database: Database): Promise<UsageRow> {
    const now = this.clock.now();
    const today = getLocalDate(now, user.timeZone);
    const [row] = await database
      .select()
      .from(usage)
      .where(and(eq(usage.userId, user.id), or(gt(usage.resetsAt, now), gte(usage.date, today))))
      .orderBy(desc(usage.date))
      .limit(1);
    const date = row?.date ?? today;
    const midnight = getLocalInstant(addDays(date, 1), '00:00', user.timeZone);
    if (!row) {
      return { userId: user.id, date, resetsAt: midnight, questionCount: 0, importCount: 0 };
    }
    return row.resetsAt > midnight ? row : { ...row, resetsAt: midnight };
  }
}
