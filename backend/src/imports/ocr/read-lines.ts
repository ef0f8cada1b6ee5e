import { isMostlyDigits } from '../amounts/amount-text.js';
import { type Box, getHeight, getWidth } from '../box.js';
import { parseStandaloneDate } from '../dates/date-text.js';
import { findMaximum } from '../statistics.js';
import type { LineReader, OcrPass, TextLine } from './line-reader.js';
import type { OcrLanguage } from './ocr-engine.js';

const CAPITAL_HEIGHT = 30;
const RETRY_CAPITAL_HEIGHT = 18;
const MIN_CONFIDENCE = 80;
/** A multiple of the capital height. */
const MIN_COLUMN_GAP = 0.6;

const TRAILING_AMOUNT = /\d[.,]\d{2}\D{0,4}$/;
const TRAILING_CHEVRON = /\d.*[>›»]$/;
const AMOUNT_OR_TIME = /\d[.,:]\d{2}(?![./])/;

/** Returns the two halves of a long description that runs into its amount, or null. */
function splitBeforeAmount({ text, crop }: TextLine, pageWidth: number): Box[] | null {
  const { region, glyphs, body } = crop;
  const isAcrossColumns = region.left < 0.5 * pageWidth && region.right > 0.6 * pageWidth;
  if (!isAcrossColumns || !TRAILING_AMOUNT.test(text)) {
    return null;
  }
  const gaps = glyphs
    .map((glyph, index) => ({ left: glyphs[index - 1]?.right ?? glyph.left, right: glyph.left }))
    .filter(({ right }) => right > 0.35 * pageWidth && right < region.right - 2 * getHeight(body));
  const gap = findMaximum(gaps, ({ left, right }) => right - left);
  // A number after an ordinary space is part of the description.
  return gap && gap.right - gap.left >= MIN_COLUMN_GAP * getHeight(body)
    ? [
        { ...region, right: gap.left + 1 },
        { ...region, left: gap.right - 1 },
      ]
    : null;
}

/** A disclosure chevron beside an amount would be taken for its currency symbol. */
function cutChevron({ text, crop: { region, glyphs } }: TextLine): Box[] | null {
  const lastGlyph = glyphs.at(-2);
  return lastGlyph && TRAILING_CHEVRON.test(text)
    ? [{ ...region, right: lastGlyph.right + 1 }]
    : null;
}

/** Reads a doubtful line again at another size, and returns the better reading. */
async function confirmLine(reader: LineReader, line: TextLine, pass: OcrPass): Promise<TextLine> {
  const { text, confidence, crop } = line;
  const readAgain = (language: OcrLanguage): Promise<TextLine> =>
    reader.readRegion(crop.region, { language, capitalHeight: RETRY_CAPITAL_HEIGHT });
  if (getWidth(crop.region) < 2 * getHeight(crop.region)) {
    return line;
  }
  if (isMostlyDigits(text) && !AMOUNT_OR_TIME.test(text) && !parseStandaloneDate(text)) {
    // A model can be confident that the slash of "27/07" is a 1.
    const retries = await Promise.all([readAgain('eng'), readAgain('fra')]);
    const date = retries.find((retry) => parseStandaloneDate(retry.text));
    if (date) {
      return date;
    }
  }
  if (confidence >= MIN_CONFIDENCE || crop.region.left > reader.pageWidth / 2) {
    return line;
  }
  const retry = await readAgain(pass.language);
  return retry.confidence > confidence ? retry : line;
}

/** Reads in sequence, so that cropping never holds the event loop for more than one region. */
export async function readLines(
  reader: LineReader,
  regions: Box[],
  language: OcrLanguage,
): Promise<TextLine[]> {
  const pass = { language, capitalHeight: CAPITAL_HEIGHT };
  const lines: TextLine[] = [];
  for (const region of regions) {
    const line = await reader.readRegion(region, pass);
    // Each part is narrower than the region, so the recursion ends.
    const parts = cutChevron(line) ?? splitBeforeAmount(line, reader.pageWidth);
    if (parts) {
      lines.push(...(await readLines(reader, parts, language)));
    } else if (line.text !== '') {
      lines.push(await confirmLine(reader, line, pass));
    }
  }
  return lines;
}
