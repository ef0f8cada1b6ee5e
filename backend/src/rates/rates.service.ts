import { inspect } from 'node:util';
import { Injectable, Logger } from '@nestjs/common';
import { gte, sql } from 'drizzle-orm';
import { InjectDatabase, type Database } from '../database/database.js';
import { fxRates } from '../database/schema/money.js';
import { RateSource } from './rate-source.js';
import type { FxRate, RateList } from './rates.dto.js';

@Injectable()
export class RatesService {
  private readonly logger = new Logger(RatesService.name);

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly rateSource: RateSource,
  ) {}

  /** `since` is inclusive, so a client that repeats its latest date receives corrections to it. */
  async listRates(since: string | undefined): Promise<RateList> {
    const rates = await this.database
      .select()
      .from(fxRates)
      .where(since === undefined ? undefined : gte(fxRates.date, since))
      .orderBy(fxRates.date, fxRates.currency);
    return { rates };
  }

  async refreshRates(): Promise<void> {
    const rates = await this.rateSource.fetchRates().catch((error: unknown) => {
      // A feed holds no user data, so the error is logged whole.
      this.logger.error(`Fetching rates failed, and the stored rates stay: ${inspect(error)}`);
      return [];
    });
    await this.storeRates(rates);
  }

  async storeRates(rates: FxRate[]): Promise<void> {
    await this.database.execute(sql`
      insert into ${fxRates} (currency, date, per_eur)
      select distinct on (currency, date) *
      from json_to_recordset(${JSON.stringify(rates)}) as source(currency text, date date, "perEur" numeric)
      order by currency, date
      on conflict (currency, date) do update set per_eur = excluded.per_eur
        where ${fxRates.perEur} <> excluded.per_eur`);
  }
}
