import { describe, expect, it } from 'vitest';
import type { Box } from '../box.js';
import type { TextLine } from './line-reader.js';
import { splitLine } from './split-line.js';

const PAGE_WIDTH = 1170;
const BASELINE = 30;

function createGlyph(left: number, width = 20, height = 30): Box {
  return { left, right: left + width, top: BASELINE - height, bottom: BASELINE };
}

function createLine(text: string, glyphs: Box[], right: number): TextLine {
  const region = { left: 800, right, top: 0, bottom: BASELINE };
  const crop = { region, body: region, glyphs, pixels: new Uint8Array(), contrast: 255 };
  return { text, confidence: 90, crop: { ...crop, color: 'neutral' } };
}

describe('splitLine', () => {
  const digits = [createGlyph(800), createGlyph(824)];

  it('cuts a chevron from an amount', () => {
    const line = createLine('70 >', [...digits, createGlyph(860, 10, 16)], 871);

    expect(splitLine(line, PAGE_WIDTH)).toMatchObject([{ left: 800, right: 845 }]);
  });

  it('keeps the last digit when the chevron is too faint to be a glyph', () => {
    const line = createLine('70 >', digits, 871);

    expect(splitLine(line, PAGE_WIDTH)).toMatchObject([{ left: 800, right: 845 }]);
  });

  const labelledGlyphs = [createGlyph(800), createGlyph(824, 6, 22), createGlyph(850)];

  it('cuts the label from an amount', () => {
    const line = createLine('Tutar: 7', labelledGlyphs, 871);

    expect(splitLine(line, PAGE_WIDTH)).toMatchObject([{ left: 849, right: 871 }]);
  });

  it('keeps the label of a balance', () => {
    const line = createLine('Bakiye: 7', labelledGlyphs, 871);

    expect(splitLine(line, PAGE_WIDTH)).toBeNull();
  });
});
