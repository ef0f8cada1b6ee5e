import type { BuiltInCategoryKey } from '../categories/built-in-categories.js';
import type { ActivityKey, Locale } from '../common/enums.js';
import { getTranslator } from './translator.js';

export function getBuiltInCategoryName(key: BuiltInCategoryKey, locale: Locale): string {
  return getTranslator(locale, 'categories')(`builtIn.${key}`);
}

export function getActivityName(key: ActivityKey, locale: Locale): string {
  return getTranslator(locale, 'categories')(`activities.${key}`);
}
