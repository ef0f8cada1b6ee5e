import { readAmounts } from '../amounts/read-amounts.js';
import type { Page } from '../layout/segment.js';
import { decodeImage } from './bitmap.js';
import { findEdgeComponents } from './edge-components.js';
import { isTexture } from './is-texture.js';
import { LineReader } from './line-reader.js';
import type { OcrEngine, OcrLanguage } from './ocr-engine.js';
import { readLines } from './read-lines.js';
import { findTextRegions } from './text-regions.js';

export interface PageOptions {
  language: OcrLanguage;
  minorDigits: number;
}

export async function readPage(
  engine: OcrEngine,
  image: Buffer,
  { language, minorDigits }: PageOptions,
): Promise<Page> {
  const [bitmap] = await Promise.all([
    decodeImage(image),
    engine.loadLanguages([language, 'eng', 'fra']),
  ]);
  const regions = findTextRegions(await findEdgeComponents(bitmap), bitmap.width);
  const reader = new LineReader(engine, bitmap);
  if (await isTexture(reader, regions)) {
    return { width: bitmap.width, segments: [] };
  }
  const lines = await readLines(reader, regions, language);
  const amounts = await readAmounts(reader, lines, minorDigits);
  const segments = lines.map((line) => ({
    text: line.text,
    box: line.crop.body,
    contrast: line.crop.contrast,
    color: line.crop.color,
    amount: amounts.get(line) ?? null,
  }));
  return { width: bitmap.width, segments };
}
