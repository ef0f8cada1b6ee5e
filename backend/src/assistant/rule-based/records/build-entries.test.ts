import { describe, expect, it } from 'vitest';
import { interpretWithRules } from '../../../../test/support/interpreter-context.js';
import type { Locale } from '../../../common/enums.js';
import type { EntryOperation } from './build-entries.js';

describe('entries', () => {
  it.each<[Locale, string, Partial<EntryOperation>]>([
    [
      'en',
      'ran 10k in 52 minutes',
      { kind: 'activity', activityKey: 'run', quantity: 10, unit: 'km', durationMinutes: 52 },
    ],
    [
      'en',
      '45 min of capoeira',
      { kind: 'activity', activityKey: 'other', quantity: 45, unit: 'min' },
    ],
    ['en', 'hiked 8 km with Ana', { kind: 'activity', people: ['Ana'] }],
    ['en', 'brunch with Ana at Blue Door', { kind: 'social', people: ['Ana'], place: 'Blue Door' }],
    ['en', 'slept 7 hours last night', { kind: 'health', quantity: 420, date: '2027-03-17' }],
    ['en', 'slept from 11 to 7', { kind: 'health', quantity: 480 }],
    ['en', 'hour and a half of tennis', { kind: 'activity', quantity: 90, unit: 'min' }],
    ['en', 'knocked out a 5k this morning', { kind: 'activity', quantity: 5, unit: 'km' }],
    ['en', 'Greg covered dinner', { kind: 'social', people: ['Greg'] }],
    ['fr', 'dîner chez Paul et Léa', { kind: 'social', people: ['Paul', 'Léa'] }],
    ['fr', 'avec le chien ce matin 3 km yürüdüm', { kind: 'activity', quantity: 3 }],
    ['en', 'Got promoted!', { kind: 'note' }],
    ['en', 'over the moon', { kind: 'mood', quantity: 5 }],
    ['en', 'not happy', { kind: 'mood', quantity: 2 }],
    ['fr', 'soupe maison ce midi', { kind: 'meal', time: '12:30' }],
    ['fr', 'mal au dos', { kind: 'health' }],
    ['tr', 'dün annemlere uğradım', { kind: 'social', date: '2027-03-16' }],
  ])('classifies %s "%s"', async (locale, text, expected) => {
    expect(await interpretWithRules(text, { locale })).toMatchObject([expected]);
  });

  it('keeps what it cannot classify as a note in the same words', async () => {
    expect(await interpretWithRules('the lift was stuck again')).toMatchObject([
      { kind: 'note', title: 'The lift was stuck again' },
    ]);
  });

  it('saves no note for the heading of a shopping list', async () => {
    expect(await interpretWithRules('Target run: shampoo 7')).toMatchObject([
      { operation: 'create_transaction' },
    ]);
  });

  it('leaves the price and the date out of a title', async () => {
    const [entry] = await interpretWithRules('on Monday coffee with Sam was $6');

    expect(entry).toMatchObject({ title: 'Coffee with Sam' });
  });

  it('saves one mood for a day', async () => {
    expect(await interpretWithRules('Exhausted but happy')).toMatchObject([
      { kind: 'mood', title: 'Exhausted but happy' },
    ]);
  });

  it('uses the stored spelling of a person whatever the Turkish letter case', async () => {
    const operations = await interpretWithRules('irem ile kahve', {
      locale: 'tr',
      personNames: ['İrem'],
    });

    expect(operations).toMatchObject([{ kind: 'social', people: ['İrem'] }]);
  });

  it.each(['going to run 10 km', "didn't go to the gym", 'too icy for my 2 mile walk'])(
    'saves nothing for "%s"',
    async (text) => {
      expect(await interpretWithRules(text)).toEqual([
        { operation: 'respond', intent: 'nothing_to_record' },
      ]);
    },
  );
});

describe('commitments', () => {
  it('sets up a recurring payment', async () => {
    expect(await interpretWithRules('Netflix 12 every month')).toMatchObject([
      { operation: 'create_recurring_payment', name: 'Netflix', amount: '12', interval: 'monthly' },
    ]);
  });

  it.each([
    ['rent 1100 every month on the 1st', '2027-04-01'],
    ['cleaner 60 every Friday', '2027-03-19'],
    ['gym 30 a month starting April 5', '2027-04-05'],
  ])('finds the next date of "%s"', async (text, nextDate) => {
    const [payment] = await interpretWithRules(text);

    expect(payment).toMatchObject({ operation: 'create_recurring_payment', nextDate });
  });

  it.each<[Locale, string, object]>([
    [
      'en',
      'I want to run 20 km a week',
      { title: 'Run 20 km a week', metric: 'distance', target: '20', period: 'week' },
    ],
    [
      'fr',
      'je veux nager 3 fois par semaine',
      { metric: 'count', target: '3', activityKey: 'swim' },
    ],
    [
      'en',
      'I want to spend less than 200 a month on taxis',
      { metric: 'amount', direction: 'at_most', category: 'taxi' },
    ],
  ])('sets the goal in %s "%s"', async (locale, text, expected) => {
    const [goal] = await interpretWithRules(text, { locale });

    expect(goal).toMatchObject({ operation: 'create_goal', ...expected });
  });
});
