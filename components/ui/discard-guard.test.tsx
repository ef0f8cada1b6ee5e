import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';

import { Button } from './button';
import { useDiscardGuard } from './discard-guard';
import { FormScreen } from './form-screen';

function DirtyForm() {
  const { discardSheet, closeScreen } = useDiscardGuard(true);
  return (
    <FormScreen title="Form">
      <Button label="Save" onPress={closeScreen} />
      {discardSheet}
    </FormScreen>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => renderScreen(DirtyForm, { isSignedIn: false }));

it('stays on a dirty form when the user keeps editing', () => {
  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('leaves a dirty form when the user discards', () => {
  pressButton('Back');
  pressButton('Discard');

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});

it('leaves without asking after a save', () => {
  pressButton('Save');

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});
