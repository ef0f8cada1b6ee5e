import { randomUUID } from 'node:crypto';
import {
  BUILT_IN_CATEGORY_IDS,
  type BuiltInCategoryKey,
} from '../../src/categories/built-in-categories.js';
import { getLocalInstant } from '../../src/common/dates.js';
import { LOCALES, type Locale } from '../../src/common/enums.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import {
  ACCOUNTS,
  ECONOMIES,
  UNRATED_CURRENCY,
  type AccountKey,
  type DemoEconomy,
  type DemoText,
  type PersonKey,
  type PlaceKey,
} from './demo-profile.js';
import { SeededRandom } from './seeded-random.js';

const RANDOM_SEED = 20_260_101;

export interface DemoOptions {
  locale: Locale;
  timeZone: string;
  today: string;
  now: Date;
}

export interface DemoDay {
  date: string;
  /** 0 is today. */
  daysAgo: number;
  weekday: number;
}

export type DemoCategoryKey = BuiltInCategoryKey | 'custom';
type TransactionExtras = Partial<NewRow<'transactions'>>;

type EntryDraft = Omit<NewRow<'entries'>, 'date' | 'occurredAt'> & {
  time: string;
  people?: readonly PersonKey[];
  place?: PlaceKey;
};

interface PaymentDraft extends TransactionExtras {
  amountMinor: number;
  account: AccountKey;
  category: DemoCategoryKey;
}

interface TransferDraft extends TransactionExtras {
  amountMinor: number;
  from: AccountKey;
  to: AccountKey;
}

/** Collects the entries and transactions of one demo user and tracks the balances. */
export class DemoDataset {
  readonly random = new SeededRandom(RANDOM_SEED);
  readonly economy: DemoEconomy;
  readonly entries: NewRow<'entries'>[] = [];
  readonly transactions: NewRow<'transactions'>[] = [];
  private readonly idsByKey = new Map<string, string>();
  private readonly balancesByAccount = new Map<AccountKey, number>();

  constructor(readonly options: DemoOptions) {
    this.economy = ECONOMIES[options.locale];
  }

  /** Returns the same random id for every call with the same `key`. */
  getId(key: string): string {
    const id = this.idsByKey.get(key) ?? randomUUID();
    this.idsByKey.set(key, id);
    return id;
  }

  getCategoryId(key: DemoCategoryKey): string {
    return key === 'custom' ? this.getId(key) : BUILT_IN_CATEGORY_IDS[key];
  }

  translateText(text: DemoText): string {
    return text[LOCALES.indexOf(this.options.locale)] ?? text[0];
  }

  getInstant(date: string, time: string): Date {
    return getLocalInstant(date, time, this.options.timeZone);
  }

  /** Converts a price in US dollars to a plausible one in minor units of the main currency. */
  convertPrice(dollars: number): number {
    const { priceFactor, priceStepMinor } = this.economy;
    return Math.round((dollars * priceFactor * 100) / priceStepMinor) * priceStepMinor;
  }

  drawPrice([minimum, maximum]: readonly [number, number]): number {
    return this.convertPrice(this.random.drawNumber(minimum, maximum));
  }

  getCurrency(account: AccountKey): string {
    if (account === 'unrated') {
      return UNRATED_CURRENCY;
    }
    return account === 'foreign' ? this.economy.foreignCurrency : this.economy.mainCurrency;
  }

  getBalance(account: AccountKey): number {
    return this.balancesByAccount.get(account) ?? this.convertPrice(ACCOUNTS[account].opening);
  }

  addEntry(date: string, { time, people = [], place, ...fields }: EntryDraft): string {
    const id = randomUUID();
    this.entries.push({
      ...fields,
      id,
      date,
      occurredAt: this.getInstant(date, time),
      personIds: people.map((person) => this.getId(`person:${person}`)),
      placeId: place ? this.getId(`place:${place}`) : null,
    });
    return id;
  }

  /** Adds an expense, or an income if `type` says so. */
  addPayment(date: string, { account, category, ...fields }: PaymentDraft): string {
    const categoryId = this.getCategoryId(category);
    return this.addTransaction(date, account, { type: 'expense', categoryId, ...fields });
  }

  addTransfer(date: string, { from, to, ...fields }: TransferDraft): string {
    const toAmountMinor = Math.round(fields.amountMinor * Number(fields.rate ?? 1));
    this.balancesByAccount.set(to, this.getBalance(to) + toAmountMinor);
    const toAccountId = this.getId(`account:${to}`);
    return this.addTransaction(date, from, {
      ...fields,
      type: 'transfer',
      toAccountId,
      toAmountMinor,
    });
  }

  private addTransaction(
    date: string,
    account: AccountKey,
    fields: TransactionExtras & Pick<NewRow<'transactions'>, 'type' | 'amountMinor'>,
  ): string {
    const id = randomUUID();
    const sign = fields.type === 'income' ? 1 : -1;
    this.balancesByAccount.set(account, this.getBalance(account) + sign * fields.amountMinor);
    this.transactions.push({
      id,
      date,
      currency: this.getCurrency(account),
      accountId: this.getId(`account:${account}`),
      accountAmountMinor: fields.amountMinor,
      source: 'chat',
      createdAt: date === this.options.today ? this.options.now : this.getInstant(date, '12:00'),
      ...fields,
    });
    return id;
  }
}
