import { createContext } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { DatabaseFiles } from '@/lib/database/sqlite-driver';

import type { Billing } from './billing';
import type { HealthSource, LocationSource } from './data-sources';
import type { DateTimePickerService } from './date-time-picker';
import type { Files } from './files';
import type { KeyValueStore } from './key-value-store';
import type { Push } from './push';
import type { StoreReview } from './store-review';

/** The phone's own features. */
export interface DeviceServices {
  databaseFiles: DatabaseFiles;
  secureStore: KeyValueStore;
  preferenceStore: KeyValueStore;
  files: Files;
  dateTimePicker: DateTimePickerService;
  push: Push;
  storeReview: StoreReview;
  /** Themes the system's own views, such as the keyboard, pickers and the share sheet. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}

/** What an entry point hands to `<App>`. */
export interface Services extends DeviceServices {
  apiBaseUrl: string;
  billing: Billing;
  /** Without a source, its onboarding step and its switch are hidden. */
  health?: HealthSource;
  location?: LocationSource;
}

export const ServicesContext = createContext<Services | null>(null);
