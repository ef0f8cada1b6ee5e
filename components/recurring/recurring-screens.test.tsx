import { screen } from '@testing-library/react-native';

import { archiveAccount } from '@/lib/accounts/account-actions';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { listRecurringPayments } from '@/lib/recurring/recurring-payments';
import { fillField, pressButton } from '@/test/planning';
import { renderScreen } from '@/test/render-screen';
import { addAccount, addRecurringPayment } from '@/test/test-store';

import { RecurringFormScreen } from './recurring-form-screen';
import { RecurringScreen } from './recurring-screen';

describe('the Recurring tab', () => {
  function renderRent() {
    return renderScreen(RecurringScreen, {
      seed: (store, accountId) => addRecurringPayment(store, { accountId }),
    });
  }

  it('pauses a payment', async () => {
    await renderRent();

    await pressButton(/^Rent/);
    await pressButton(/^Pause,/);

    expect(await screen.findByLabelText('Rent, −$10.00, Monthly, Paused')).toBeOnTheScreen();
  });

  it('shows the empty state after the last payment is deleted', async () => {
    await renderRent();

    await pressButton(/^Rent/);
    await pressButton(/^Delete,/);

    expect(await screen.findByText('Put regular payments on repeat')).toBeOnTheScreen();
  });

  it('says why a payment on an archived account cannot resume', async () => {
    await renderScreen(RecurringScreen, {
      async seed(store) {
        const accountId = await addAccount(store, { name: 'Old card' });
        await addRecurringPayment(store, { accountId });
        await store.write((writer) => archiveAccount(writer, accountId));
      },
    });

    await pressButton(/^Rent, .*Its account is archived$/);
    await pressButton(/^Resume, Old card is archived/);

    expect(await screen.findByText(/^This payment’s account is archived/)).toBeOnTheScreen();
  });
});

describe('the recurring form', () => {
  it('reads a decimal comma', async () => {
    const { store } = await renderScreen(RecurringFormScreen, { settings: { locale: 'fr' } });

    await fillField('Nom', 'Journal');
    await fillField('Montant', '4,60');
    await pressButton('Enregistrer');

    await screen.findByText('Paiement récurrent enregistré');
    expect(await listRecurringPayments(store.database.reader)).toMatchObject([
      { amountMinor: 460 },
    ]);
  });

  it('saves a draft unchanged in French', async () => {
    const draft = {
      name: 'Intérêts',
      type: 'income',
      amountMinor: 460,
      categoryId: BUILT_IN_CATEGORY_IDS.salary,
      nextDate: '2099-01-31',
    };
    const { store } = await renderScreen(RecurringFormScreen, {
      settings: { locale: 'fr' },
      params: { draft },
    });
    await screen.findByDisplayValue('4,60');

    await pressButton('Enregistrer');

    await screen.findByText('Paiement récurrent enregistré');
    expect(await listRecurringPayments(store.database.reader)).toMatchObject([draft]);
  });

  it('shows the errors of every field at once', async () => {
    await renderScreen(RecurringFormScreen, { params: { draft: { type: 'transfer' } } });

    await pressButton('Save');

    await screen.findByText('Enter a name.');
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the account that receives the money.')).toBeOnTheScreen();
  });

  it('says so when the payment was deleted', async () => {
    await renderScreen(RecurringFormScreen, { params: { recurringId: 'deleted' } });

    expect(await screen.findByText('This payment was deleted')).toBeOnTheScreen();
  });
});
