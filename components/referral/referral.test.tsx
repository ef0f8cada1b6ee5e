import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createErrorResponse } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { createServerAccount } from '@/test/server-account';

import { RedeemReferralSheet } from './redeem-referral-sheet';
import { ReferralCard } from './referral-card';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderCard(status = 'eligible') {
  const account = createServerAccount();
  return renderScreen(ReferralCard, {
    routes: { 'GET /account': () => ({ ...account, referral: { ...account.referral, status } }) },
  });
}

function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Your friend’s code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Redeem code' }));
}

it('copies the code', async () => {
  await renderCard();

  fireEvent.press(await screen.findByRole('button', { name: /^Copy your code/ }));

  expect(await screen.findByText('Code copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith('K7M4QX2P');
});

it('shares an invitation with the code', async () => {
  const { services } = await renderCard();
  jest.mocked(services.files.shareText).mockResolvedValue();

  fireEvent.press(await screen.findByRole('button', { name: 'Invite' }));

  await waitFor(() =>
    expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4QX2P')),
  );
});

it.each(['pending', 'rewarded', 'closed'])(
  'offers no redemption when the status is %s',
  async (status) => {
    await renderCard(status);

    await screen.findByText('K7M4QX2P');

    expect(screen.queryByRole('button', { name: /Redeem it/ })).toBeNull();
  },
);

it('refuses a code of the wrong length', async () => {
  await renderScreen(RedeemReferralSheet);

  submitCode('K7M4');

  expect(await screen.findByText('A code has 8 letters and digits.')).toBeOnTheScreen();
});

it.each([
  ['referral_code_own', /your own code/],
  ['referral_code_unknown', /don’t know that code/],
  ['referral_already_redeemed', /already redeemed/],
  ['referral_window_closed', /can only be redeemed in your first 7 days/],
])('explains the refusal %s', async (code, message) => {
  await renderScreen(RedeemReferralSheet, {
    routes: { 'POST /referrals/redeem': () => createErrorResponse(422, code) },
  });

  submitCode('K7M4QX2P');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
