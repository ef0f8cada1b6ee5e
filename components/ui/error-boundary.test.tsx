import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import '@/lib/i18n/i18n';
import { ErrorBoundary } from './error-boundary';

it('renders its children again on request after they have thrown', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn<React.ReactElement, []>(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
