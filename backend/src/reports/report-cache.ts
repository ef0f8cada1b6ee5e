import { and, count, eq, inArray, or, sum } from 'drizzle-orm';
import type { z } from 'zod';
import { createAccountDeletedError } from '../common/api-error.js';
import type { DateRange } from '../common/dates.js';
import { accounts, budgets, fxRates } from '../database/schema/money.js';
import { reports } from '../database/schema/reports.js';
import { users } from '../database/schema/users.js';
import type { ReportContext } from './report-context.js';

interface ReportDefinition<Payload> {
  kind: (typeof reports.$inferSelect)['kind'];
  period: DateRange;
  schema: z.ZodType<Payload>;
  buildPayload: (context: ReportContext, period: DateRange) => Promise<Payload>;
}

/** Returns the stored report while its inputs are unchanged, and otherwise rebuilds and stores it. */
export async function getCachedReport<Payload>(
  context: ReportContext,
  { kind, period, schema, buildPayload }: ReportDefinition<Payload>,
): Promise<Payload> {
  const { database, userId } = context;
  // Both are read before the build, so a concurrent write invalidates the row that is stored below.
  const inputKey = await getInputKey(context, period);
  const [state] = await database
    .select({ syncCounter: users.syncCounter, report: reports })
    .from(users)
    .leftJoin(
      reports,
      and(
        eq(reports.userId, users.id),
        eq(reports.kind, kind),
        eq(reports.periodStart, period.from),
      ),
    )
    .where(eq(users.id, userId));
  if (!state) {
    throw createAccountDeletedError();
  }

  const { syncCounter, report } = state;
  if (report?.syncCounter === syncCounter && report.inputKey === inputKey) {
    // An earlier release may have stored a payload of another shape.
    const storedPayload = schema.safeParse(report.payload);
    if (storedPayload.success) {
      return storedPayload.data;
    }
  }

  const payload = await buildPayload(context, period);
  await database
    .insert(reports)
    .values({ userId, kind, periodStart: period.from, syncCounter, inputKey, payload })
    .onConflictDoUpdate({
      target: [reports.userId, reports.kind, reports.periodStart],
      set: { syncCounter, inputKey, payload },
    });
  return payload;
}

async function getInputKey(context: ReportContext, period: DateRange): Promise<string> {
  return JSON.stringify([
    context.tier,
    context.locale,
    context.mainCurrency,
    context.shareHealthWithAI,
    context.shareLocationWithAI,
    context.today <= period.to ? context.today : 'finished',
    await getRateChecksum(context),
  ]);
}

/** Changes when the feed adds or corrects a rate of one of the user's currencies. */
async function getRateChecksum({ database, userId, mainCurrency }: ReportContext): Promise<string> {
  const accountCurrencies = database
    .select({ currency: accounts.currency })
    .from(accounts)
    .where(eq(accounts.userId, userId));
  const budgetCurrencies = database
    .select({ currency: budgets.currency })
    .from(budgets)
    .where(eq(budgets.userId, userId));
  const [rates] = await database
    .select({ rowCount: count(), total: sum(fxRates.perEur) })
    .from(fxRates)
    .where(
      or(
        eq(fxRates.currency, mainCurrency),
        inArray(fxRates.currency, accountCurrencies),
        inArray(fxRates.currency, budgetCurrencies),
      ),
    );
  return `${rates?.rowCount}:${rates?.total}`;
}
