import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { useToast } from './toast';

function FailingSheet() {
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(true);
  return (
    <BottomSheet visible={isOpen} title="Rename" onClose={() => setIsOpen(false)}>
      <Button label="Save" onPress={() => showToast({ variant: 'error', message: 'Not saved' })} />
    </BottomSheet>
  );
}

it('shows an error toast inside the open modal', async () => {
  await renderScreen(FailingSheet);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

it('keeps the toast after the modal has closed', async () => {
  await renderScreen(FailingSheet);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

it("closes on Android's back button", async () => {
  await renderScreen(FailingSheet);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Rename')).not.toBeOnTheScreen();
});
