import { useCalendars } from 'expo-localization';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { FirstDownloadScreen } from '@/components/sync/first-download-screen';
import { useDevicePreferences } from '@/hooks/use-device-preferences';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useUserData } from '@/hooks/use-user-data';
import type { Database } from '@/lib/database/local-database';
import { settings as settingsTable, type Settings } from '@/lib/database/schema';
import { SettingsContext } from '@/lib/session/user-data';

async function readSettings(database: Database): Promise<Settings | null> {
  return (await database.select().from(settingsTable).get()) ?? null;
}

/** Holds `children` back until the settings row, which the first pull brings, is on the phone. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { recordStore } = useUserData();
  const { updatePreferences } = useDevicePreferences();
  const { data: settings, isPending } = useLocalQuery(['settings'], readSettings);
  const [{ timeZone }] = useCalendars();
  const { id: settingsId, locale } = settings ?? {};

  useEffect(() => {
    if (locale) {
      updatePreferences({ locale });
    }
  }, [locale, updatePreferences]);

  // This follows the phone's zone, not the stored one, or two phones would overwrite each other forever.
  useEffect(() => {
    if (settingsId && timeZone) {
      void recordStore.write((writer) => writer.update('settings', settingsId, { timeZone }));
    }
  }, [recordStore, settingsId, timeZone]);

  if (!settings) {
    return isPending ? null : <FirstDownloadScreen />;
  }
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}
