import type { TFunction } from 'i18next';
import type { Locale, Tier } from '../common/enums.js';
import type { Database } from '../database/database.js';
import { getTranslator } from '../i18n/translator.js';
import type { AnswerCard } from './answer-card.dto.js';

export interface AnswerOptions {
  locale: Locale;
  mainCurrency: string;
  /** The user's local date. */
  today: string;
  tier: Tier;
  shareHealthWithAI: boolean;
  shareLocationWithAI: boolean;
}

export interface Answer {
  text: string;
  card: AnswerCard | null;
  /** Whether the answer counts toward the daily quota. A refusal does not. */
  isCounted: boolean;
}

export interface AnswerContext extends AnswerOptions {
  database: Database;
  userId: string;
  t: TFunction<'answers'>;
}

/** An answer before the word limit applies. The most important sentence is first. */
export interface AnswerDraft {
  sentences: string[];
  card: AnswerCard | null;
}

export function createAnswerContext(
  database: Database,
  userId: string,
  options: AnswerOptions,
): AnswerContext {
  return { ...options, database, userId, t: getTranslator(options.locale, 'answers') };
}
