import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { settings } from '@/lib/database/schema';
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

it('stores the permission to share health with the AI', async () => {
  const { store } = await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('switch', { name: 'Share health with AI' }));

  await waitFor(async () =>
    expect(await store.database.reader.select().from(settings)).toMatchObject([
      { shareHealthWithAI: true, shareLocationWithAI: false },
    ]),
  );
});
