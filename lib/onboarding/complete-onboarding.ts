import { saveBudget } from '@/lib/budget/budgets';
import { getMonth } from '@/lib/dates/calendar';
import { RecordWriter } from '@/lib/sync/record-writer';

export interface OnboardingAnswers {
  mainCurrency?: string;
  /** In `mainCurrency`. */
  budgetMinor?: number;
}

interface Onboarding extends OnboardingAnswers {
  userId: string;
  mainCurrency: string;
  defaultAccountName: string;
  today: string;
}

/** Creates the default account and the budget, if any, and marks the user as onboarded. */
export async function completeOnboarding(
  writer: RecordWriter,
  { userId, mainCurrency, budgetMinor, defaultAccountName, today }: Onboarding,
): Promise<void> {
  const now = new Date().toISOString();
  const defaultAccountId = await writer.insert('accounts', {
    name: defaultAccountName,
    kind: 'bank',
    currency: mainCurrency,
    openingBalanceMinor: 0,
  });
  if (budgetMinor !== undefined) {
    await saveBudget(writer, getMonth(today), {
      categoryId: null,
      amountMinor: budgetMinor,
      currency: mainCurrency,
    });
  }
  await writer.update('settings', userId, { mainCurrency, defaultAccountId, onboardedAt: now });
}
