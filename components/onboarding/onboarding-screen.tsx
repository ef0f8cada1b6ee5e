import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { useRecordWrite } from '@/components/ui/use-record-write';
import { useToday } from '@/hooks/use-local-clock';
import { useRouteParams } from '@/hooks/use-route-params';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { getSuggestedCurrency } from '@/lib/currencies/currencies';
import { completeOnboarding, type OnboardingAnswers } from '@/lib/onboarding/complete-onboarding';

import { BudgetStep } from './budget-step';
import { CurrencyStep } from './currency-step';
import { HealthStep, LocationStep } from './data-source-steps';
import { LanguageStep } from './language-step';
import { OnboardingHeader } from './onboarding-header';
import type { OnboardingStepProps } from './onboarding-step';

/** Each step is its own stack entry, so the back gesture and Android's back key return one step. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const settings = useSettings();
  const { health, location } = useServices();
  const steps: ComponentType<OnboardingStepProps>[] = [
    LanguageStep,
    CurrencyStep,
    BudgetStep,
    ...(health ? [HealthStep] : []),
    ...(location ? [LocationStep] : []),
  ];
  const today = useToday();
  const { stepIndex, answers } = useRouteParams<'Onboarding'>();
  const mainCurrency = answers.mainCurrency ?? getSuggestedCurrency(settings.locale);
  const completion = useRecordWrite({
    write: (writer, allAnswers: OnboardingAnswers) =>
      completeOnboarding(writer, {
        mainCurrency,
        ...allAnswers,
        userId: settings.id,
        defaultAccountName: t('defaultAccountName'),
        today,
      }),
  });
  const Step = steps[stepIndex];

  function finishStep(stepAnswers?: OnboardingAnswers): void {
    const allAnswers = { ...answers, ...stepAnswers };
    if (stepIndex === steps.length - 1) {
      completion.mutate(allAnswers);
    } else {
      navigation.dispatch(
        StackActions.push('Onboarding', { stepIndex: stepIndex + 1, answers: allAnswers }),
      );
    }
  }

  return (
    <Screen>
      <OnboardingHeader stepIndex={stepIndex} stepCount={steps.length} />
      {Step && (
        <Step
          mainCurrency={mainCurrency}
          isSaving={completion.isPending || completion.isSuccess}
          onContinue={finishStep}
        />
      )}
    </Screen>
  );
}
