import { buildTermPattern } from '../common/term-pattern.js';
import { SECRET_LABELS, type SecretLabels } from './vocabulary/secret-labels.js';

export interface TextSpan {
  start: number;
  end: number;
}

/** Only this many characters around a value are searched for its label, which keeps masking linear. */
export const LABEL_WINDOW_LENGTH = 80;

export function buildLabelPattern(listName: keyof SecretLabels): string {
  return buildTermPattern(...SECRET_LABELS.map((labels) => labels[listName]));
}

export function findSpans(text: string, pattern: RegExp): (TextSpan & { value: string })[] {
  return [...text.matchAll(pattern)].map(({ 0: value, index }) => ({
    start: index,
    end: index + value.length,
    value,
  }));
}

export function getTextBefore(text: string, { start }: TextSpan): string {
  return text.slice(Math.max(0, start - LABEL_WINDOW_LENGTH), start);
}

export function getTextAfter(text: string, { end }: TextSpan): string {
  return text.slice(end, end + LABEL_WINDOW_LENGTH);
}

const UNIT_AFTER = new RegExp(String.raw`^ ?(?:\p{Sc}|%|${buildLabelPattern('units')})`, 'u');
const CURRENCY_BEFORE = /(?:\p{Sc}|\b(?:usd|eur|gbp|try|tl|jpy|idr|vnd|krw)) ?$/u;

/** True when a currency, a unit or a decimal part marks the number at `span` as a quantity. */
export function isQuantity(text: string, span: TextSpan): boolean {
  const textAfter = getTextAfter(text, span);
  return (
    UNIT_AFTER.test(textAfter) ||
    /^[.,:/]\d/.test(textAfter) ||
    CURRENCY_BEFORE.test(getTextBefore(text, span))
  );
}

const CONNECTOR = `(?:${buildLabelPattern('connectors')}|[:=])`;
const FILLERS = String.raw`(?:[ ,:=#°"“«(-]|${buildLabelPattern('fillers')}|${buildLabelPattern('connectors')}|(?<=\bno)\.){0,16}`;
const SAME_CLAUSE = String.raw`(?:(?!${buildLabelPattern('conjunctions')})[^.,;!?\n\d]){0,45}`;

/** Matches text that ends in a label and its link to the value: "PIN 1234", "PIN of my card is 1234". */
export function buildIntroductionPattern(listName: keyof SecretLabels): RegExp {
  const link = `(?:${SAME_CLAUSE},? ?${CONNECTOR})?${FILLERS}`;
  return new RegExp(`${buildLabelPattern(listName)}${link}$`, 'u');
}
