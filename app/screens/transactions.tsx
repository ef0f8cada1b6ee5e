import type { ReactElement } from 'react';

import { AccountFormScreen } from '@/components/accounts/account-form-screen';
import { AccountScreen } from '@/components/accounts/account-screen';
import { AccountsScreen } from '@/components/accounts/accounts-screen';
import { CategoriesScreen } from '@/components/categories/categories-screen';
import { CategoryFormScreen } from '@/components/categories/category-form-screen';
import { TransactionSheet } from '@/components/transactions/sheet/transaction-sheet';
import { TransactionListScreen } from '@/components/transactions/transaction-list-screen';
import type { CategoryType, TransactionType } from '@/lib/database/enums';

import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from '../stack';

export type TransactionsParamList = {
  TransactionSheet:
    { transactionId?: string; type?: TransactionType; accountId?: string } | undefined;
  TransactionList: {
    title: string;
    from?: string;
    to?: string;
    /** Includes its subcategories, unless `excludesSubcategories` is set. */
    categoryId?: string;
    excludesSubcategories?: boolean;
    accountId?: string;
    type?: TransactionType;
  };
  Accounts: undefined;
  Account: { accountId: string };
  AccountForm: { accountId?: string } | undefined;
  Categories: undefined;
  CategoryForm: { categoryId?: string; parentId?: string; type?: CategoryType } | undefined;
};

export function renderTransactionsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="TransactionSheet" component={TransactionSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="TransactionList" component={TransactionListScreen} />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="AccountForm" component={AccountFormScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="CategoryForm" component={CategoryFormScreen} options={MODAL_OPTIONS} />
    </Stack.Group>
  );
}
