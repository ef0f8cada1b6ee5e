import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSettings } from '@/hooks/use-settings';
import { accounts } from '@/lib/database/schema';
import { renderScreen } from '@/test/render-screen';

import { Button } from './button';
import { useUndoableDelete } from './use-undoable-delete';

function DeleteAccountButton() {
  const { defaultAccountId } = useSettings();
  const deleteRecord = useUndoableDelete({ message: 'Deleted' });
  return (
    <Button
      label="Delete"
      onPress={() => deleteRecord('accounts', defaultAccountId ?? 'missing')}
    />
  );
}

it('restores the record on Undo', async () => {
  const { store } = await renderScreen(DeleteAccountButton);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(async () => expect(await store.database.reader.$count(accounts)).toBe(1));
});

it('shows the error of a failed delete', async () => {
  await renderScreen(DeleteAccountButton, { settings: { defaultAccountId: null } });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('This record has been deleted.')).toBeOnTheScreen();
});
