import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { fxRates } from '@/lib/database/schema';
import { listAccountBalances } from '@/lib/ledger/balances';
import type { RecordStore } from '@/lib/sync/record-store';
import { renderScreen } from '@/test/render-screen';
import { addAccount, addTransaction } from '@/test/test-store';

import { AccountFormScreen } from './account-form-screen';
import { AccountScreen } from './account-screen';
import { AccountsScreen } from './accounts-screen';

const pressLabel = async (label: string | RegExp) =>
  fireEventAsync.press(await screen.findByLabelText(label));
const fillField = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** `seed` returns the id of the account to open. */
function renderWithAccount(
  Component: ComponentType,
  seed: (store: RecordStore, defaultAccountId: string) => Promise<string>,
  locale: 'en' | 'fr' = 'en',
) {
  const params = { accountId: '' };
  return renderScreen(Component, {
    params,
    settings: { locale },
    async seed(store, defaultAccountId) {
      params.accountId = await seed(store, defaultAccountId);
    },
  });
}

async function readBalance(store: RecordStore, accountName: string) {
  const balances = await listAccountBalances(store.database.reader);
  return balances.find(({ name }) => name === accountName)?.balanceMinor;
}

describe('the accounts list', () => {
  const renderWithDirhams = () =>
    renderScreen(AccountsScreen, {
      settings: { mainCurrency: 'EUR' },
      seed: (store) =>
        addAccount(store, { name: 'Travel', currency: 'MAD', openingBalanceMinor: 85000 }),
    });

  it('marks an account that has no rate', async () => {
    await renderWithDirhams();

    expect(await screen.findByText('rate unavailable')).toBeOnTheScreen();
  });

  it('converts the account at a rate that the user enters', async () => {
    await renderWithDirhams();

    await pressLabel(/Enter a rate/);
    await fillField('Value of 1 MAD', '0.09');
    await pressLabel('Save');

    expect(await screen.findByText('≈ €76.50')).toBeOnTheScreen();
  });

  it('refuses a rate of zero', async () => {
    await renderWithDirhams();

    await pressLabel(/Enter a rate/);
    await fillField('Value of 1 MAD', '0');
    await pressLabel('Save');

    expect(await screen.findByText('Enter a rate above zero.')).toBeOnTheScreen();
  });

  it('leaves an archived account out of the total', async () => {
    await renderScreen(AccountsScreen, {
      seed: (store) => addAccount(store, { archived: true, openingBalanceMinor: 5000 }),
    });

    await screen.findByText('Archived');

    // The archived row alone.
    expect(screen.getAllByText('$50.00')).toHaveLength(1);
  });
});

describe('an account', () => {
  it('shows an incoming transfer as money received', async () => {
    await renderWithAccount(AccountScreen, async (store, accountId) => {
      const toAccountId = await addAccount(store, { name: 'Wallet' });
      await addTransaction(store, {
        type: 'transfer',
        accountId,
        toAccountId,
        toAmountMinor: 1000,
      });
      return toAccountId;
    });

    expect(await screen.findByLabelText('Transfer, Everyday → Wallet, +$10.00')).toBeOnTheScreen();
  });

  it('takes a current balance with a decimal comma', async () => {
    const { store } = await renderWithAccount(
      AccountScreen,
      async (seededStore, accountId) => {
        await addTransaction(seededStore, { accountId, type: 'income' });
        return accountId;
      },
      'fr',
    );

    await pressLabel('Ajuster le solde');
    await fillField('Solde actuel', '4,60');
    await pressLabel('Enregistrer');
    await screen.findByText('Solde mis à jour');

    expect(await readBalance(store, 'Everyday')).toBe(460);
  });

  it('offers no way to change a rate from the feed', async () => {
    await renderWithAccount(AccountScreen, async (store) => {
      const rate = { currency: 'USD', date: '2026-01-01', perEur: '1.1' };
      await store.database.reader.insert(fxRates).values(rate);
      return addAccount(store, { currency: 'EUR' });
    });

    await screen.findByText('1 EUR = 1.10 USD');

    expect(screen.queryByLabelText('Change')).toBeNull();
  });

  it('explains why the last active account cannot be archived', async () => {
    await renderWithAccount(AccountScreen, async (_store, accountId) => accountId);

    await pressLabel('Account options');
    await pressLabel('Archive account');

    expect(await screen.findByText('You need at least one active account.')).toBeOnTheScreen();
  });

  it('is restored from the archive', async () => {
    await renderWithAccount(AccountScreen, (store) => addAccount(store, { archived: true }));

    await pressLabel('Restore account');

    expect(await screen.findByLabelText('Set current balance')).toBeOnTheScreen();
  });
});

describe('the account form', () => {
  it('saves what is owed on a card as a negative balance', async () => {
    const { store } = await renderScreen(AccountFormScreen);

    await pressLabel('Card');
    await fillField('Name', 'Visa');
    await fillField('Amount owed', '412.35');
    await pressLabel('Save');
    await screen.findByText('Account saved');

    expect(await readBalance(store, 'Visa')).toBe(-41235);
  });

  it('keeps the balance of a reopened account in French', async () => {
    const { store } = await renderWithAccount(
      AccountFormScreen,
      (seededStore) => addAccount(seededStore, { name: 'Livret', openingBalanceMinor: 460 }),
      'fr',
    );
    await screen.findByDisplayValue('4,60');

    await pressLabel('Enregistrer');
    await screen.findByText('Compte enregistré');

    expect(await readBalance(store, 'Livret')).toBe(460);
  });

  it.each([
    [' ', '10', 'Give the account a name.'],
    ['Savings', 'ten', 'Enter a number, such as 12.50.'],
    ['Savings', '1.2345', 'That’s too many decimals for this currency.'],
  ])('refuses the name "%s" with the balance "%s"', async (name, balance, message) => {
    await renderScreen(AccountFormScreen);

    await fillField('Name', name);
    await fillField('Current balance', balance);
    await pressLabel('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('fixes the currency of an account that has transactions', async () => {
    await renderWithAccount(AccountFormScreen, async (store, accountId) => {
      await addTransaction(store, { accountId });
      return accountId;
    });

    await screen.findByText(/The currency is fixed/);

    expect(screen.getByLabelText(/^Currency,/)).toBeDisabled();
  });
});
