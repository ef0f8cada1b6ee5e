import { describe, expect, it } from 'vitest';
import { normalizeText } from '../../../common/text.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';
import type { Query } from '../../query.js';
import { splitPhrases } from '../lexicon/vocabulary.js';
import { interpretQuestion } from './interpret-question.js';
import { ENGLISH_QUESTION_VOCABULARY } from './vocabulary/en.js';
import { FRENCH_QUESTION_VOCABULARY } from './vocabulary/fr.js';
import { TURKISH_QUESTION_VOCABULARY } from './vocabulary/tr.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };

const CONTEXT: InterpreterContext = {
  locale: 'en',
  mainCurrency: 'USD',
  today: '2027-03-17',
  localTime: '18:30',
  accounts: [
    { id: 'main', name: 'Everyday', kind: 'bank', currency: 'USD', isDefault: true },
    { id: 'purse', name: 'Purse', kind: 'cash', currency: 'USD', isDefault: false },
  ],
  customCategories: [{ id: 'garden', name: 'Garden', type: 'expense' }],
  categoryRules: [],
  personNames: ['Maya', 'İrem'],
  placeLabels: ['Blue Door'],
  goals: [],
  memoryNotes: [],
  previousTurn: null,
};

function interpretText(text: string, previousQuery?: Query): Operation | undefined {
  const previousTurn = previousQuery
    ? { records: [], query: previousQuery, requestedDetail: null }
    : null;
  return interpretQuestion(text, { ...CONTEXT, previousTurn })?.[0];
}

