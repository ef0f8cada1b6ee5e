import { getLocalDate, getLocalInstant } from '../../common/dates.js';
import type { SyncTableName } from '../sync-tables.js';
import { completeRecurringPayment, completeTransaction } from './payment-rules.js';
import { hasChanged, rejectUnless, type RowDraft } from './row-draft.js';

const MOOD_SCORES = { min: 1, max: 5 };

function checkAccount(draft: RowDraft<'accounts'>): void {
  const { current, workingSet } = draft;
  if (current && hasChanged(draft, 'currency')) {
    rejectUnless(!workingSet.isAccountInUse(current.id), 'account_in_use');
  }
}

/** Categories have two levels and one type a tree. */
function checkCategory({ row, current, workingSet }: RowDraft<'categories'>): void {
  rejectUnless(!current || current.type === row.type, 'category_type_mismatch');
  if (row.parentId === null) {
    return;
  }
  const parent = workingSet.getCategory(row.parentId);
  row.type ??= parent.type;
  rejectUnless(parent.type === row.type, 'category_type_mismatch');
  const hasChildren = workingSet
    .listLiveRows('categories')
    .some(({ parentId }) => parentId === row.id);
  rejectUnless(
    parent.parentId === null && parent.id !== row.id && !hasChildren,
    'invalid_reference',
  );
}

function completeBudget({ row, workingSet }: RowDraft<'budgets'>): void {
  row.currency ??= workingSet.getSettings().mainCurrency;
  if (row.categoryId !== null) {
    rejectUnless(
      workingSet.getCategory(row.categoryId).type === 'expense',
      'category_type_mismatch',
    );
  }
}

function completeEntry(draft: RowDraft<'entries'>): void {
  const { row, fields, workingSet } = draft;
  const { timeZone } = workingSet.getSettings();
  if (fields.occurredAt && !fields.date && hasChanged(draft, 'occurredAt')) {
    row.date = getLocalDate(fields.occurredAt, timeZone);
  } else if (fields.date && !fields.occurredAt && hasChanged(draft, 'date')) {
    row.occurredAt = getLocalInstant(fields.date, '12:00', timeZone);
  }
  if (row.kind === 'mood' && row.quantity !== null) {
    rejectUnless(
      row.quantity >= MOOD_SCORES.min && row.quantity <= MOOD_SCORES.max,
      'invalid_field',
    );
  }
}

function completeGoal({ row, workingSet }: RowDraft<'goals'>): void {
  if (row.metric === 'amount') {
    rejectUnless(Number.isInteger(row.target ?? 0), 'invalid_field');
    row.currency ??= workingSet.getSettings().mainCurrency;
  }
}

/** The rules that span fields or rows, by table. */
export const ROW_RULES: { [Name in SyncTableName]?: (draft: RowDraft<Name>) => void } = {
  accounts: checkAccount,
  budgets: completeBudget,
  categories: checkCategory,
  entries: completeEntry,
  goals: completeGoal,
  recurringPayments: completeRecurringPayment,
  transactions: completeTransaction,
};
