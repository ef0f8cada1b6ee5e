import type { ReactElement } from 'react';

import type { CategoryType, TransactionType } from '@/lib/database/enums';

import { Stack } from '../stack';

export type TransactionsParamList = {
  TransactionSheet:
    { transactionId?: string; type?: TransactionType; accountId?: string } | undefined;
  TransactionList: {
    title: string;
    from?: string;
    to?: string;
    categoryId?: string;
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
  return <Stack.Group>{null}</Stack.Group>;
}
