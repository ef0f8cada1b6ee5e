import {
  buildIntroductionPattern,
  buildLabelPattern,
  findSpans,
  getTextAfter,
  getTextBefore,
  isQuantity,
  type TextSpan,
} from './secret-patterns.js';
import { WORD_END, WORD_START } from '../common/term-pattern.js';

const MIN_LABELLED_DIGIT_COUNT = 3;
const MIN_DOCUMENT_DIGIT_COUNT = 8;
const MIN_UNLABELLED_DIGIT_COUNT = 9;

/** Layouts that identify a number with no label. */
const IDENTIFIER_FORMATS = new RegExp(
  `${WORD_START}(?:${[
    // IBAN
    String.raw`[a-z]{2}\d{2}[ -]?[a-z\d]{4}(?:[ -]?(?=[a-z]{0,3}\d)[a-z\d]{4}){2,7}(?:[ -]?\d[a-z\d]{0,2})?`,
    // American Express card
    String.raw`3[47]\d{2}[ .-]\d{6}[ .-]\d{5}`,
    // US social security number
    String.raw`\d{3}-\d{2}-\d{4}`,
    // Canadian social insurance number, where it cannot be an amount
    String.raw`(?<!\d[ .,])0\d{2} \d{3} \d{3}|\d{3}-\d{3}-\d{3}`,
    // French social security number
    String.raw`[12][ .]\d{2}[ .](?:0\d|1[0-2])[ .]\d[\dab][ .]\d{3}[ .]\d{3}(?:[ .]\d{2})?`,
    // UK national insurance number
    String.raw`[a-z]{2} ?\d{2} ?\d{2} ?\d{2} ?[b-d]|[a-z]{2}\d{6}a`,
    // Passport, identity card and driving licence numbers
    String.raw`(?!tl)[a-z]{1,2}\d{7,14}|\d{2}[a-z]{2}\d{5}|[a-z]\d{2}[a-z]\d{5}|[a-z]\d{3,4}(?:-\d{2,5}){2,4}`,
  ].join('|')})${WORD_END}`,
  'gu',
);

const DIGIT_GROUPS = /(?<![\p{L}\p{N}]|\d[.,:/])\d+(?:(?: {1,2}| ?- ?|\.(?=\d{4}))\d+)*/gu;
const ALPHANUMERIC_CODE = /(?<![\p{L}\p{N}])(?=[a-z]{0,8}\d)(?=\d{0,16}[a-z])[a-z\d]{6,34}/gu;
const PUNCTUATED_NUMBER = /(?<![\d./-])\d+(?:[./-]\d+){3,8}/g;
const THOUSANDS_GROUPING = /^[1-9]\d{0,2}(?: \d{3})+$/;
const CALENDAR_DATE = /^(?:\d{4}-\d{2}-\d{2}|\d{1,2}-\d{1,2}-\d{4})(?: |$)/;

const NUMBER_INTRODUCTION = buildIntroductionPattern('numberLabels');
const DOCUMENT_INTRODUCTION = buildIntroductionPattern('documentLabels');
const TRAILING_LABEL = new RegExp(`^ ${buildLabelPattern('trailingLabels')}`, 'u');

function countDigits(value: string): number {
  return value.replaceAll(/\D/g, '').length;
}

function isPriceOrYear(group: string): boolean {
  return /^(?:[1-9]\d{2}[059]|(?:19|20)\d{2})$/.test(group);
}

/** A list of four-digit prices has the same layout, so round groups alone do not count. */
function hasCardLayout(value: string): boolean {
  const groups = /(?<!\d)\d{4}(?:\D+\d{4}(?!\d)){2,}/.exec(value)?.[0].split(/\D+/) ?? [];
  const hasListLayout = groups.length < 4 && /^[1-9]\d*(?: [1-9]\d*)*$/.test(value);
  return !hasListLayout && !groups.every(isPriceOrYear);
}

function hasLongDigitRun(value: string): boolean {
  return value
    .split(/\D+/)
    .some((run) => run.length >= MIN_UNLABELLED_DIGIT_COUNT && !/^[1-9]\d{0,8}0{4}$/.test(run));
}

function hasNumberLabel(text: string, span: TextSpan): boolean {
  return (
    NUMBER_INTRODUCTION.test(getTextBefore(text, span)) ||
    TRAILING_LABEL.test(getTextAfter(text, span))
  );
}

function isSecretNumber(text: string, span: TextSpan & { value: string }): boolean {
  const { value } = span;
  const digitCount = countDigits(value);
  if (digitCount < MIN_LABELLED_DIGIT_COUNT || CALENDAR_DATE.test(value)) {
    return false;
  }
  if (hasCardLayout(value)) {
    return true;
  }
  if (isQuantity(text, span)) {
    return false;
  }
  if (hasLongDigitRun(value) || hasNumberLabel(text, span)) {
    return true;
  }
  const isTooLongForPrice =
    digitCount >= MIN_DOCUMENT_DIGIT_COUNT &&
    !THOUSANDS_GROUPING.test(value) &&
    !value.endsWith('000');
  const isPartlyHidden = /^ ?(?:\*{2}|x{3})/.test(getTextAfter(text, span));
  return (
    (isTooLongForPrice || isPartlyHidden) && DOCUMENT_INTRODUCTION.test(getTextBefore(text, span))
  );
}

/** A serial such as "EH482913" after its label, but not an amount such as "1200tl" or "usd150". */
function isDocumentCode(text: string, span: TextSpan & { value: string }): boolean {
  return (
    !/^(?:\d+[a-z]+|(?:[a-z]{3}|tl)\d{1,5}|\d+[eh]\d{2})$/.test(span.value) &&
    (hasNumberLabel(text, span) || DOCUMENT_INTRODUCTION.test(getTextBefore(text, span)))
  );
}

/** Leaves out an amount that directly follows a card number: "4111 1111 1111 1111 45,90 €". */
function trimTrailingAmount(text: string, span: TextSpan & { value: string }): TextSpan {
  const amountLength = isQuantity(text, span) ? / \d{1,3}$/.exec(span.value)?.[0].length : 0;
  return { start: span.start, end: span.end - (amountLength ?? 0) };
}

/** Finds card, account and government ID numbers and PINs in normalised `text`. */
export function findSecretNumbers(text: string): TextSpan[] {
  return [
    ...findSpans(text, IDENTIFIER_FORMATS),
    ...findSpans(text, DIGIT_GROUPS)
      .filter((span) => isSecretNumber(text, span))
      .map((span) => trimTrailingAmount(text, span)),
    ...findSpans(text, ALPHANUMERIC_CODE).filter((span) => isDocumentCode(text, span)),
    ...findSpans(text, PUNCTUATED_NUMBER).filter((span) => hasNumberLabel(text, span)),
  ];
}
