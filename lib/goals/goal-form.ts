import { z } from 'zod';

import type { CategoryCatalog } from '@/lib/categories/category-catalog';
import type { Goal } from '@/lib/database/schema';
import { formatQuantityInput } from '@/lib/entries/entry-form';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { formatAmountInput } from '@/lib/money/format-money';
import { parseDecimal, parseSignedAmount } from '@/lib/money/parse-amount';

import {
  getGoalSubject,
  isActivityKey,
  isCategoryType,
  isEntryKind,
  type GoalSubject,
} from './goal-subjects';
import type { GoalTemplate } from './goal-templates';

export const MAX_GOAL_TITLE_LENGTH = 80;
const MAX_QUANTITY_TARGET = 100_000;

export type GoalFields = Omit<Goal, 'id' | 'createdAt'>;

export interface GoalFormValues extends Pick<
  Goal,
  'title' | 'metric' | 'period' | 'direction' | 'categoryId'
> {
  subject: GoalSubject;
  target: string;
}

interface GoalFormContext {
  /** Of an amount target. */
  currency: string;
  locale: Locale;
}

type ParsedTarget = { target: number; error?: never } | { target?: never; error: string };

function formatTargetInput(
  { metric, target }: GoalTemplate,
  { currency, locale }: GoalFormContext,
): string {
  if (target === undefined) {
    return '';
  }
  return metric === 'amount'
    ? formatAmountInput({ amountMinor: target, currency }, locale)
    : formatQuantityInput(target, locale);
}

export function convertToGoalValues(
  source: GoalTemplate & { title: string },
  catalog: CategoryCatalog,
  context: GoalFormContext,
): GoalFormValues {
  const { title, metric, period, direction, categoryId } = source;
  const subject = getGoalSubject(source, catalog);
  const target = formatTargetInput(source, context);
  return { title, metric, period, direction, categoryId, subject, target };
}

function parseTargetNumber(
  { metric, target: text }: GoalFormValues,
  { currency, locale }: GoalFormContext,
): ParsedTarget {
  if (metric === 'amount') {
    const { amountMinor, error } = parseSignedAmount(text, currency, locale);
    return error === undefined ? { target: amountMinor } : { error: translateErrorCode(error) };
  }
  const decimal = parseDecimal(text, locale);
  if (decimal === null) {
    return { error: i18n.t('goals:errors.targetRequired') };
  }
  const target = Number(decimal);
  if (metric === 'count' && !Number.isInteger(target)) {
    return { error: i18n.t('goals:errors.targetNotWhole') };
  }
  return target > MAX_QUANTITY_TARGET
    ? { error: i18n.t('goals:errors.targetTooLarge') }
    : { target };
}

/** Only an `at_most` goal accepts zero, as in "no takeaways this week". */
function parseTarget(values: GoalFormValues, context: GoalFormContext): ParsedTarget {
  const parsed = parseTargetNumber(values, context);
  if (parsed.error !== undefined) {
    return parsed;
  }
  const isValid = values.direction === 'at_most' ? parsed.target >= 0 : parsed.target > 0;
  return isValid ? parsed : { error: i18n.t('goals:errors.targetNotPositive') };
}

/** A stored goal with no category can only mean the amount of all spending. */
export function isCategoryRequired({
  metric,
  subject,
}: Pick<GoalFormValues, 'metric' | 'subject'>): boolean {
  return subject === 'income' || (subject === 'expense' && metric === 'count');
}

export function createGoalSchema(context: GoalFormContext): z.ZodType<GoalFields, GoalFormValues> {
  return z.custom<GoalFormValues>().transform((values, { addIssue }) => {
    const { metric, period, direction, subject, categoryId } = values;
    const title = values.title.trim();
    const { target, error: targetError } = parseTarget(values, context);
    const errors = {
      title: title === '' && translateErrorCode('name_required'),
      target: targetError,
      categoryId:
        categoryId === null &&
        isCategoryRequired(values) &&
        i18n.t('goals:errors.categoryRequired'),
    };
    for (const [field, message] of Object.entries(errors)) {
      if (message) {
        addIssue({ code: 'custom', path: [field], message });
      }
    }
    if (target === undefined) {
      return z.NEVER;
    }
    return {
      title,
      metric,
      target,
      period,
      direction,
      currency: metric === 'amount' ? context.currency : null,
      activityKey: isActivityKey(subject) ? subject : null,
      entryKind: isEntryKind(subject) ? subject : null,
      categoryId: isCategoryType(subject) ? categoryId : null,
    };
  });
}
