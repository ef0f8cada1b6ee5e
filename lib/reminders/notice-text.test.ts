import fc from 'fast-check';

import { LOCALES } from '@/lib/i18n/languages';
import { formatMoney } from '@/lib/money/format-money';

import { containsAmount } from './contains-amount';
import { EMPTY_HISTORY, planNotices } from './plan-notices';
import { REMINDER_KINDS } from './reminder-switches';

it.each([
  'Save $500',
  'Save 500',
  'Save 5k',
  'Under 50/day',
  '20 km for 3 EUR',
  'Épargner 1 200,50 €',
  'Mettre cinquante balles de côté',
  'Save five hundred',
  'Save a grand',
  'Owes me one zloty',
  'Ayda beşyüzlira biriktir',
  'İKİ BİN BİRİKTİR',
  'Save ５００',
  'Save ٥٠٠',
  'Ten eu\u200Bros',
])('finds an amount in "%s"', (text) => {
  expect(containsAmount(text)).toBe(true);
});

it.each([
  'Run 20 km',
  'Run 7.5km',
  'Read 90 minutes',
  'Yoga three times a week',
  'Go on a walk',
  'Courir 3 fois par semaine',
  'Haftada iki kez yüzme',
  'Eating out limit',
  'Mark',
  'Ellie',
])('finds no amount in "%s"', (text) => {
  expect(containsAmount(text)).toBe(false);
});

const localeArbitrary = fc.constantFrom(...LOCALES);
const formattedAmount = fc
  .tuple(
    fc.nat(10 ** 9),
    fc.constantFrom('USD', 'EUR', 'TRY', 'JPY', 'CHF', 'PLN', 'KWD'),
    localeArbitrary,
  )
  .map(([amountMinor, currency, locale]) => formatMoney({ amountMinor, currency }, locale));
const typedAmount = fc
  .tuple(
    fc.oneof(fc.nat().map(String), fc.constantFrom('fifty', 'Two hundred', 'vingt', 'beş yüz')),
    fc.constantFrom(
      '$',
      '€',
      ' ₺',
      ' dollars',
      ' EUROS',
      ' lira',
      ' TL',
      ' bucks',
      ' kr',
      ' zł',
      ' yen',
    ),
  )
  .map((parts) => parts.join(''));
const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom(...'abc km 12'), fc.string({ unit: 'grapheme', maxLength: 1 })),
});

it('plans no notice that holds an amount, whatever the user typed around it', () => {
  const property = fc.property(
    anyText,
    fc.oneof(formattedAmount, typedAmount),
    anyText,
    localeArbitrary,
    (prefix, amount, suffix, locale) => {
      const name = `${prefix} ${amount} ${suffix}`;

      const { notices } = planNotices({
        facts: {
          reachedGoals: [{ id: 'goal', title: name, periodStart: '2027-03-01' }],
          budgets: [
            { categoryId: 'first', categoryName: name, level: 'warning' },
            { categoryId: 'second', categoryName: name, level: 'exceeded' },
          ],
          people: [
            {
              id: 'person',
              name,
              remindersMuted: false,
              lastSeenDate: '2027-01-01',
              entryCount: 1,
            },
          ],
          habits: [{ id: 'habit', title: name, time: '08:00', weekdays: [1], active: true }],
        },
        enabledKinds: REMINDER_KINDS,
        history: { ...EMPTY_HISTORY, enabledKinds: REMINDER_KINDS },
        now: new Date('2027-03-03T12:00Z'),
        timeZone: 'UTC',
        locale,
      });

      const text = notices.map(({ title, body }) => `${title} ${body}`).join(' ');
      expect(new Set(notices.map(({ title }) => title)).size).toBe(5);
      expect(text).not.toContain(amount);
      expect(text).not.toMatch(/[\p{N}\p{Sc}]/u);
    },
  );

  fc.assert(property, { seed: 20_270_303, numRuns: 300 });
});
