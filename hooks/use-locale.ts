import type { Locale } from '@/lib/i18n/languages';

import { useDevicePreferences } from './use-device-preferences';

export function useLocale(): Locale {
  return useDevicePreferences().locale;
}
