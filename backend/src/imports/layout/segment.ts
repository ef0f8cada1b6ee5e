import { type Box, getHeight } from '../box.js';

/** Text below this share of another's height is set in a smaller size. */
export const MIN_HEIGHT_RATIO = 0.9;
const MIN_CONTRAST_RATIO = 0.85;

export type TextColor = 'green' | 'red' | 'neutral';

export type AmountSign = 'minus' | 'plus' | 'none';

export interface Amount {
  amountMinor: number;
  sign: AmountSign;
  isUncertain: boolean;
}

/** A run of words on one line. */
export interface Segment {
  text: string;
  /** From the top of the capitals to the baseline. */
  box: Box;
  /** The luminance difference between text and background, from 0 to 255. */
  contrast: number;
  color: TextColor;
  /** Set when the whole segment is one amount of money. */
  amount: Amount | null;
}

export interface AmountSegment extends Segment {
  amount: Amount;
}

export interface Page {
  width: number;
  segments: Segment[];
}

export function isAmountSegment(segment: Segment): segment is AmountSegment {
  return segment.amount !== null;
}

export function joinText(segments: Segment[]): string {
  return segments.map(({ text }) => text).join(' ');
}

export function isSmaller(segment: Segment, other: Segment): boolean {
  return getHeight(segment.box) < MIN_HEIGHT_RATIO * getHeight(other.box);
}

export function isFainter(segment: Segment, other: Segment): boolean {
  return segment.contrast < MIN_CONTRAST_RATIO * other.contrast;
}