describe('interpretQuestion', () => {
  it.each<[string, Partial<Query>]>([
    ['how much on taxis', { metric: 'total', subject: 'expense', category: 'taxi', period: MARCH }],
    ['garden spending last month', { category: 'garden', period: FEBRUARY }],
    ['how much on the gym', { subject: 'expense', category: 'fitness' }],
    ['how much did I spend at Zorblat', { searchText: 'Zorblat' }],
    ['what do I spend when I see Maya?', { subject: 'expense', person: 'Maya' }],
    [
      'how many times did I go to Blue Door',
      { metric: 'count', subject: 'entry', place: 'Blue Door' },
    ],
    [
      'how many hours did I spend reading',
      { activityKey: 'read', measure: 'duration', displayUnit: 'hours' },
    ],
    ['did I spend more than last month', { period: MARCH, comparisonPeriod: FEBRUARY }],
    ['how much did I spend on grocreies', { category: 'groceries' }],
    ['where does my money go', { metric: 'top', groupBy: 'category' }],
    ['how much was my last salary', { metric: 'latest', subject: 'income' }],
    ['combien de loyer en fevrier', { metric: 'total', category: 'rent', period: FEBRUARY }],
    ['combien de cafés ce mois-ci', { metric: 'count', category: 'coffee' }],
    ['jai combien en liquide', { metric: 'balance', accountId: 'purse' }],
    ['il me reste combien', { metric: 'budget_left' }],
    ['iremle en son ne zaman gorustum', { metric: 'last_time', person: 'İrem' }],
    ['haftada kaç kez koşuyorum', { metric: 'average', averagePer: 'week', activityKey: 'run' }],
    ['rent paid this year', { metric: 'total', category: 'rent' }],
    ['give me my walking distance', { activityKey: 'walk', measure: 'distance' }],
    ['total bike rides this year', { metric: 'count', activityKey: 'cycle' }],
    ['how much did I spend at Target', { searchText: 'Target' }],
    ['how much is my water bill', { metric: 'latest', searchText: 'water bill' }],
    ['how much did I make at Zorblat', { subject: 'income', searchText: 'Zorblat' }],
    ['could you enlighten me how much I spent', { metric: 'total', period: MARCH }],
    ['how much did I guzzle on coffee', { category: 'coffee' }],
    ['quelle distance ai-je marchée', { activityKey: 'walk' }],
    ['bu ay nekdr harcadım', { metric: 'total', period: MARCH }],
    ['bu ay ne kadar biriktirdim', { metric: 'net', period: MARCH }],
  ])('maps "%s"', (text, query) => {
    expect(interpretText(text)).toMatchObject({ operation: 'run_query', query });
  });

  it.each([
    ['how much in the last 7 days', '2027-03-11', '2027-03-17'],
    ['how much in November', '2026-11-01', '2026-11-30'],
    ['how much on March 25', '2026-03-25', '2026-03-25'],
    ['how much on Wednesday', '2027-03-10', '2027-03-10'],
    ['how much from December 20 to January 5', '2026-12-20', '2027-01-05'],
    ['how much from March to June 2025', '2025-03-01', '2025-06-30'],
    ['how much in February 2024', '2024-02-01', '2024-02-29'],
    ['how much last quarter', '2026-10-01', '2026-12-31'],
    ['how much 2 days ago', '2027-03-15', '2027-03-15'],
    ['how much this weekend', '2027-03-13', '2027-03-14'],
    ['how much in the week of March 3', '2027-03-01', '2027-03-07'],
    ['combien au troisième trimestre', '2026-07-01', '2026-09-30'],
    ['combien du 1er au 15 février', '2027-02-01', '2027-02-15'],
    ['combien le week-end dernier', '2027-03-13', '2027-03-14'],
    ['combien il y a deux semaines', '2027-03-01', '2027-03-07'],
    ['yılbaşından beri ne kadar harcadım', '2027-01-01', '2027-03-17'],
    ['şubatın ilk haftası ne kadar harcadım', '2027-02-01', '2027-02-07'],
  ])('reads the period of "%s"', (text, from, to) => {
    expect(interpretText(text)).toMatchObject({ query: { period: { from, to } } });
  });

  it.each<[string, Partial<Query>]>([
    ['and last month?', { category: 'taxi', period: FEBRUARY }],
    ['et en février ?', { category: 'taxi', period: FEBRUARY }],
    ['peki kahve?', { category: 'coffee', period: MARCH }],
    ['how many times?', { metric: 'count', category: 'taxi', period: MARCH }],
  ])('completes the follow-up "%s" from the previous query', (text, query) => {
    const previousQuery: Query = {
      metric: 'total',
      subject: 'expense',
      category: 'taxi',
      period: MARCH,
    };

    expect(interpretText(text, previousQuery)).toMatchObject({ query });
  });

  it('counts "the month before" from the month that was asked about', () => {
    const previousQuery: Query = { metric: 'total', subject: 'expense', period: FEBRUARY };

    expect(interpretText('and the month before?', previousQuery)).toMatchObject({
      query: { period: { from: '2027-01-01', to: '2027-01-31' } },
    });
  });

  it('gives no figure for a follow-up that the previous metric cannot take', () => {
    const previousQuery: Query = { metric: 'balance', subject: 'expense' };

    expect(interpretText('and last month?', previousQuery)).toMatchObject({
      intent: 'unsupported_question',
    });
  });

  it.each([
    ['How can I save more?', 'saving'],
    ['how am I doing', 'overview'],
    ['Comment mieux dormir ?', 'wellbeing'],
    ['nasıl para biriktirebilirim', 'saving'],
    ['nasıl daha iyi uyuyabilirim', 'wellbeing'],
  ])('reads "%s" as a request for coaching', (text, topic) => {
    expect(interpretText(text)).toEqual({ operation: 'give_coaching', topic });
  });

  it.each([
    'How much did I spend except rent?',
    'How much will I spend next month?',
    'How much did I spend on February 30?',
    'How much did I spend on weekends?',
    'How much did I spend at the end of January?',
    'How many people did I see?',
    'What was my balance yesterday?',
    'How do I bake bread?',
    'How much did I spend on organic groceries?',
    'How many times did I skip the gym?',
    'how many pesos in a dollar',
    'how much do I have in my zorblat account',
    'is there enough in my account for new skis',
    'what is 11 yen in pounds',
    'zorblat bank account balance',
    'how do I find out when my rent is due?',
    'Bu ay kaç gün yüzmedim?',
    'Combien pèse un éléphant ?',
    'Kira hariç ne kadar harcadım?',
  ])('gives no figure for "%s"', (text) => {
    expect(interpretText(text)).toEqual({ operation: 'respond', intent: 'unsupported_question' });
  });

  it.each([
    'rent 2025',
    'lunch 12?',
    'hit my goal today',
    'best day ever',
    "I'd like to run more",
    'can you log a run today?',
    'I usually get a latte',
    'hedefim nisanda maraton koşmak',
    "Mon objectif est d'économiser pour un voyage",
    'I spend most of my time reading',
    'je cours depuis mars',
    'did my workout',
    'my commute is normally by ferry',
    'it is my custom to nap',
    'arkadaşım tavsiye etti',
    'when I got home I ran',
    'paid rent this month',
    "c'est lui qui a payé",
    'ne güzel bir gün',
    'Naz ile study date yaptık',
    "that's what the burrito cost me",
    'bugün hiç para harcamadım',
  ])('leaves "%s" to the other interpreters', (text) => {
    expect(interpretText(text)).toBeUndefined();
  });
});

describe('the question vocabulary', () => {
  it.each([ENGLISH_QUESTION_VOCABULARY, FRENCH_QUESTION_VOCABULARY, TURKISH_QUESTION_VOCABULARY])(
    'gives no phrase two meanings once accents are folded (%#)',
    ({ cues, categories, activities }) => {
      const phrases = [...cues, ...categories, ...activities].flatMap(([, list]) => [
        ...new Set(splitPhrases(list).map(normalizeText)),
      ]);

      expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
    },
  );
});
