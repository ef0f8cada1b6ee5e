import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { accounts, budgets, settings } from '@/lib/database/schema';
import type { Locale } from '@/lib/i18n/languages';
import { createHealthSource } from '@/test/data-sources';
import { renderScreen } from '@/test/render-screen';

import { OnboardingScreen } from './onboarding-screen';

function renderBudgetStep(mainCurrency: string, locale: Locale = 'en') {
  return renderScreen(OnboardingScreen, {
    params: { stepIndex: 2, answers: { mainCurrency } },
    settings: { locale, onboardedAt: null, defaultAccountId: null },
  });
}

it('switches the language as soon as one is chosen', async () => {
  await renderScreen(OnboardingScreen, { params: { stepIndex: 0, answers: {} } });

  fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));

  expect(await screen.findByText('Hangi dili tercih edersin?')).toBeOnTheScreen();
});

it('creates a default account in the main currency when the budget is skipped', async () => {
  const { store } = await renderBudgetStep('CAD');

  fireEvent.press(screen.getByRole('button', { name: 'Skip for now' }));

  await waitFor(async () => {
    const storedSettings = await store.database.reader.select().from(settings).get();
    expect(storedSettings).toMatchObject({ mainCurrency: 'CAD', onboardedAt: expect.any(String) });
    expect(await store.database.reader.select().from(accounts)).toContainEqual(
      expect.objectContaining({ id: storedSettings?.defaultAccountId, currency: 'CAD' }),
    );
  });
});

it('reads a budget typed with a decimal comma', async () => {
  const { store } = await renderBudgetStep('EUR', 'fr');

  fireEvent.changeText(screen.getByLabelText('Budget mensuel'), '1 250,40');
  fireEvent.press(screen.getByRole('button', { name: 'Définir le budget' }));

  await waitFor(async () =>
    expect(await store.database.reader.select().from(budgets)).toMatchObject([
      { amountMinor: 125040, currency: 'EUR' },
    ]),
  );
});

it('refuses decimals in a currency that has none', async () => {
  await renderBudgetStep('JPY');

  fireEvent.changeText(screen.getByLabelText('Monthly budget'), '780.5');
  fireEvent.press(screen.getByRole('button', { name: 'Set budget' }));

  expect(await screen.findByText(/too many decimals/)).toBeOnTheScreen();
});

it('stays on the health step with a note when the permission is denied', async () => {
  await renderScreen(OnboardingScreen, {
    params: { stepIndex: 3, answers: {} },
    services: { health: createHealthSource({ isGranted: false }) },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on health sync' }));

  expect(await screen.findByText('Health access is off')).toBeOnTheScreen();
});
