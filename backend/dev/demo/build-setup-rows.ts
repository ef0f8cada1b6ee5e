import { addMonths, getMonth } from '../../src/common/dates.js';
import type { MemoryGroup } from '../../src/common/enums.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import type { DemoCategoryKey, DemoDataset } from './demo-dataset.js';
import {
  ACCOUNTS,
  CUSTOM_CATEGORY_NAME,
  PEOPLE,
  PLACES,
  type AccountKey,
  type DemoText,
} from './demo-profile.js';

const BUDGETS: readonly { dollars: number; monthsAgo: number; category?: DemoCategoryKey }[] = [
  { dollars: 2700, monthsAgo: 14 },
  { dollars: 2850, monthsAgo: 5 },
  { dollars: 450, monthsAgo: 8, category: 'groceries' },
  { dollars: 300, monthsAgo: 8, category: 'eating_out' },
  { dollars: 160, monthsAgo: 3, category: 'transport' },
];

// prettier-ignore
const GOALS: readonly (Omit<NewRow<'goals'>, 'title'> & { title: DemoText })[] = [
  { title: ['Run 20 km a week', 'Courir 20 km par semaine', 'Haftada 20 km koş'], metric: 'distance', target: 20, period: 'week', activityKey: 'run' },
  { title: ['Read 90 minutes a week', 'Lire 90 minutes par semaine', 'Haftada 90 dakika oku'], metric: 'minutes', target: 90, period: 'week', activityKey: 'read' },
  { title: ['See friends 10 times a month', 'Voir des amis 10 fois par mois', 'Ayda 10 kez arkadaşlarla buluş'], metric: 'count', target: 10, period: 'month', entryKind: 'social' },
];
const SPENDING_GOAL_TITLE: DemoText = [
  'Spend less on coffee',
  'Moins de cafés',
  'Kahveye daha az harca',
];
const REMINDER_TITLE: DemoText = ['Read before bed', 'Lire avant de dormir', 'Yatmadan önce oku'];

// prettier-ignore
const MEMORY_NOTES: readonly [MemoryGroup, DemoText][] = [
  ['habit', ['I run on Mondays, Wednesdays and Saturdays', 'Je cours le lundi, le mercredi et le samedi', 'Pazartesi, çarşamba ve cumartesi günleri koşuyorum']],
  ['habit', ['I usually read before bed', 'Je lis souvent avant de dormir', 'Genelde yatmadan önce kitap okurum']],
  ['goal', ['I’m training for a half marathon', 'Je m’entraîne pour un semi-marathon', 'Yarı maratona hazırlanıyorum']],
  ['goal', ['I’m saving for a trip to Japan', 'J’économise pour un voyage au Japon', 'Japonya gezisi için para biriktiriyorum']],
  ['person', ['Sam is my best friend', 'Léa est ma meilleure amie', 'Ayşe en yakın arkadaşım']],
  ['person', ['My sister Maya’s birthday is on May 14', 'L’anniversaire de ma sœur Camille est le 14 mai', 'Kardeşim Elif’in doğum günü 14 Mayıs']],
  ['person', ['My colleague Priya loves climbing', 'Mon collègue Karim adore l’escalade', 'İş arkadaşım Mert tırmanışı çok seviyor']],
];

export function buildAccounts(dataset: DemoDataset): NewRow<'accounts'>[] {
  return (Object.keys(ACCOUNTS) as AccountKey[]).map((key) => ({
    id: dataset.getId(`account:${key}`),
    name: dataset.translateText(ACCOUNTS[key].name),
    kind: ACCOUNTS[key].kind,
    currency: dataset.getCurrency(key),
    openingBalanceMinor: dataset.convertPrice(ACCOUNTS[key].opening),
  }));
}

export function buildCustomCategory(dataset: DemoDataset): NewRow<'categories'> {
  return {
    id: dataset.getCategoryId('custom'),
    name: dataset.translateText(CUSTOM_CATEGORY_NAME),
    type: 'expense',
    icon: 'photo-camera',
    hue: 'teal',
  };
}

export function buildPeople(dataset: DemoDataset): NewRow<'people'>[] {
  return Object.entries(PEOPLE).map(([key, name]) => ({
    id: dataset.getId(`person:${key}`),
    name: dataset.translateText(name),
  }));
}

export function buildPlaces(dataset: DemoDataset): NewRow<'places'>[] {
  return Object.entries(PLACES).map(([key, label]) => ({
    id: dataset.getId(`place:${key}`),
    label: dataset.translateText(label),
  }));
}

export function buildBudgets(dataset: DemoDataset): NewRow<'budgets'>[] {
  return BUDGETS.map(({ dollars, monthsAgo, category }) => ({
    amountMinor: dataset.convertPrice(dollars),
    currency: dataset.economy.mainCurrency,
    effectiveMonth: getMonth(addMonths(dataset.options.today, -monthsAgo)),
    categoryId: category ? dataset.getCategoryId(category) : null,
  }));
}

export function buildGoals(dataset: DemoDataset): NewRow<'goals'>[] {
  const createdAt = dataset.getInstant(addMonths(dataset.options.today, -6), '09:00');
  return [
    ...GOALS.map((goal) => ({ ...goal, title: dataset.translateText(goal.title), createdAt })),
    {
      title: dataset.translateText(SPENDING_GOAL_TITLE),
      metric: 'amount',
      target: dataset.convertPrice(80),
      currency: dataset.economy.mainCurrency,
      period: 'month',
      direction: 'at_most',
      categoryId: dataset.getCategoryId('coffee'),
      createdAt,
    },
  ];
}

export function buildHabitReminder(dataset: DemoDataset): NewRow<'habitReminders'> {
  return { title: dataset.translateText(REMINDER_TITLE), time: '21:30', weekdays: [1, 2, 3, 4, 7] };
}

export function buildMemoryNotes(dataset: DemoDataset): NewRow<'memoryNotes'>[] {
  return MEMORY_NOTES.map(([group, text], index) => ({
    group,
    text: dataset.translateText(text),
    updatedAt: dataset.getInstant(addMonths(dataset.options.today, -1 - index), '20:00'),
  }));
}
