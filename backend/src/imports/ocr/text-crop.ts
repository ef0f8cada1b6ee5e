import sharp from 'sharp';
import { type Box, getHeight, getWidth } from '../box.js';
import type { TextColor } from '../layout/segment.js';
import { getMedian, getQuantile } from '../statistics.js';
import type { Bitmap } from './bitmap.js';

const WHITE = 255;
const MAX_INK_LEVEL = 128;
const MIN_COLOR_DIFFERENCE = 30;

/** One line of text, normalised to black on white. Every box is in page coordinates. */
export interface TextCrop {
  region: Box;
  pixels: Uint8Array;
  /** Runs of columns that hold ink. Glyphs that touch are one box. */
  glyphs: Box[];
  /** From the top of the capitals to the baseline. */
  body: Box;
  /** The luminance difference between text and background, from 0 to 255. */
  contrast: number;
  color: TextColor;
}

function listOffsets(region: Box, pageWidth: number): number[] {
  const offsets: number[] = [];
  for (let y = region.top; y < region.bottom; y++) {
    for (let x = region.left; x < region.right; x++) {
      offsets.push(y * pageWidth + x);
    }
  }
  return offsets;
}

function getBackground({ luminance, width }: Bitmap, region: Box): number {
  const border = [region.top - 1, region.bottom].flatMap((y) =>
    listOffsets({ ...region, top: y, bottom: y + 1 }, width),
  );
  return getMedian(border.map((offset) => luminance[offset] ?? 0));
}

function classifyColor({ rgb }: Bitmap, inkOffsets: number[]): TextColor {
  const [red = 0, green = 0, blue = 0] = [0, 1, 2].map((channel) =>
    getMedian(inkOffsets.map((offset) => rgb[offset * 3 + channel] ?? 0)),
  );
  if (green - red > MIN_COLOR_DIFFERENCE && green >= blue) {
    return 'green';
  }
  return red - Math.max(green, blue) > 2 * MIN_COLOR_DIFFERENCE ? 'red' : 'neutral';
}

function isInk(pixels: Uint8Array, region: Box, x: number, y: number): boolean {
  return (pixels[(y - region.top) * getWidth(region) + x - region.left] ?? WHITE) <= MAX_INK_LEVEL;
}

function findGlyphs(pixels: Uint8Array, region: Box): Box[] {
  const glyphs: Box[] = [];
  for (let x = region.left; x < region.right; x++) {
    for (let y = region.top; y < region.bottom; y++) {
      if (!isInk(pixels, region, x, y)) {
        continue;
      }
      const glyph = glyphs.at(-1);
      if (glyph && glyph.right >= x) {
        glyph.right = x + 1;
        glyph.top = Math.min(glyph.top, y);
        glyph.bottom = Math.max(glyph.bottom, y + 1);
      } else {
        glyphs.push({ left: x, top: y, right: x + 1, bottom: y + 1 });
      }
    }
  }
  return glyphs;
}

/** Cuts `glyph` at the lowest blank scanline of its upper half, which lies under an accent. */
function removeAccent(glyph: Box, pixels: Uint8Array, region: Box): Box {
  const columns = Array.from({ length: getWidth(glyph) }, (_, index) => glyph.left + index);
  for (let y = Math.floor((glyph.top + glyph.bottom) / 2); y > glyph.top; y--) {
    if (!columns.some((x) => isInk(pixels, region, x, y))) {
      return { ...glyph, top: y + 1 };
    }
  }
  return glyph;
}

function getBody(glyphs: Box[], region: Box): Box {
  const tallestHeight = Math.max(...glyphs.map(getHeight));
  const letters = glyphs.filter((glyph) => getHeight(glyph) >= tallestHeight / 2);
  const tops = letters.map((glyph) => glyph.top);
  const bottoms = letters.map((glyph) => glyph.bottom);
  // The second highest top ignores a tall currency sign, unless it is only at x-height.
  const [highestTop = region.top, secondTop = highestTop] = tops.toSorted((a, b) => a - b);
  const top = secondTop - highestTop < 0.18 * tallestHeight ? secondTop : highestTop;
  return { ...region, top, bottom: getQuantile(bottoms, 0.3) || region.bottom };
}

export function cropText(bitmap: Bitmap, region: Box): TextCrop {
  const background = getBackground(bitmap, region);
  const offsets = listOffsets(region, bitmap.width);
  const differences = offsets.map((offset) =>
    Math.abs((bitmap.luminance[offset] ?? 0) - background),
  );
  const contrast = Math.max(1, getQuantile(differences, 0.97));
  const pixels = Uint8Array.from(
    differences.map((difference) => WHITE * (1 - Math.min(1, difference / contrast))),
  );
  const inkOffsets = offsets.filter((_, index) => (pixels[index] ?? WHITE) < MAX_INK_LEVEL / 2);
  const glyphs = findGlyphs(pixels, region);
  const color = classifyColor(bitmap, inkOffsets);
  const letters = glyphs.map((glyph) => removeAccent(glyph, pixels, region));
  return { region, pixels, glyphs, body: getBody(letters, region), contrast, color };
}

/** Encodes `crop` as a PNG with a margin, scaled so that its capitals are `capitalHeight` pixels. */
export function renderCrop(crop: TextCrop, capitalHeight: number): Promise<Buffer> {
  const width = getWidth(crop.region);
  const height = getHeight(crop.region);
  const scale = capitalHeight / Math.max(getHeight(crop.body), height / 2);
  const margin = Math.round(capitalHeight / 2);
  return sharp(crop.pixels, { raw: { width, height, channels: 1 } })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), { fit: 'fill' })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}
