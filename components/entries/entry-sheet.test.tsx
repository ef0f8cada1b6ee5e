import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { entries, outbox, people } from '@/lib/database/schema';
import { storeRows } from '@/lib/sync/stored-rows';
import { renderScreen } from '@/test/render-screen';

import { EntrySheet } from './entry-sheet';

async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('saves a quantity typed with a decimal comma', async () => {
  const { store } = await renderScreen(EntrySheet, { settings: { locale: 'fr' } });
  await typeText('Que s’est-il passé\u00a0?', 'Footing');
  await typeText('Combien\u00a0?', '4,5');

  pressButton('Enregistrer');

  await screen.findByText('Entrée enregistrée');
  expect(await store.database.reader.select().from(entries)).toMatchObject([
    { title: 'Footing', quantity: 4.5 },
  ]);
});

it('links a known person whatever the letter case', async () => {
  const { store } = await renderScreen(EntrySheet, {
    seed: (store) => store.write((writer) => writer.insert('people', { name: 'İrem' })),
  });
  await typeText('What happened?', 'Coffee');
  await typeText('With', 'irem');

  pressButton('Save');

  await screen.findByText('Entry saved');
  expect(await store.database.reader.select().from(people)).toHaveLength(1);
});

it('asks for a title', async () => {
  await renderScreen(EntrySheet);
  await typeText('What happened?', '  ');

  pressButton('Save');

  expect(await screen.findByText('Write a few words about it.')).toBeOnTheScreen();
});

it('refuses a quantity that is not a positive number', async () => {
  await renderScreen(EntrySheet);
  await typeText('How much?', '-3');

  pressButton('Save');

  expect(await screen.findByText(/Enter a number above 0/)).toBeOnTheScreen();
});

it('leaves the date and time of an entry from another time zone as they are', async () => {
  const entry = {
    id: 'entry-1',
    kind: 'note',
    title: 'Late walk',
    date: '2026-06-01',
    occurredAt: '2026-05-31T21:20:45.000Z',
  };
  const { store } = await renderScreen(EntrySheet, {
    params: { entryId: entry.id },
    seed: (store) => storeRows(store.database.reader, 'entries', [entry]),
  });
  await typeText('What happened?', 'Night walk');

  pressButton('Save');

  await screen.findByText('Entry saved');
  const changes = await store.database.reader.select().from(outbox);
  expect(changes.at(-1)?.fields).toEqual({ title: 'Night walk' });
});
