import { formatList } from '../../i18n/format.js';
import { getActivityName } from '../../i18n/names.js';
import { getCategoryName, type Category } from '../../ledger/category-tree.js';
import type { AnswerContext } from '../answer.js';
import type { Subject } from '../subject.js';
import type { Unit } from './quantities.js';
import { capitalizeText } from './sentences.js';

/** `action` is a verb phrase ("you ran"), and `scope` holds the other filters ("with Sam"). */
export interface SubjectPhrases {
  action: string;
  scope: string;
}

type FilterName = 'category' | 'activity' | 'kind' | 'search' | 'person' | 'place' | 'account';

const CLAUSE_KEYS: Partial<Record<Unit, 'mood' | 'recordCount' | 'duration'>> = {
  mood: 'mood',
  expense: 'recordCount',
  income: 'recordCount',
  entries: 'recordCount',
  minutes: 'duration',
  hours: 'duration',
};

/** A built-in name is a common noun within a sentence. The user's own name keeps its letter case. */
export function describeCategory({ locale }: AnswerContext, category: Category): string {
  const name = getCategoryName(category, locale);
  return 'key' in category ? name.toLocaleLowerCase(locale) : name;
}

function listFilters(context: AnswerContext, subject: Subject): [FilterName, string][] {
  const { locale, t } = context;
  const { category, additionalCategories = [], activityKey, entryKind } = subject;
  const filters: [FilterName, string | undefined][] = [
    [
      'category',
      category &&
        formatList(
          [category, ...additionalCategories].map((item) => describeCategory(context, item)),
          locale,
        ),
    ],
    ['activity', activityKey && getActivityName(activityKey, locale).toLocaleLowerCase(locale)],
    ['kind', entryKind && !activityKey ? t(`kinds.${entryKind}`) : undefined],
    ['search', subject.searchText],
    ['person', subject.person?.name],
    ['place', subject.place?.name],
    ['account', subject.account?.name],
  ];
  return filters.filter((filter): filter is [FilterName, string] => filter[1] !== undefined);
}

/** Returns the verb phrase, and the filter that it already expresses. */
function describeAction(
  { t }: AnswerContext,
  subject: Subject,
): { action: string; filterName?: FilterName } {
  if (subject.type !== 'entry') {
    return { action: t(`actions.${subject.type}`) };
  }
  if (subject.activityKey) {
    return { action: t(`actions.${subject.activityKey}`), filterName: 'activity' };
  }
  if (subject.measure === 'steps' || subject.measure === 'sleep' || subject.measure === 'mood') {
    return { action: t(`actions.${subject.measure}`), filterName: 'kind' };
  }
  if (subject.searchText) {
    return { action: t('actions.search', { name: subject.searchText }), filterName: 'search' };
  }
  if (subject.entryKind) {
    return { action: t(`actions.kinds.${subject.entryKind}`), filterName: 'kind' };
  }
  if (subject.person) {
    return { action: t('actions.person', { name: subject.person.name }), filterName: 'person' };
  }
  if (subject.place) {
    return { action: t('actions.place', { name: subject.place.name }), filterName: 'place' };
  }
  return { action: t('actions.entry') };
}

export function describeSubject(context: AnswerContext, subject: Subject): SubjectPhrases {
  const { action, filterName } = describeAction(context, subject);
  const scope = listFilters(context, subject)
    .filter(([name]) => name !== filterName && !(name === 'kind' && subject.type === 'entry'))
    .map(([filter, name]) => {
      const key = filter === 'category' && subject.type === 'income' ? 'incomeCategory' : filter;
      return context.t(`scopes.${key}`, { name });
    })
    .join(' ');
  return { action, scope };
}

/** States `quantity` for the subject, such as "you read for 40 minutes". */
export function describeMeasurement(
  context: AnswerContext,
  subject: Subject,
  quantity: string,
  unit: Unit,
): string {
  return context.t(`total.${CLAUSE_KEYS[unit] ?? 'quantity'}`, {
    ...describeSubject(context, subject),
    quantity,
  });
}

/** Returns the heading of a card, such as "Eating out · Sam". */
export function getSubjectLabel(context: AnswerContext, subject: Subject): string {
  const { measure } = subject;
  if (measure === 'steps' || measure === 'sleep' || measure === 'mood') {
    return context.t(`labels.${measure}`);
  }
  const names = listFilters(context, subject).map(([, name]) =>
    capitalizeText(name, context.locale),
  );
  return names.length > 0 ? names.join(' · ') : context.t(`labels.${subject.type}`);
}
