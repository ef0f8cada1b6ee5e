import type { Box } from '../box.js';
import type { Bitmap } from './bitmap.js';
import type { OcrEngine, OcrLanguage, Recognition } from './ocr-engine.js';
import { cropText, renderCrop, type TextCrop } from './text-crop.js';

export interface OcrPass {
  language: OcrLanguage;
  capitalHeight: number;
}

export interface TextLine extends Recognition {
  crop: TextCrop;
}

/** Recognises single-line regions of one image. */
export class LineReader {
  constructor(
    private readonly engine: OcrEngine,
    private readonly bitmap: Bitmap,
  ) {}

  get pageWidth(): number {
    return this.bitmap.width;
  }

  async readRegion(region: Box, { language, capitalHeight }: OcrPass): Promise<TextLine> {
    const crop = cropText(this.bitmap, region);
    const image = await renderCrop(crop, capitalHeight);
    return { ...(await this.engine.recognizeLine(image, language)), crop };
  }
}
