import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, type ApiRoutes } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { VerifyCodeScreen } from './verify-code-screen';

function renderCodeEntry(routes?: ApiRoutes) {
  return renderScreen(VerifyCodeScreen, {
    isSignedIn: false,
    params: { email: 'alex@example.com' },
    routes,
  });
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

afterEach(() => jest.useRealTimers());

it('submits the digits of a pasted code', async () => {
  const requestBodies: unknown[] = [];
  await renderCodeEntry({
    'POST /auth/verify': async (request) => {
      requestBodies.push(await request.json());
      return createErrorResponse(400, 'invalid_code');
    },
  });

  enterCode(' 123 456 ');

  await waitFor(() =>
    expect(requestBodies).toEqual([{ email: 'alex@example.com', code: '123456' }]),
  );
});

it.each([
  ['invalid_code', /isn’t right/],
  ['code_expired', /has expired/],
  ['too_many_attempts', /Too many wrong codes/],
])('explains %s and clears the code', async (errorCode, message) => {
  await renderCodeEntry({ 'POST /auth/verify': () => createErrorResponse(400, errorCode) });

  enterCode('123456');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code for a retry when the server is unreachable', async () => {
  await renderCodeEntry();

  enterCode('123456');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

it('shows a countdown instead of the resend button during the cooldown', async () => {
  await renderCodeEntry();

  expect(screen.getByText(/New code in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('enables resending after the cooldown', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderCodeEntry();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
