import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { CategoryCatalog } from '@/lib/categories/category-catalog';

import { convertToGoalValues, createGoalSchema, type GoalFormValues } from './goal-form';
import { GOAL_TEMPLATES, TEMPLATE_KEYS } from './goal-templates';

const CONTEXT = { currency: 'EUR', locale: 'fr' } as const;
const catalog = new CategoryCatalog([], String);
const VALUES = convertToGoalValues({ ...GOAL_TEMPLATES.gym, title: 'Gym' }, catalog, CONTEXT);

function parseValues(values: Partial<GoalFormValues>) {
  return createGoalSchema(CONTEXT).safeParse({ ...VALUES, ...values });
}

it.each(TEMPLATE_KEYS)('saves the %s template as it is defined', (key) => {
  const template = { target: 12_050, ...GOAL_TEMPLATES[key], title: 'Title' };

  const { data } = parseValues(convertToGoalValues(template, catalog, CONTEXT));

  expect(data).toMatchObject(template);
});

it('stores an amount in minor units with its currency', () => {
  const { data } = parseValues({ metric: 'amount', subject: 'expense', target: '120,50' });

  expect(data).toMatchObject({ target: 12_050, currency: 'EUR', activityKey: null });
});

it('accepts zero for an at-most goal', () => {
  expect(parseValues({ direction: 'at_most', target: '0' }).data?.target).toBe(0);
});

it('omits the category of a goal that counts entries', () => {
  expect(parseValues({ categoryId: BUILT_IN_CATEGORY_IDS.coffee }).data?.categoryId).toBeNull();
});

it.each<[string, Partial<GoalFormValues>]>([
  ['title', { title: '  ' }],
  ['target', { target: '' }],
  ['target', { target: '0' }],
  ['target', { target: '2,5' }],
  ['target', { target: '1000001' }],
  ['target', { target: '-1', direction: 'at_most' }],
  ['categoryId', { subject: 'expense' }],
  ['categoryId', { metric: 'amount', subject: 'income' }],
])('reports an error at %s for %j', (field, values) => {
  expect(parseValues(values).error?.issues).toMatchObject([{ path: [field] }]);
});
