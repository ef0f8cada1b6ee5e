import { getHeight, hasSameRightEdge, mergeBoxes } from '../box.js';
import { parseStandaloneDate } from '../dates/date-text.js';
import { type Amount, MIN_HEIGHT_RATIO } from '../layout/segment.js';
import type { LineReader, TextLine } from '../ocr/line-reader.js';
import { classifySignGlyph, hasDecimalGlyphs, trimToDigits } from './amount-glyphs.js';
import {
  type AmountReading,
  isMoneyReading,
  isMostlyDigits,
  parseAmountText,
} from './amount-text.js';
import { type AmountFormat, detectAmountFormat, voteOnAmount } from './amount-vote.js';

/** Different models at different sizes make different mistakes. */
const WHOLE_PASS = { language: 'eng', capitalHeight: 26 } as const;
const TRIMMED_PASSES = [
  { language: 'eng', capitalHeight: 20 },
  { language: 'fra', capitalHeight: 32 },
] as const;

const TIME_OR_PERCENTAGE = /\d:\d\d|^\d+ ?%$/;

interface Candidate {
  line: TextLine;
  /** The readings of the whole line that parse, the English one first. */
  readings: AmountReading[];
}

/** A misread symbol can spoil both whole readings, while the trimmed ones still succeed. */
function isGarbledAmount({ text, crop }: TextLine, moneyLines: TextLine[]): boolean {
  const isInAmountColumn = moneyLines.some(
    ({ crop: { body } }) =>
      hasSameRightEdge(crop.body, body) &&
      getHeight(crop.body) > MIN_HEIGHT_RATIO * getHeight(body),
  );
  return isInAmountColumn && !TIME_OR_PERCENTAGE.test(text) && parseStandaloneDate(text) === null;
}

async function readCandidate(
  reader: LineReader,
  line: TextLine,
  minorDigits: number,
): Promise<Candidate> {
  const { text } = await reader.readRegion(line.crop.region, WHOLE_PASS);
  const readings = [text, line.text].flatMap((each) => parseAmountText(each, minorDigits) ?? []);
  return { line, readings };
}

async function readAmount(
  reader: LineReader,
  { line, readings }: Candidate,
  format: AmountFormat,
): Promise<Amount | null> {
  const { glyphs, body, region } = line.crop;
  const digitGlyphs = trimToDigits(glyphs, body, format.symbolPosition);
  const { left, right } = digitGlyphs ? mergeBoxes(digitGlyphs) : region;
  const trimmedLines = await Promise.all(
    TRIMMED_PASSES.map((pass) => reader.readRegion({ ...region, left, right }, pass)),
  );
  const trimmed = trimmedLines.map(({ text }) => parseAmountText(text, format.minorDigits));
  const vote = voteOnAmount(
    {
      whole: readings[0] ?? null,
      trimmed,
      hasDecimalGlyphs: hasDecimalGlyphs(digitGlyphs ?? [], format.minorDigits),
    },
    format,
  );
  if (!vote) {
    return null;
  }
  // A reading that lacks the page's leading symbol may have taken that symbol for a plus.
  const textSigns = readings
    .filter(
      (each) => format.symbolPosition !== 'prefix' || each.symbolPosition || each.sign !== 'plus',
    )
    .map(({ sign }) => sign);
  const signs = [classifySignGlyph(glyphs[0], body), ...textSigns];
  const mayHoldSymbolAsDigit = !digitGlyphs && !readings.some((each) => each.symbolPosition);
  const isGarbled = !readings.some((each) => isMoneyReading(each, format.minorDigits));
  return {
    amountMinor: vote.amountMinor,
    sign: signs.find((sign) => sign !== 'none') ?? 'none',
    isUncertain: vote.isUncertain || mayHoldSymbolAsDigit || isGarbled,
  };
}

/** Reads each line that ends in the right half of the page and is one amount of money. */
export async function readAmounts(
  reader: LineReader,
  lines: TextLine[],
  minorDigits: number,
): Promise<Map<TextLine, Amount | null>> {
  const numericLines = await Promise.all(
    lines
      .filter(({ text, crop }) => crop.region.right > reader.pageWidth / 2 && isMostlyDigits(text))
      .map((line) => readCandidate(reader, line, minorDigits)),
  );
  const moneyCandidates = numericLines.filter(({ readings }) =>
    readings.some((reading) => isMoneyReading(reading, minorDigits)),
  );
  const format = detectAmountFormat(
    moneyCandidates.map(({ readings }) => readings),
    minorDigits,
  );
  const moneyLines = moneyCandidates.map(({ line }) => line);
  const candidates = numericLines.filter(
    ({ line }) => moneyLines.includes(line) || isGarbledAmount(line, moneyLines),
  );
  const entries = candidates.map(
    async (candidate) => [candidate.line, await readAmount(reader, candidate, format)] as const,
  );
  return new Map(await Promise.all(entries));
}
