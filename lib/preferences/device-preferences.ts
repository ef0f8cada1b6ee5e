import { getLocales } from 'expo-localization';
import { createContext } from 'react';

import { LOCALES, type Locale } from '@/lib/i18n/languages';
import type { KeyValueStore } from '@/lib/services/key-value-store';

const STORAGE_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** What applies before sign-in too. After sign-in, `locale` follows the user's settings. */
export interface DevicePreferences {
  appearance: Appearance;
  locale: Locale;
}

export interface DevicePreferencesState extends DevicePreferences {
  updatePreferences: (edits: Partial<DevicePreferences>) => void;
}

export const DevicePreferencesContext = createContext<DevicePreferencesState | null>(null);

function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}

/** An unreadable store gives the defaults, so that the app still starts. */
export async function loadDevicePreferences(store: KeyValueStore): Promise<DevicePreferences> {
  const defaults: DevicePreferences = { appearance: 'system', locale: getDeviceLocale() };
  try {
    return { ...defaults, ...JSON.parse((await store.getItem(STORAGE_KEY)) ?? '{}') };
  } catch {
    return defaults;
  }
}

export function saveDevicePreferences(
  store: KeyValueStore,
  preferences: DevicePreferences,
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
