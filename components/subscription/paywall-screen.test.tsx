import { fireEvent, screen } from '@testing-library/react-native';

import {
  billingWithoutOffers,
  type Billing,
  type Entitlement,
  type Offer,
} from '@/lib/services/billing';
import { createErrorResponse, type ApiRoutes } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { createServerAccount } from '@/test/server-account';

import { PaywallScreen } from './paywall-screen';

const OFFERS: Offer[] = [
  { planId: 'yearly', price: { amountMinor: 4799, currency: 'USD' } },
  { planId: 'monthly', price: { amountMinor: 599, currency: 'USD' } },
];
const ENTITLEMENT: Entitlement = { planId: 'monthly', receipt: 'receipt-1' };
const PRO_ACCOUNT = createServerAccount({ tier: 'pro', proUntil: '2099-03-01T12:00:00Z' });

/** A server that grants Pro for any receipt, after `failureCount` failed verifications. */
function createRoutes(failureCount = 0): ApiRoutes {
  let attemptCount = 0;
  return {
    'GET /account': () => (attemptCount > failureCount ? PRO_ACCOUNT : createServerAccount()),
    'POST /subscriptions/verify': () =>
      ++attemptCount > failureCount
        ? PRO_ACCOUNT
        : createErrorResponse(503, 'database_unavailable'),
  };
}

function renderPaywall(billing: Partial<Billing>, routes = createRoutes()) {
  return renderScreen(PaywallScreen, {
    services: { billing: { ...billingWithoutOffers, getOffers: async () => OFFERS, ...billing } },
    routes,
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('shows a skeleton while the offers load', async () => {
  await renderPaywall({ getOffers: () => new Promise(() => undefined) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows what the yearly plan saves', async () => {
  await renderPaywall({});

  expect(await screen.findByText('Save 33%')).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  const purchase = jest.fn(async () => ENTITLEMENT);
  await renderPaywall({ purchase });

  fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
  await pressButton('Get Pro for $5.99 a month');

  expect(await screen.findByText('Pro is active until March 1, 2099')).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledWith('monthly');
});

it('says that a cancelled purchase charged nothing', async () => {
  await renderPaywall({ purchase: async () => null });

  await pressButton(/^Get Pro/);

  expect(await screen.findByText('You haven’t been charged.')).toBeOnTheScreen();
});

it('reports a failed payment', async () => {
  await renderPaywall({ purchase: () => Promise.reject(new Error('declined')) });

  await pressButton(/^Get Pro/);

  expect(await screen.findByText('The payment didn’t go through')).toBeOnTheScreen();
});

it('recovers a purchase whose verification failed', async () => {
  await renderPaywall(
    { purchase: async () => ENTITLEMENT, restore: async () => ENTITLEMENT },
    createRoutes(1),
  );
  await pressButton(/^Get Pro/);

  await pressButton('Restore my purchase');

  expect(await screen.findByText(/^Pro is active/)).toBeOnTheScreen();
});

it('credits the store’s current subscription at launch', async () => {
  await renderPaywall({ currentEntitlement: async () => ENTITLEMENT });

  expect(await screen.findByText(/Your monthly plan is managed/)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaywall({});

  await pressButton('Restore');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

it('points to referral when there are no offers', async () => {
  await renderPaywall({ getOffers: async () => [] });

  expect(await screen.findByText('Plans aren’t on sale in this version')).toBeOnTheScreen();
  expect(screen.getByText('K7M4QX2P')).toBeOnTheScreen();
});

it('sells nothing when the server cannot verify receipts', async () => {
  const account = createServerAccount({ features: { transcription: false, billing: false } });

  await renderPaywall({}, { 'GET /account': () => account });

  expect(await screen.findByText('Plans aren’t on sale in this version')).toBeOnTheScreen();
});

it('loads the offers again after a failure', async () => {
  const getOffers = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(OFFERS);
  await renderPaywall({ getOffers });

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeOnTheScreen();
});
