import { isMostlyDigits } from '../amounts/amount-text.js';
import { isWordShaped, type Box } from '../box.js';
import { parseStandaloneDate } from '../dates/date-text.js';
import type { LineReader, OcrPass, TextLine } from './line-reader.js';
import type { OcrLanguage } from './ocr-engine.js';
import { splitLine } from './split-line.js';

const CAPITAL_HEIGHT = 30;
const RETRY_CAPITAL_HEIGHT = 18;
const MIN_CONFIDENCE = 80;

const AMOUNT_OR_TIME = /\d[.,]\d{2}(?![./])|^\d{1,2}:\d{2}\b/;

/** Reads an uncertain line again at another size, and returns the better reading. */
async function confirmLine(reader: LineReader, line: TextLine, pass: OcrPass): Promise<TextLine> {
  const { text, confidence, crop } = line;
  const readAgain = (language: OcrLanguage): Promise<TextLine> =>
    reader.readRegion(crop.region, { language, capitalHeight: RETRY_CAPITAL_HEIGHT });
  if (!isWordShaped(crop.region)) {
    return line;
  }
  if (isMostlyDigits(text) && !AMOUNT_OR_TIME.test(text) && !parseStandaloneDate(text)) {
    // A model can be confident that the slash of "27/07" is a 1, or the 5 of "25 Kas" a b.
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
    const parts = splitLine(line, reader.pageWidth);
    if (parts) {
      lines.push(...(await readLines(reader, parts, language)));
    } else if (line.text !== '') {
      lines.push(await confirmLine(reader, line, pass));
    }
  }
  return lines;
}
