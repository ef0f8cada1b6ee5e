import { Injectable } from '@nestjs/common';
import { and, eq, inArray, or } from 'drizzle-orm';
import { listApplicableRules } from '../categories/category-rules.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { accounts, transactions } from '../database/schema/money.js';
import { loadCategories } from '../ledger/category-tree.js';
import type { AccountMovement } from './find-duplicates.js';
import type { LearnedRule } from './suggest-category.js';

type Account = typeof accounts.$inferSelect;

@Injectable()
export class ImportsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findAccount(userId: string, accountId: string): Promise<Account | undefined> {
    const [account] = await this.database
      .select()
      .from(accounts)
      .where(and(eq(accounts.userId, userId), eq(accounts.id, accountId)));
    return account;
  }

  async listLearnedRules(userId: string): Promise<LearnedRule[]> {
    const categoriesById = await loadCategories(this.database, userId);
    const rules = await listApplicableRules(this.database, userId);
    return rules.flatMap((rule) => {
      const category = categoriesById.get(rule.categoryId);
      return category ? { ...rule, categoryType: category.type } : [];
    });
  }

  /** Includes transfers in both directions, which a bank lists like any other row. */
  async listMovements({ id, userId }: Account, dates: string[]): Promise<AccountMovement[]> {
    const rows = await this.database
      .select()
      .from(transactions)
      .where(
        and(
          eq(transactions.userId, userId),
          inArray(transactions.date, dates),
          or(eq(transactions.accountId, id), eq(transactions.toAccountId, id)),
        ),
      );
    return rows.map(({ date, type, toAccountId, toAmountMinor, accountAmountMinor }) =>
      toAccountId === id && toAmountMinor !== null
        ? { date, type: 'income', amountMinor: toAmountMinor }
        : { date, type: type === 'income' ? type : 'expense', amountMinor: accountAmountMinor },
    );
  }
}
