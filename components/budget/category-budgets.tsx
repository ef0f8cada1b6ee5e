import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SectionHeader } from '@/components/ui/section-header';
import { useCategories } from '@/hooks/use-categories';
import type { BudgetStatus } from '@/lib/budget/budget-status';
import { getMonthRange } from '@/lib/dates/calendar';

import { CategoryBudgetRow } from './category-budget-row';
import { useRemoveBudget } from './use-remove-budget';

type BudgetAction = 'transactions' | 'edit' | 'remove';

interface CategoryBudgetsProps {
  statuses: readonly BudgetStatus[];
  month: string;
  /** False for a month that has ended. */
  isEditable: boolean;
}

export function CategoryBudgets({
  statuses,
  month,
  isEditable,
}: CategoryBudgetsProps): ReactElement | null {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  const catalog = useCategories();
  const removeBudget = useRemoveBudget();
  const [menuStatus, setMenuStatus] = useState<BudgetStatus | null>(null);

  function addBudget(): void {
    navigation.navigate('BudgetForm', { requiresCategory: true });
  }

  function runAction(action: BudgetAction, status: BudgetStatus): void {
    const categoryId = status.categoryId ?? undefined;
    switch (action) {
      case 'transactions':
        return navigation.navigate('TransactionList', {
          ...getMonthRange(month),
          type: 'expense',
          title: catalog.getCategory(status.categoryId).name,
          categoryId,
        });
      case 'edit':
        return navigation.navigate('BudgetForm', { categoryId });
      case 'remove':
        return removeBudget({ ...status, amountMinor: status.limitMinor });
    }
  }

  if (statuses.length === 0 && !isEditable) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        large
        title={t('categories.title')}
        action={
          isEditable &&
          statuses.length > 0 && (
            <Button
              variant="text"
              size="small"
              icon="add"
              label={t('common:actions.add')}
              accessibilityLabel={t('categories.add')}
              onPress={addBudget}
            />
          )
        }
      />
      <ListGroup>
        {statuses.map((status) => (
          <CategoryBudgetRow
            key={status.categoryId}
            status={status}
            category={catalog.getCategory(status.categoryId)}
            onPress={() => (isEditable ? setMenuStatus(status) : runAction('transactions', status))}
          />
        ))}
        {statuses.length === 0 && (
          <ListRow
            chevron
            leading={<IconTile icon="add" hue="blue" />}
            title={t('categories.add')}
            subtitle={t('categories.invitation')}
            onPress={addBudget}
          />
        )}
      </ListGroup>
      {menuStatus && (
        <OptionSheet<BudgetAction>
          visible
          variant="actions"
          title={catalog.getCategory(menuStatus.categoryId).name}
          options={[
            { value: 'transactions', label: t('actions.transactions'), icon: 'receipt-long' },
            { value: 'edit', label: t('actions.edit'), icon: 'edit' },
            { value: 'remove', label: t('actions.remove'), icon: 'delete', hue: 'danger' },
          ]}
          onSelect={(action) => runAction(action, menuStatus)}
          onClose={() => setMenuStatus(null)}
        />
      )}
    </View>
  );
}
