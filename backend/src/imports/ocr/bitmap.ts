import sharp from 'sharp';
import { ApiError } from '../../common/api-error.js';

const MAX_IMAGE_PIXELS = 25_000_000;

const SUPPORTED_FORMATS = new Set(['png', 'jpeg', 'webp']);

/** In this range a phone's body text is about 30 pixels tall, which keeps its glyphs apart. */
const MIN_WIDTH = 1080;
const MAX_WIDTH = 1440;
const MAX_HEIGHT = 12_000;

export interface Bitmap {
  width: number;
  height: number;
  /** One byte a pixel. */
  luminance: Uint8Array;
  /** Three bytes a pixel. */
  rgb: Uint8Array;
}

function throwUnreadable(): never {
  throw new ApiError('image_unreadable', 'image cannot be decoded');
}

/** Checks the format and the pixel count from the file header, without decoding any pixel. */
export async function validateImage(image: Buffer): Promise<void> {
  if (image.length === 0) {
    throw new ApiError('image_unreadable', 'image has 0 bytes');
  }
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!SUPPORTED_FORMATS.has(format)) {
    throw new ApiError('image_unreadable', `format "${format}" is not PNG, JPEG or WebP`);
  }
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `image has ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS}`,
    );
  }
}

export async function decodeImage(image: Buffer): Promise<Bitmap> {
  const source = sharp(image, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true });
  const { autoOrient } = await source.metadata();
  const { data: rgb, info } = await source
    .flatten({ background: 'white' })
    .resize(Math.min(Math.max(autoOrient.width, MIN_WIDTH), MAX_WIDTH), MAX_HEIGHT, {
      fit: 'inside',
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  const { width, height, channels } = info;
  const luminance = await sharp(rgb, { raw: { width, height, channels } })
    .greyscale()
    .raw()
    .toBuffer();
  return { width, height, luminance, rgb };
}
