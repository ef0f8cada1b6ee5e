import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { i18n } from '@/lib/i18n/i18n';
import {
  loadDevicePreferences,
  type DevicePreferences,
} from '@/lib/preferences/device-preferences';
import type { Services } from '@/lib/services/services';
import { SessionStore } from '@/lib/session/session-store';

import { AppProviders } from './providers/app-providers';
import { RootNavigator } from './root-navigator';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [sessionStore] = useState(() => new SessionStore(services));
  const [preferences, setPreferences] = useState<DevicePreferences | null>(null);

  useEffect(() => {
    async function loadApp(): Promise<void> {
      // Without its font the app uses the system's, and without a readable session it shows sign-in.
      await Promise.allSettled([loadFonts(FONT_ASSETS), sessionStore.restoreSession()]);
      const storedPreferences = await loadDevicePreferences(services.preferenceStore);
      await i18n.changeLanguage(storedPreferences.locale);
      setPreferences(storedPreferences);
      hideSplashScreen();
    }
    void loadApp();
  }, [services, sessionStore]);

  return (
    preferences && (
      <AppProviders
        services={services}
        sessionStore={sessionStore}
        initialPreferences={preferences}
      >
        <RootNavigator />
      </AppProviders>
    )
  );
}
