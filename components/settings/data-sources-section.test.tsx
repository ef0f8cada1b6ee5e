import { fireEventAsync, screen } from '@testing-library/react-native';

import { DATA_SOURCE_STATUSES } from '@/lib/permissions/data-source-status';
import { createHealthSource, createLocationSource } from '@/test/data-sources';
import { renderScreen } from '@/test/render-screen';

import { SettingsScreen } from './settings-screen';

function turnOnSwitch(name: string) {
  return fireEventAsync.press(screen.getByRole('switch', { name }));
}

it('shows only the sharing switches when the build has no sources', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getAllByRole('switch')).toEqual([
    screen.getByLabelText('Share health with AI'),
    screen.getByLabelText('Share location with AI'),
  ]);
});

it('shows today’s values once health sync is on', async () => {
  await renderScreen(SettingsScreen, { services: { health: createHealthSource({ steps: 8400 }) } });

  await turnOnSwitch('Health sync');

  expect(await screen.findByText('8,400')).toBeOnTheScreen();
});

it.each([
  ['Health sync', 'Health access is off'],
  ['Location', 'Location access is off'],
])('leaves "%s" off with a note when the permission is denied', async (label, note) => {
  await renderScreen(SettingsScreen, {
    services: {
      health: createHealthSource({ isGranted: false }),
      location: createLocationSource({ isGranted: false }),
    },
  });

  await turnOnSwitch(label);

  expect(await screen.findByText(note)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: label })).not.toBeChecked();
});

it('turns a source off when its permission was revoked in the system', async () => {
  await renderScreen(SettingsScreen, {
    services: { health: createHealthSource({ isGranted: false }) },
    seed: (store) => DATA_SOURCE_STATUSES.health.write(store.database.reader, 'on'),
  });

  expect(await screen.findByText('Health access is off')).toBeOnTheScreen();
});
