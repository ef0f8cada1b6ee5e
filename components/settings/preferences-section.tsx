import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderSwitches } from '@/components/reminders/use-reminder-switches';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDevicePreferences } from '@/hooks/use-device-preferences';
import { useSettings } from '@/hooks/use-settings';
import { LANGUAGE_NAMES, LOCALES } from '@/lib/i18n/languages';
import { APPEARANCES } from '@/lib/preferences/device-preferences';

import { SettingsRow, SettingsSection } from './settings-section';
import { useUpdateSettings } from './use-update-settings';

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));
const APPEARANCE_ICONS = {
  system: 'brightness-auto',
  light: 'light-mode',
  dark: 'dark-mode',
} as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(['settings', 'reminders']);
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { appearance, updatePreferences } = useDevicePreferences();
  const { enabledKinds } = useReminderSwitches();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);

  return (
    <>
      <SettingsSection title={t('preferences.title')}>
        <SettingsRow
          icon="translate"
          hue="indigo"
          title={t('preferences.language')}
          value={LANGUAGE_NAMES[settings.locale]}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="paid"
          hue="income"
          title={t('preferences.mainCurrency')}
          value={settings.mainCurrency}
          onPress={() => navigation.navigate('MainCurrency')}
        />
        <SettingsRow
          icon="dark-mode"
          hue="purple"
          title={t('preferences.appearance')}
          value={t(`appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SettingsRow
          icon="notifications"
          hue="orange"
          title={t('preferences.notifications')}
          value={t(enabledKinds.length > 0 ? 'reminders:setting.on' : 'reminders:setting.off')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </SettingsSection>
      <OptionSheet
        visible={openSheet === 'language'}
        title={t('preferences.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.locale}
        onSelect={(locale) => updateSettings({ locale })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'appearance'}
        title={t('preferences.appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearances.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        value={appearance}
        onSelect={(value) => updatePreferences({ appearance: value })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
