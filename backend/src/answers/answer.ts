import type { Locale, Tier } from '../common/enums.js';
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
