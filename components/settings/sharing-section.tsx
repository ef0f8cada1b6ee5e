import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/hooks/use-settings';

import { SettingsSection, SettingsSwitchRow } from './settings-section';
import { useUpdateSettings } from './use-update-settings';

export function SharingSection(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SettingsSection title={t('sharing.title')}>
      <SettingsSwitchRow
        icon="health-and-safety"
        hue="pink"
        title={t('sharing.health')}
        subtitle={t('sharing.healthHint')}
        value={settings.shareHealthWithAI}
        onChange={(shareHealthWithAI) => updateSettings({ shareHealthWithAI })}
      />
      <SettingsSwitchRow
        icon="place"
        hue="cyan"
        title={t('sharing.location')}
        subtitle={t('sharing.locationHint')}
        value={settings.shareLocationWithAI}
        onChange={(shareLocationWithAI) => updateSettings({ shareLocationWithAI })}
      />
    </SettingsSection>
  );
}
