import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateSettings } from '@/components/settings/use-update-settings';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { RadioRow } from '@/components/ui/radio-row';
import { ScreenBody } from '@/components/ui/screen-body';
import { spacing, type Hue } from '@/constants/theme';
import { useSettings } from '@/hooks/use-settings';
import { LANGUAGE_NAMES, LOCALES, type Locale } from '@/lib/i18n/languages';
import { capitalize } from '@/lib/text/capitalize';

import { StepIntro, type OnboardingStepProps } from './onboarding-step';

const TILE_HUES: Record<Locale, Hue> = { en: 'blue', fr: 'purple', tr: 'orange' };

export function LanguageStep({ onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ScreenBody
      footer={<Button label={t('common:actions.continue')} onPress={() => onContinue()} />}
    >
      <StepIntro title={t('language.title')} description={t('language.description')} />
      <ListGroup>
        {LOCALES.map((locale) => (
          <RadioRow
            key={locale}
            title={LANGUAGE_NAMES[locale]}
            leading={<IconTile text={capitalize(locale, 'en')} hue={TILE_HUES[locale]} />}
            checked={locale === settings.locale}
            onPress={() => updateSettings({ locale })}
            style={styles.row}
          />
        ))}
      </ListGroup>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
