import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DenialNote } from '@/components/settings/denial-note';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { NotebookIllustration } from '@/components/ui/notebook-illustration';
import { ScreenBody } from '@/components/ui/screen-body';
import { useDataSource } from '@/hooks/use-data-source';
import type { DataSourceName } from '@/lib/permissions/data-source-status';

import { StepIntro, type OnboardingStepProps } from './onboarding-step';

const ILLUSTRATION_TILES = {
  health: [
    { icon: 'directions-walk', hue: 'teal' },
    { icon: 'favorite', hue: 'pink' },
    { icon: 'bedtime', hue: 'indigo' },
  ],
  location: [
    { icon: 'place', hue: 'cyan' },
    { icon: 'local-cafe', hue: 'orange' },
    { icon: 'park', hue: 'green' },
  ],
} as const;

function DataSourceStep({
  name,
  isSaving,
  onContinue,
}: OnboardingStepProps & { name: DataSourceName }): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings']);
  const { status, turnOn, turnOff } = useDataSource(name);
  const request = useMutation({
    mutationFn: turnOn,
    onSuccess: (isGranted) => isGranted && onContinue(),
  });

  function skipStep(): void {
    // The user may have turned it on, then come back to this step.
    void turnOff();
    onContinue();
  }

  return (
    <ScreenBody
      footer={
        <>
          <Button
            label={t(`${name}.submit`)}
            loading={request.isPending}
            disabled={isSaving}
            onPress={() => request.mutate()}
          />
          <Button
            variant="text"
            size="medium"
            label={t('skip')}
            disabled={request.isPending || isSaving}
            onPress={skipStep}
          />
        </>
      }
    >
      <StepIntro title={t(`${name}.title`)} description={t(`${name}.description`)} />
      {status === 'denied' && <DenialNote title={t(`settings:sources.${name}.denied`)} />}
      <View style={styles.illustration}>
        <NotebookIllustration tiles={ILLUSTRATION_TILES[name]} />
      </View>
      <Banner icon="verified-user" title={t('sharing.title')} message={t('sharing.message')} />
    </ScreenBody>
  );
}

export function HealthStep(props: OnboardingStepProps): ReactElement {
  return <DataSourceStep name="health" {...props} />;
}

export function LocationStep(props: OnboardingStepProps): ReactElement {
  return <DataSourceStep name="location" {...props} />;
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
