import type { KeyValueStore } from '@/lib/services/key-value-store';
import type { DeviceServices } from '@/lib/services/services';

import { fakePush } from '../fakePush';
import { browserDateTimePicker } from './date-time-picker';
import { browserFiles } from './files';

const localStorageStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Stand-ins for the device services that a browser lacks. */
export const browserServices = {
  secureStore: localStorageStore,
  preferenceStore: localStorageStore,
  files: browserFiles,
  dateTimePicker: browserDateTimePicker,
  push: fakePush,
  storeReview: { requestReview: async () => console.info('A phone would ask for a store review.') },
  setColorScheme: () => undefined,
} satisfies Partial<DeviceServices>;
