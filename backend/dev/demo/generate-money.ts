import { addMonths, getMonth } from '../../src/common/dates.js';
import { getDayOfMonth } from '../../src/recurring/schedule.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import type { DemoDataset, DemoDay } from './demo-dataset.js';
import {
  CARD_PAYMENT_NOTE,
  EXCHANGE_NOTE,
  MONTHLY_PAYMENTS,
  OCCASIONAL_PAYMENTS,
  SAVINGS_TRANSFER,
  TRIP_COSTS,
  TRIPS,
  UTILITY_BILL_NOTE,
  WITHDRAWAL_NOTE,
  type MonthlyPayment,
  type Trip,
} from './money-data.js';

const DAYS_PER_MONTH = 30;
const CARD_PAYMENT_DAY = 5;
const UTILITY_BILL_DAY = 15;
const TRIP_DAY_COUNT = 5;
const FLIGHT_BOOKING_LEAD_DAYS = 35;

function getNextDate(today: string, dayOfMonth: number): string {
  const dateInMonth = `${getMonth(today)}-${String(dayOfMonth).padStart(2, '0')}`;
  return dateInMonth > today ? dateInMonth : addMonths(dateInMonth, 1);
}

export function buildRecurringPayments(dataset: DemoDataset): NewRow<'recurringPayments'>[] {
  const buildSchedule = ({
    name,
    dollars,
    dayOfMonth,
  }: Pick<MonthlyPayment, 'name' | 'dollars' | 'dayOfMonth'>): Omit<
    NewRow<'recurringPayments'>,
    'type' | 'accountId'
  > => ({
    id: dataset.getId(`recurring:${name[0]}`),
    name: dataset.translateText(name),
    amountMinor: dataset.convertPrice(dollars),
    currency: dataset.economy.mainCurrency,
    interval: 'monthly',
    nextDate: getNextDate(dataset.options.today, dayOfMonth),
    anchorDay: dayOfMonth,
  });
  return [
    ...MONTHLY_PAYMENTS.map((payment) => ({
      ...buildSchedule(payment),
      type: payment.type,
      accountId: dataset.getId(`account:${payment.account}`),
      categoryId: dataset.getCategoryId(payment.category),
    })),
    {
      ...buildSchedule(SAVINGS_TRANSFER),
      type: 'transfer',
      accountId: dataset.getId('account:bank'),
      toAccountId: dataset.getId('account:savings'),
      toAmountMinor: dataset.convertPrice(SAVINGS_TRANSFER.dollars),
    },
  ];
}

export function addRecurringTransactions(dataset: DemoDataset, { date }: DemoDay): void {
  for (const payment of [...MONTHLY_PAYMENTS, SAVINGS_TRANSFER]) {
    if (payment.dayOfMonth !== getDayOfMonth(date)) {
      continue;
    }
    const fields = {
      amountMinor: dataset.convertPrice(payment.dollars),
      note: dataset.translateText(payment.name),
      source: 'recurring' as const,
      recurringId: dataset.getId(`recurring:${payment.name[0]}`),
    };
    if ('category' in payment) {
      const { type, account, category } = payment;
      dataset.addPayment(date, { ...fields, type, account, category });
    } else {
      dataset.addTransfer(date, { ...fields, from: 'bank', to: 'savings' });
    }
  }
}

function addRoutinePayments(dataset: DemoDataset, { date }: DemoDay): void {
  if (getDayOfMonth(date) === UTILITY_BILL_DAY) {
    const note = dataset.translateText(UTILITY_BILL_NOTE);
    const amountMinor = dataset.drawPrice([58, 104]);
    dataset.addPayment(date, { amountMinor, note, account: 'bank', category: 'utilities' });
  }
  if (getDayOfMonth(date) === CARD_PAYMENT_DAY && dataset.getBalance('card') < 0) {
    const note = dataset.translateText(CARD_PAYMENT_NOTE);
    const amountMinor = -dataset.getBalance('card');
    dataset.addTransfer(date, { amountMinor, note, from: 'bank', to: 'card', source: 'manual' });
  }
  if (dataset.getBalance('cash') < dataset.convertPrice(75)) {
    const note = dataset.translateText(WITHDRAWAL_NOTE);
    const amountMinor = dataset.convertPrice(100);
    dataset.addTransfer(date, { amountMinor, note, from: 'bank', to: 'cash' });
  }
}

function addTripDay(dataset: DemoDataset, { date, daysAgo }: DemoDay, trip: Trip): void {
  const { account, startDaysAgo } = trip;
  const rate = account === 'foreign' ? dataset.economy.foreignRate : dataset.economy.unratedRate;
  const exchangedMinor = dataset.convertPrice(trip.exchangedDollars);
  if (daysAgo === startDaysAgo + FLIGHT_BOOKING_LEAD_DAYS) {
    const note = dataset.translateText(trip.flightNote);
    const amountMinor = dataset.convertPrice(trip.flightDollars);
    dataset.addPayment(date, { amountMinor, note, account: 'card', category: 'flights' });
  }
  if (daysAgo === startDaysAgo) {
    const note = dataset.translateText(EXCHANGE_NOTE);
    const amountMinor = exchangedMinor;
    dataset.addTransfer(date, { amountMinor, note, rate, from: 'savings', to: account });
    const title = dataset.translateText(trip.journalNote);
    dataset.addEntry(date, { kind: 'note', title, time: '21:30' });
  }
  if (daysAgo <= startDaysAgo && daysAgo > startDaysAgo - TRIP_DAY_COUNT) {
    for (const { category, share, note } of TRIP_COSTS) {
      const costMinor = exchangedMinor * Number(rate) * share * dataset.random.drawNumber(0.8, 1.2);
      const amountMinor = Math.round(costMinor / 100) * 100;
      dataset.addPayment(date, {
        amountMinor,
        account,
        category,
        note: dataset.translateText(note),
      });
    }
  }
}

export function addDailyTransactions(dataset: DemoDataset, day: DemoDay): void {
  addRoutinePayments(dataset, day);
  for (const trip of TRIPS) {
    addTripDay(dataset, day, trip);
  }
  for (const { timesPerMonth, dollars, notes, ...fields } of OCCASIONAL_PAYMENTS) {
    if (dataset.random.drawBoolean(timesPerMonth / DAYS_PER_MONTH)) {
      dataset.addPayment(day.date, {
        ...fields,
        amountMinor: dataset.drawPrice(dollars),
        note: dataset.translateText(dataset.random.drawItem(notes)),
      });
    }
  }
}
