import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '@/hooks/use-session';
import { renderScreen } from '@/test/render-screen';

import { DeleteAccountScreen } from './delete-account-screen';

/** The app's navigator also removes the screen when the session ends. */
function SignedInScreen() {
  return useSession().userData && <DeleteAccountScreen />;
}

async function submitWord(word: string) {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), word);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete my account' }));
}

it('is disabled until the word is typed', async () => {
  await renderScreen(SignedInScreen);

  await submitWord('DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('deletes the local database once the server has deleted the account', async () => {
  const { services } = await renderScreen(SignedInScreen, {
    routes: { 'DELETE /account': () => new Response(null, { status: 204 }) },
  });

  await submitWord('delete ');

  await waitFor(() => expect(services.databaseFiles.delete).toHaveBeenCalled());
});

it('keeps everything when the server is unreachable', async () => {
  const { services } = await renderScreen(SignedInScreen);

  await submitWord('DELETE');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(services.databaseFiles.delete).not.toHaveBeenCalled();
});
