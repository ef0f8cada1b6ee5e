import { fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { addMonths } from '@/lib/dates/calendar';
import { getLocalNow } from '@/lib/dates/local-time';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';
import { fillField, pressButton } from '@/test/planning';
import { renderScreen } from '@/test/render-screen';
import { addTransaction } from '@/test/test-store';

import { StatsScreen } from './stats-screen';

const today = getLocalNow().date;
const { eating_out: eatingOutId, coffee: coffeeId } = BUILT_IN_CATEGORY_IDS;

function TypedDatePicker({ onChange }: DateTimePickerProps) {
  return <TextInput aria-label="Typed date" onChangeText={onChange} />;
}

function renderStats() {
  return renderScreen(StatsScreen, {
    services: { dateTimePicker: { presentation: 'inline', Picker: TypedDatePicker } },
    async seed(store, accountId) {
      const fields = { accountId, date: today };
      await addTransaction(store, { ...fields, amountMinor: 2000 });
      await addTransaction(store, { ...fields, amountMinor: 6000, categoryId: eatingOutId });
      await addTransaction(store, { ...fields, amountMinor: 2000, categoryId: coffeeId });
      await addTransaction(store, { accountId, amountMinor: 20_000, date: addMonths(today, -1) });
    },
  });
}

it('describes the donut for a screen reader', async () => {
  await renderStats();

  expect(
    await screen.findByLabelText('Spent $100.00, Eating out 80%, Groceries 20%'),
  ).toBeOnTheScreen();
});

it('describes the bars for a screen reader', async () => {
  await renderStats();

  expect(await screen.findByLabelText(/^By day, \w+ \d+ \$100\.00$/)).toBeOnTheScreen();
});

it('compares with the previous period', async () => {
  await renderStats();

  expect(await screen.findByText('50% less')).toBeOnTheScreen();
});

it('moves to the previous period', async () => {
  await renderStats();

  await pressButton('Previous period');

  expect(await screen.findByLabelText('Spent $200.00, Groceries 100%')).toBeOnTheScreen();
});

it('opens only the transactions that have no subcategory from their row', async () => {
  const { listNavigations } = await renderStats();

  await pressButton(/^Eating out, \$80\.00/);
  await pressButton(/^No subcategory, \$60\.00/);

  expect(listNavigations()).toMatchObject([
    { name: 'TransactionList', params: { categoryId: eatingOutId, excludesSubcategories: true } },
  ]);
});

it('shows the empty state for a period with no income', async () => {
  await renderStats();

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Income' }));

  expect(await screen.findByText('No income in this period')).toBeOnTheScreen();
});

it('refuses a range that ends before it starts', async () => {
  await renderStats();
  await pressButton('Custom');

  await pressButton(/^To,/);
  await fillField('Typed date', '2001-01-01');
  await pressButton('Done');

  expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
});
