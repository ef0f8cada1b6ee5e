import { describe, expect, it } from 'vitest';
import type { Box } from '../box.js';
import { isTexture } from './is-texture.js';

const NOISE = { text: 'e ~', confidence: 30 };
const TEXT = { text: 'Bakery', confidence: 95 };
const REGIONS = Array.from({ length: 300 }, (_, top) => ({
  left: 0,
  right: 9,
  top,
  bottom: top + 1,
}));

function createReader(firstTextTop: number) {
  return { readRegion: ({ top }: Box) => Promise.resolve(top >= firstTextTop ? TEXT : NOISE) };
}

describe('isTexture', () => {
  it('is true for many regions with no legible word', async () => {
    expect(await isTexture(createReader(Infinity), REGIONS)).toBe(true);
  });

  it('is false for a list under a photograph', async () => {
    expect(await isTexture(createReader(200), REGIONS)).toBe(false);
  });
});
