import { fireEvent, screen } from '@testing-library/react-native';

import { translateErrorCode } from '@/lib/i18n/translate-error';
import { listMemoryNotes } from '@/lib/memory/memory-notes';
import { storeRows } from '@/lib/sync/stored-rows';
import { createErrorResponse, type ApiRoutes } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { MemoryNoteSheet } from './memory-note-sheet';

const note = {
  id: 'note-1',
  group: 'habit',
  text: 'I swim on Mondays',
  updatedAt: '2026-12-16T12:00:00.000Z',
};

function renderSheet(routes: ApiRoutes = {}) {
  return renderScreen(MemoryNoteSheet, {
    params: { note },
    routes,
    seed: (store) => storeRows(store.database.reader, 'memoryNotes', [note]),
  });
}

function saveText(text: string) {
  fireEvent.changeText(screen.getByDisplayValue(note.text), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('stores the edit that the server accepted', async () => {
  const changes = [
    {
      table: 'memoryNotes',
      id: note.id,
      deleted: false,
      fields: { ...note, text: 'I swim on Fridays' },
    },
  ];
  const { store } = await renderSheet({ 'PATCH /memory-notes/note-1': () => ({ changes }) });

  saveText('I swim on Fridays');

  await screen.findByText('Note saved');
  expect(await listMemoryNotes(store.database.reader)).toMatchObject([
    { text: 'I swim on Fridays' },
  ]);
});

it('keeps the text and explains when the server refuses it as sensitive', async () => {
  await renderSheet({
    'PATCH /memory-notes/note-1': () => createErrorResponse(422, 'sensitive_content'),
  });

  saveText('I have diabetes');

  expect(await screen.findByText(translateErrorCode('sensitive_content'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I have diabetes')).toBeOnTheScreen();
});

it('forgets a note offline', async () => {
  const { store } = await renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Forget' }));

  await screen.findByText('Note forgotten');
  expect(await listMemoryNotes(store.database.reader)).toEqual([]);
});
