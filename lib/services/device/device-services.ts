import * as SecureStore from 'expo-secure-store';
import preferenceStore from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

import type { DeviceServices } from '../services';
import { deviceDatabaseFiles } from './database-files';
import { deviceDateTimePicker } from './date-time-picker';
import { deviceFiles } from './files';
import { devicePush } from './push';
import { deviceStoreReview } from './store-review';

export const deviceServices: DeviceServices = {
  databaseFiles: deviceDatabaseFiles,
  secureStore: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  preferenceStore,
  files: deviceFiles,
  dateTimePicker: deviceDateTimePicker,
  push: devicePush,
  storeReview: deviceStoreReview,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
