import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { CurrencyPicker } from '@/components/ui/currency-picker';
import { ScreenBody } from '@/components/ui/screen-body';

import { StepIntro, type OnboardingStepProps } from './onboarding-step';

export function CurrencyStep({ mainCurrency, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [currency, setCurrency] = useState(mainCurrency);

  return (
    <ScreenBody
      scrollable={false}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => onContinue({ mainCurrency: currency })}
        />
      }
    >
      <CurrencyPicker
        value={currency}
        onChange={setCurrency}
        header={<StepIntro title={t('currency.title')} description={t('currency.description')} />}
      />
    </ScreenBody>
  );
}
