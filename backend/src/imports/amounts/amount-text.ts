import { isCurrencyCode } from '../../common/money.js';
import type { AmountSign } from '../layout/segment.js';

export type SymbolPosition = 'prefix' | 'suffix';

/** One OCR reading of an amount. */
export interface AmountReading {
  /** Every digit in order, without separators. */
  digits: string;
  fractionLength: number;
  sign: AmountSign;
  /** Where a one-character currency symbol stands, recognised or not. */
  symbolPosition: SymbolPosition | null;
  hasCurrency: boolean;
}

const MINUS = /[-−–—(]|\bDR\b/;
const PLUS = /\+|\bCR\b/;
/** Signs, chevrons, and the noise that OCR reads as punctuation. */
const AFFIX_NOISE = /[-−–—+*~_=()>›»'"‘’“”.,:\s]|\b[CD]R\b/g;
const CURRENCY_LABEL = /^(?:[A-Z]{0,2}\p{Sc}|TL|DHS?|DA|DT|F?CFA|kr|zł)$/u;
const UNIT_SUFFIXES = new Set(['%', '°']);

const AMOUNT =
  /^(?<prefix>\D*)(?<integer>\d+(?:[.,'’ ]{1,2}\d{3})*)(?: ?[.,] ?(?<fraction>\d{1,2}))?(?<suffix>\D*| \d)$/;
const THREE_DECIMALS = /[.,]\d{3}$/;
const MISREAD_LIRA_CODE = /(?<=[.,]\d\d ?)[1I7]T?L$/;
const MAX_LETTER_COUNT = 5;

export function isMostlyDigits(text: string): boolean {
  return /\d/.test(text) && (text.match(/\p{L}/gu) ?? []).length <= MAX_LETTER_COUNT;
}

function isCurrencyLabel(label: string): boolean {
  return CURRENCY_LABEL.test(label) || isCurrencyCode(label);
}

function readSign(affixes: string): AmountSign {
  if (PLUS.test(affixes)) {
    return 'plus';
  }
  return MINUS.test(affixes) ? 'minus' : 'none';
}

function findSymbolPosition(prefixLabel: string, suffix: string): SymbolPosition | null {
  if (prefixLabel.length === 1) {
    return 'prefix';
  }
  return /^[^-−–—+).,]$/.test(suffix) ? 'suffix' : null;
}

/** Reads `1,250.40`, `1 250,40` and `1.250,40` alike. Returns null when `text` holds anything else. */
export function parseAmountText(text: string, minorDigits: number): AmountReading | null {
  const groups = AMOUNT.exec(text.replaceAll(/\s+/g, ' ').replace(MISREAD_LIRA_CODE, 'TL'))?.groups;
  if (!groups) {
    return null;
  }
  const { prefix = '', integer = '', fraction = '', suffix = '' } = groups;
  const prefixLabel = prefix.replaceAll(AFFIX_NOISE, '');
  const suffixLabel = suffix.replaceAll(AFFIX_NOISE, '');
  const labels = [prefixLabel, suffixLabel];
  // Any one character passes, since OCR has no model of symbols such as the lira sign.
  const hasWords = labels.some((label) => label.length > 1 && !isCurrencyLabel(label));
  if (hasWords || UNIT_SUFFIXES.has(suffixLabel)) {
    return null;
  }
  const hasThreeDecimals = minorDigits === 3 && fraction === '' && THREE_DECIMALS.test(integer);
  return {
    digits: integer.replaceAll(/\D/g, '') + fraction,
    fractionLength: hasThreeDecimals ? 3 : fraction.length,
    sign: readSign(`${prefix} ${suffix}`),
    symbolPosition: findSymbolPosition(prefixLabel, suffix.trim()),
    hasCurrency: labels.some(isCurrencyLabel),
  };
}

/** Tells money from counts, times and card digits. */
export function isMoneyReading(reading: AmountReading, minorDigits: number): boolean {
  const hasAllDecimals = minorDigits > 0 && reading.fractionLength === minorDigits;
  return reading.hasCurrency || hasAllDecimals || (minorDigits === 0 && reading.sign !== 'none');
}
