import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { ToastProvider } from '@/components/ui/toast';
import type { DevicePreferences } from '@/lib/preferences/device-preferences';
import { ServicesContext, type Services } from '@/lib/services/services';
import { SessionStoreContext, type SessionStore } from '@/lib/session/session-store';

import { PreferencesProvider } from './preferences-provider';
import { UserDataProvider } from './user-data-provider';

interface AppProvidersProps {
  services: Services;
  sessionStore: SessionStore;
  initialPreferences: DevicePreferences;
  children: ReactNode;
}

export function AppProviders({
  services,
  sessionStore,
  initialPreferences,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionStoreContext value={sessionStore}>
              <PreferencesProvider initialPreferences={initialPreferences}>
                <ErrorBoundary>
                  <ToastProvider>
                    <UserDataProvider>{children}</UserDataProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </PreferencesProvider>
            </SessionStoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
