import { createTestServices } from '@/test/test-services';

import { loadDevicePreferences, saveDevicePreferences } from './device-preferences';

it('loads the preferences that were saved', async () => {
  const { preferenceStore } = createTestServices();
  await saveDevicePreferences(preferenceStore, { appearance: 'dark', locale: 'tr' });

  const preferences = await loadDevicePreferences(preferenceStore);

  expect(preferences).toEqual({ appearance: 'dark', locale: 'tr' });
});

it('loads the defaults when the store cannot be read', async () => {
  const { preferenceStore } = createTestServices();
  jest.spyOn(preferenceStore, 'getItem').mockRejectedValue(new Error('disk I/O error'));

  const preferences = await loadDevicePreferences(preferenceStore);

  expect(preferences).toEqual({ appearance: 'system', locale: 'en' });
});
