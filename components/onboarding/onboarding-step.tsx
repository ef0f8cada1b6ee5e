import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { OnboardingAnswers } from '@/lib/onboarding/complete-onboarding';

export interface OnboardingStepProps {
  /** The choice of the currency step, or the suggestion before it. */
  mainCurrency: string;
  /** True while the last step's answers are being saved. */
  isSaving: boolean;
  onContinue: (answers?: OnboardingAnswers) => void;
}

interface StepIntroProps {
  title: string;
  description: string;
}

export function StepIntro({ title, description }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text tone="secondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.md },
});
