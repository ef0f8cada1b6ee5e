import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, type ApiRoutes } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';

import { SignInScreen } from './sign-in-screen';

async function submitEmail(email: string, routes?: ApiRoutes) {
  const rendered = await renderScreen(SignInScreen, { isSignedIn: false, routes });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  return rendered;
}

const CODE_ENTRY = { name: 'VerifyCode', params: { email: 'alex@example.com' } };

it('opens code entry with the trimmed address', async () => {
  const { listNavigations } = await submitEmail(' alex@example.com ', {
    'POST /auth/code': () => new Response(null, { status: 204 }),
  });

  await waitFor(() => expect(listNavigations()).toMatchObject([CODE_ENTRY]));
});

it('opens code entry when a code was sent moments ago', async () => {
  const { listNavigations } = await submitEmail('alex@example.com', {
    'POST /auth/code': () => createErrorResponse(429, 'resend_cooldown'),
  });

  await waitFor(() => expect(listNavigations()).toMatchObject([CODE_ENTRY]));
});

it('stays on the form when the address is locked and no code was sent', async () => {
  const { listNavigations } = await submitEmail('alex@example.com', {
    'POST /auth/code': () => createErrorResponse(429, 'sign_in_locked'),
  });

  expect(await screen.findByText(/Too many sign-in attempts/)).toBeOnTheScreen();
  expect(listNavigations()).toEqual([]);
});

it('explains a malformed address', async () => {
  await submitEmail('alex@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  await submitEmail('alex@example.com');

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
