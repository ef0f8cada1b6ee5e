import { createContext } from 'react';
import type { DatabaseFiles } from '@/lib/database/sqlite-driver';
import type { DateTimePickerService } from './date-time-picker';
import type { Files } from './files';
import type { KeyValueStore } from './key-value-store';

/** The phone's own features. */
export interface DeviceServices {
  databaseFiles: DatabaseFiles;
  secureStore: KeyValueStore;
  preferenceStore: KeyValueStore;
  files: Files;
  dateTimePicker: DateTimePickerService;
}

/** What an entry point hands to `<App>`. */
export interface Services extends DeviceServices {
  apiBaseUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);
