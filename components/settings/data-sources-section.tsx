import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TodayHealth } from '@/components/health/today-health';
import { spacing } from '@/constants/theme';
import { useDataSource } from '@/hooks/use-data-source';
import { useServices } from '@/hooks/use-services';
import type { DataSourceName } from '@/lib/permissions/data-source-status';

import { DenialNote } from './denial-note';
import { SettingsSection, SettingsSwitchRow } from './settings-section';

const SOURCE_APPEARANCE = {
  health: { icon: 'favorite', hue: 'pink' },
  location: { icon: 'my-location', hue: 'cyan' },
} as const;

interface DataSourceRowProps {
  name: DataSourceName;
  /** Shown below the switch while it is on. */
  children?: ReactNode;
}

function DataSourceRow({ name, children }: DataSourceRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { status, turnOn, turnOff } = useDataSource(name);

  return (
    <>
      <SettingsSwitchRow
        {...SOURCE_APPEARANCE[name]}
        title={t(`sources.${name}.title`)}
        subtitle={t(`sources.${name}.description`)}
        value={status === 'on'}
        onChange={(isOn) => void (isOn ? turnOn() : turnOff())}
      />
      {status === 'on' && children}
      {status === 'denied' && (
        <DenialNote title={t(`sources.${name}.denied`)} style={styles.note} />
      )}
    </>
  );
}

export function DataSourcesSection(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { health, location } = useServices();

  if (!health && !location) {
    return null;
  }
  return (
    <SettingsSection title={t('sources.title')}>
      {health && (
        <DataSourceRow name="health">
          <TodayHealth />
        </DataSourceRow>
      )}
      {location && <DataSourceRow name="location" />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md },
});
