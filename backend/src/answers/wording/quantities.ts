import { formatMoney } from '../../common/money.js';
import { formatNumber } from '../../i18n/format.js';
import type { AnswerFigure } from '../answer-card.dto.js';
import type { AnswerContext } from '../answer.js';

const KM_PER_MILE = 1.609344;

/** A `money` value is in minor units of the main currency, `miles` in kilometres and `hours` in minutes. */
export type Unit =
  | 'money'
  | 'expense'
  | 'income'
  | 'entries'
  | 'times'
  | 'days'
  | 'km'
  | 'miles'
  | 'minutes'
  | 'hours'
  | 'steps'
  | 'mood';

const STORED_UNITS = {
  miles: { unit: 'km', divisor: KM_PER_MILE },
  hours: { unit: 'minutes', divisor: 60 },
} as const;

function getDisplayValue(value: number, unit: Unit): number {
  const divisor = unit === 'miles' || unit === 'hours' ? STORED_UNITS[unit].divisor : 1;
  return unit === 'money' || unit === 'steps'
    ? Math.round(value)
    : Math.round((value / divisor) * 100) / 100;
}

export function describeMoney(
  context: AnswerContext,
  amountMinor: number,
  currency = context.mainCurrency,
): string {
  return formatMoney({ amountMinor: Math.round(amountMinor), currency }, context.locale);
}

/** Formats `value` with its unit, such as "$42.00" or "3 times". */
export function describeQuantity(context: AnswerContext, value: number, unit: Unit): string {
  if (unit === 'money') {
    return describeMoney(context, value);
  }
  const count = getDisplayValue(value, unit);
  return `${formatNumber(count, context.locale)} ${context.t(`units.${unit}`, { count })}`;
}

/** Follows a converted `value` with the stored one, such as "2.25 hours (135 minutes)". */
export function describeExactQuantity(context: AnswerContext, value: number, unit: Unit): string {
  const text = describeQuantity(context, value, unit);
  return (unit === 'miles' || unit === 'hours') && value > 0
    ? `${text} (${describeQuantity(context, value, STORED_UNITS[unit].unit)})`
    : text;
}

export function getBarValueLabel(context: AnswerContext, value: number, unit: Unit): string {
  return unit === 'money'
    ? describeMoney(context, value)
    : formatNumber(getDisplayValue(value, unit), context.locale, 1);
}

export function createFigure(context: AnswerContext, value: number, unit: Unit): AnswerFigure {
  const count = getDisplayValue(value, unit);
  return unit === 'money'
    ? { type: 'money', amountMinor: count, currency: context.mainCurrency }
    : { type: 'number', value: count, unit: context.t(`units.${unit}`, { count }) };
}
