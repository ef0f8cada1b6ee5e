import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';

import { SettingsScreen } from './settings-screen';

it('changes the language', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Language, English' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(await screen.findByText('Réglages')).toBeOnTheScreen();
});

it('changes the appearance', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Appearance, Light' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});

it('warns about unsent changes before signing out', async () => {
  await renderScreen(SettingsScreen, {
    seed: (store) => store.write((writer) => writer.insert('people', { name: 'Sam' })),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/changes haven’t synced/)).toBeOnTheScreen();
});
