import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/app/providers/app-providers';
import type { Settings } from '@/lib/database/schema';
import { i18n } from '@/lib/i18n/i18n';
import type { Services } from '@/lib/services/services';
import { SessionStore } from '@/lib/session/session-store';
import type { RecordStore } from '@/lib/sync/record-store';
import { storeRows } from '@/lib/sync/stored-rows';

import { mockApi, type ApiRoutes } from './mock-api';
import { createTestServices } from './test-services';
import { addAccount } from './test-store';

interface RenderOptions {
  params?: object;
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  /** Without routes, the phone is offline. */
  routes?: ApiRoutes;
  /** Adds records before the first render. */
  seed?: (store: RecordStore, defaultAccountId: string) => Promise<unknown>;
  isSignedIn?: boolean;
}

const Stack = createStackNavigator();
const sessionStores: SessionStore[] = [];

// The first render of a run also compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 20_000 });

// Query results and frames arrive outside any user event, so React is told of the renders that they cause.
notifyManager.setNotifyFunction((notify) => void act(notify));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((time) => act(() => callback(time)));

afterEach(async () => {
  cleanup();
  await Promise.all(sessionStores.splice(0).map((sessionStore) => sessionStore.endSession(null)));
});

/** Lets the timers of lists and screen transitions fire inside `act`, where React expects updates. */
export async function flushTimers() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

async function signIn(services: Services, sessionStore: SessionStore, options: RenderOptions) {
  const session = { token: 'token', userId: randomUUID(), email: 'alex@example.com' };
  await services.secureStore.setItem('session', JSON.stringify(session));
  await sessionStore.restoreSession();
  const { recordStore, database } = sessionStore.getState().userData!;
  const { mainCurrency = 'USD' } = options.settings ?? {};
  const defaultAccountId = await addAccount(recordStore, { currency: mainCurrency });
  const settings = {
    locale: 'en',
    mainCurrency,
    timeZone: 'UTC',
    defaultAccountId,
    onboardedAt: new Date().toISOString(),
    ...options.settings,
  };
  await storeRows(database.reader, 'settings', [{ ...settings, id: session.userId }]);
  await options.seed?.(recordStore, defaultAccountId);
}

/** Renders a screen, pushed on a stack, inside the app's real providers and a real SQLite file. */
export async function renderScreen(Component: ComponentType, options: RenderOptions = {}) {
  const { locale = 'en' } = options.settings ?? {};
  const services = createTestServices(options.services);
  const sessionStore = new SessionStore(services);
  sessionStores.push(sessionStore);
  mockApi(options.routes);
  await i18n.changeLanguage(locale);
  if (options.isSignedIn ?? true) {
    await signIn(services, sessionStore, options);
  }
  const onUnhandledAction = jest.fn();

  render(
    <AppProviders
      services={services}
      sessionStore={sessionStore}
      initialPreferences={{ appearance: 'light', locale }}
    >
      <View testID="test-root" />
      <NavigationContainer
        initialState={{
          routes: [{ name: 'Previous' }, { name: 'Subject', params: options.params ?? {} }],
        }}
        onUnhandledAction={onUnhandledAction}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Subject" component={Component} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByTestId('test-root');
  // Lets the first reads, and the writes that they trigger, reach the screen.
  await flushTimers();

  return {
    services,
    sessionStore,
    get store() {
      return sessionStore.getState().userData!.recordStore;
    },
    /** The `{ name, params }` of each navigation to another screen. */
    listNavigations: () => onUnhandledAction.mock.calls.map(([action]) => action.payload),
  };
}
