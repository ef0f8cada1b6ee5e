import { MAX_AMOUNT_MINOR } from '../../common/money.js';
import { findMaximum } from '../statistics.js';
import type { AmountReading, SymbolPosition } from './amount-text.js';

/** How the amounts of one screenshot are written. */
export interface AmountFormat {
  minorDigits: number;
  symbolPosition: SymbolPosition | null;
  hasDecimals: boolean;
}

export interface AmountVotes {
  /** The reading of the whole amount, whose currency symbol may have been read as a digit. */
  whole: AmountReading | null;
  /** Readings of the crop with its sign and currency symbol cut off. */
  trimmed: (AmountReading | null)[];
  /** True when the glyph shapes show decimals, whether or not a reading has a separator. */
  hasDecimalGlyphs: boolean;
}

/** OCR reads the lira sign as a digit more often than not, so a minority of readings decides. */
const MIN_SYMBOL_SHARE = 0.3;

/** `readingsByAmount` holds the whole readings of each amount on the page. */
export function detectAmountFormat(
  readingsByAmount: AmountReading[][],
  minorDigits: number,
): AmountFormat {
  const getShare = (isMatch: (reading: AmountReading) => boolean): number =>
    readingsByAmount.filter((readings) => readings.some(isMatch)).length / readingsByAmount.length;
  const getSymbolShare = (position: SymbolPosition): number =>
    getShare((reading) => reading.symbolPosition === position);
  const position = getSymbolShare('prefix') >= getSymbolShare('suffix') ? 'prefix' : 'suffix';
  return {
    minorDigits,
    symbolPosition: getSymbolShare(position) >= MIN_SYMBOL_SHARE ? position : null,
    hasDecimals: getShare((reading) => reading.fractionLength > 0) > 0,
  };
}

function isSymbolReadAsDigit(whole: AmountReading, digits: string, format: AmountFormat): boolean {
  if (format.symbolPosition === null || whole.symbolPosition === format.symbolPosition) {
    return false;
  }
  const remainder =
    format.symbolPosition === 'prefix' ? whole.digits.slice(1) : whole.digits.slice(0, -1);
  return remainder === digits;
}

/** Takes the digits that most readings agree on. The result is certain only if all of them do. */
export function voteOnAmount(
  { whole, trimmed, hasDecimalGlyphs }: AmountVotes,
  format: AmountFormat,
): { amountMinor: number; isUncertain: boolean } | null {
  const readings = [...trimmed, whole].filter((reading) => reading !== null);
  const listSupporters = (digits: string): AmountReading[] =>
    readings.filter(
      (reading) =>
        reading.digits === digits ||
        (reading === whole && isSymbolReadAsDigit(reading, digits, format)),
    );
  const winner = findMaximum(readings, ({ digits }) => listSupporters(digits).length);
  if (!winner) {
    return null;
  }
  const supporters = listSupporters(winner.digits);
  // A decimal separator is often lost and hardly ever invented.
  const comparableReadings = readings.filter(
    (reading) => supporters.includes(reading) || reading.digits.length === winner.digits.length,
  );
  const readFractionLength = Math.max(...comparableReadings.map((each) => each.fractionLength));
  const fractionLength = readFractionLength || (hasDecimalGlyphs ? format.minorDigits : 0);
  const amountMinor = Math.round(
    Number(winner.digits) * 10 ** (format.minorDigits - fractionLength),
  );
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return null;
  }
  const hasLostSeparator = fractionLength === 0 && format.hasDecimals && winner.digits.length > 2;
  const hasOddDecimals = fractionLength > 0 && readFractionLength !== format.minorDigits;
  const isUnanimous = supporters.length === trimmed.length + 1;
  return { amountMinor, isUncertain: !isUnanimous || hasLostSeparator || hasOddDecimals };
}
