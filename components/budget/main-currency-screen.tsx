import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CurrencyPicker } from '@/components/ui/currency-picker';
import { ErrorState } from '@/components/ui/error-state';
import { FormScreen } from '@/components/ui/form-screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSettings } from '@/hooks/use-settings';
import { listBudgetConversions, type BudgetConversion } from '@/lib/budget/main-currency';
import { getMonth } from '@/lib/dates/calendar';

import { ConvertedBudgetsForm } from './converted-budgets-form';
import { useChangeMainCurrency } from './use-change-main-currency';

export function MainCurrencyScreen(): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const navigation = useNavigation();
  const month = getMonth(useToday());
  const { mainCurrency } = useSettings();
  const [currency, setCurrency] = useState(mainCurrency);
  const [offeredConversions, setOfferedConversions] = useState<BudgetConversion[] | null>(null);
  const query = useLocalQuery(['budgetConversions', month, currency], (database) =>
    listBudgetConversions(database, month, currency),
  );
  // Placeholder data is converted to the currency that was selected before.
  const conversions = query.isPlaceholderData ? undefined : query.data;
  const saving = useChangeMainCurrency(currency, () => navigation.goBack());

  function submitCurrency(): void {
    if (conversions?.length === 0) {
      saving.mutate([]);
    } else if (conversions) {
      setOfferedConversions(conversions);
    }
  }

  if (offeredConversions) {
    return (
      <ConvertedBudgetsForm
        currency={currency}
        conversions={offeredConversions}
        onBack={() => setOfferedConversions(null)}
      />
    );
  }
  return (
    <FormScreen
      title={t('currency.title')}
      scrollable={false}
      footer={
        <Button
          label={t('common:actions.continue')}
          disabled={currency === mainCurrency || !conversions}
          loading={saving.isPending || saving.isSuccess}
          onPress={submitCurrency}
        />
      }
    >
      {query.isError ? (
        <ErrorState onRetry={query.refetch} />
      ) : (
        <CurrencyPicker
          value={currency}
          onChange={setCurrency}
          header={
            <Text tone="secondary" style={styles.description}>
              {t('currency.description')}
            </Text>
          }
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.xxs },
});
