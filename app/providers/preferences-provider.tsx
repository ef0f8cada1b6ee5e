import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { ThemeProvider } from '@/components/ui/theme-provider';
import { useServices } from '@/hooks/use-services';
import { i18n } from '@/lib/i18n/i18n';
import {
  DevicePreferencesContext,
  saveDevicePreferences,
  type DevicePreferences,
} from '@/lib/preferences/device-preferences';

interface PreferencesProviderProps {
  initialPreferences: DevicePreferences;
  children: ReactNode;
}

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { preferenceStore } = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);
  const updatePreferences = useCallback(
    (edits: Partial<DevicePreferences>): void =>
      setPreferences((current) => ({ ...current, ...edits })),
    [],
  );
  const state = useMemo(
    () => ({ ...preferences, updatePreferences }),
    [preferences, updatePreferences],
  );

  useEffect(() => {
    void i18n.changeLanguage(preferences.locale);
  }, [preferences.locale]);

  useEffect(() => {
    if (preferences !== initialPreferences) {
      void saveDevicePreferences(preferenceStore, preferences);
    }
  }, [initialPreferences, preferenceStore, preferences]);

  return (
    <DevicePreferencesContext value={state}>
      <ThemeProvider preference={preferences.appearance}>{children}</ThemeProvider>
    </DevicePreferencesContext>
  );
}
