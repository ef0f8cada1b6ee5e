import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountField } from '@/components/ui/amount-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen-body';
import { fontFamilies, typography } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { getCalendarRange, listDates } from '@/lib/dates/calendar';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { formatMoney } from '@/lib/money/format-money';
import { parseAmount } from '@/lib/money/parse-amount';

import { StepIntro, type OnboardingStepProps } from './onboarding-step';

export function BudgetStep({
  mainCurrency,
  isSaving,
  onContinue,
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const locale = useLocale();
  const dayCount = listDates(getCalendarRange(useToday(), 'month')).length;
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { amountMinor, error } = parseAmount(text, mainCurrency, locale);

  function submitBudget(): void {
    setIsSubmitted(true);
    if (amountMinor !== undefined) {
      onContinue({ budgetMinor: amountMinor });
    }
  }

  return (
    <ScreenBody
      footer={
        <>
          <Button label={t('budget.submit')} loading={isSaving} onPress={submitBudget} />
          <Button
            variant="text"
            size="medium"
            label={t('skip')}
            disabled={isSaving}
            onPress={() => onContinue()}
          />
        </>
      }
    >
      <StepIntro title={t('budget.title')} description={t('budget.description')} />
      <AmountField
        label={t('budget.label')}
        currency={mainCurrency}
        value={text}
        style={styles.amount}
        onChangeText={setText}
        onSubmitEditing={submitBudget}
        error={isSubmitted && error ? translateErrorCode(error) : undefined}
      />
      {amountMinor !== undefined && (
        <Banner
          icon="today"
          title={t('budget.daily', {
            amount: formatMoney(
              { amountMinor: Math.round(amountMinor / dayCount), currency: mainCurrency },
              locale,
            ),
          })}
          message={t('budget.dailyHint')}
        />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  amount: { fontFamily: fontFamilies.bold, fontSize: typography.display.fontSize },
});
