import { billingWithoutOffers } from '@/lib/services/billing';
import type { KeyValueStore } from '@/lib/services/key-value-store';
import type { Services } from '@/lib/services/services';

import { openSqliteDriver } from './sqlite-driver';
import { createTestPush } from './test-push';

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: 'http://api.test',
    billing: billingWithoutOffers,
    databaseFiles: { open: async () => openSqliteDriver(), delete: jest.fn() },
    secureStore: createMemoryStore(),
    preferenceStore: createMemoryStore(),
    files: {
      pickImage: jest.fn(),
      openUpload: jest.fn(),
      deleteFile: jest.fn(),
      shareTextFile: jest.fn(),
      shareText: jest.fn(),
      shareImage: jest.fn(),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    push: createTestPush(),
    storeReview: { requestReview: jest.fn() },
    setColorScheme: jest.fn(),
    ...overrides,
  };
}
