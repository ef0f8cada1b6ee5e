import type { Box } from '../box.js';
import type { OcrPass } from './line-reader.js';
import type { Recognition } from './ocr-engine.js';

/** Fewer regions are read quickly, whatever they hold. */
const MIN_REGION_COUNT = 80;
const SAMPLE_SIZE = 12;
const SAMPLE_PASS: OcrPass = { language: 'eng', capitalHeight: 20 };
const MIN_CONFIDENCE = 75;
const MIN_LEGIBLE_COUNT = 2;
const WORD = /[\p{L}\d]{3}/u;

interface RegionReader {
  readRegion(region: Box, pass: OcrPass): Promise<Recognition>;
}

/** Foliage or fabric yields hundreds of regions. An even sample shows that none of them is text. */
export async function isTexture(reader: RegionReader, regions: Box[]): Promise<boolean> {
  if (regions.length < MIN_REGION_COUNT) {
    return false;
  }
  const step = Math.ceil(regions.length / SAMPLE_SIZE);
  let legibleCount = 0;
  for (const region of regions.filter((_, index) => index % step === 0)) {
    const { text, confidence } = await reader.readRegion(region, SAMPLE_PASS);
    if (confidence >= MIN_CONFIDENCE && WORD.test(text)) {
      legibleCount++;
    }
    if (legibleCount === MIN_LEGIBLE_COUNT) {
      return false;
    }
  }
  return true;
}
