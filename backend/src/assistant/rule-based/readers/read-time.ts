import { hasMarker } from '../lexicon/term.js';
import {
  getNumber,
  isAttached,
  isIntegerBetween,
  listNeighbors,
  type ReaderContext,
  type ReaderMatch,
  type Span,
} from './span.js';

interface ClockFace {
  hour: number;
  minute: number;
  spanCount: number;
  /** How the time is written: "7", "7:30", "7.30" or "7h30". */
  notation: 'hour' | 'colon' | 'dot' | 'letter';
}

const HOUR_AND_MINUTE = /^([01]?[0-9]|2[0-3])([:.])([0-5][0-9])$/;
const MINUTES_PER_HOUR = 60;
const NOON = 12;

/** Reads a time of day: "6am", "at 9:30", "à 14h30", "saat 15.30'da". */
export function readTime(
  spans: readonly Span[],
  index: number,
  context: ReaderContext,
): ReaderMatch | null {
  const face = readClockFace(spans, index);
  if (!face) {
    return null;
  }
  const next = spans[index + face.spanCount];
  const hasMeridiem = hasMarker(next, 'before_noon', 'after_noon');
  if (!hasMeridiem && !isTimeOfDay(spans, index, face, context)) {
    return null;
  }
  const isAfternoon = hasMeridiem
    ? hasMarker(next, 'after_noon')
    : listNeighbors(spans, index, 3).some((span) => (span.time ?? '') > '13:00');
  const hour =
    hasMeridiem || isAfternoon ? (face.hour % NOON) + (isAfternoon ? NOON : 0) : face.hour;
  const time = [hour, face.minute].map((part) => String(part).padStart(2, '0')).join(':');
  return { reading: { type: 'time', time }, spanCount: face.spanCount + Number(hasMeridiem) };
}

function readClockFace(spans: readonly Span[], index: number): ClockFace | null {
  const [span, unit, minuteSpan] = spans.slice(index, index + 3);
  const [, hourText, separator, minuteText] = HOUR_AND_MINUTE.exec(span?.stem ?? '') ?? [];
  if (hourText !== undefined) {
    const notation = separator === ':' ? 'colon' : 'dot';
    return { hour: Number(hourText), minute: Number(minuteText), spanCount: 1, notation };
  }
  const hour = getNumber(span);
  if (!isIntegerBetween(hour, 0, 23)) {
    return null;
  }
  if (unit?.unit?.factor !== MINUTES_PER_HOUR || unit.language !== 'fr') {
    return { hour, minute: 0, spanCount: 1, notation: 'hour' };
  }
  const minute = getNumber(minuteSpan);
  return isAttached(minuteSpan) && isIntegerBetween(minute, 0, MINUTES_PER_HOUR - 1)
    ? { hour, minute, spanCount: 3, notation: 'letter' }
    : { hour, minute: 0, spanCount: 2, notation: 'letter' };
}

function isTimeOfDay(
  spans: readonly Span[],
  index: number,
  face: ClockFace,
  { language }: ReaderContext,
): boolean {
  const [previous, span, next] = [spans[index - 1], spans[index], spans[index + face.spanCount]];
  const isHourlyRate = hasMarker(next, 'indefinite') && spans[index + 2]?.unit !== undefined;
  if (next?.unit || isHourlyRate || hasMarker(next, 'each', 'per', 'party_size', 'plural')) {
    return false;
  }
  const isIntroduced = hasMarker(previous, 'clock') || isRangeBound(spans, index, face);
  if (face.notation === 'colon') {
    return true;
  }
  if (face.notation === 'letter') {
    return isIntroduced || face.hour > NOON + 2;
  }
  if (language === 'tr') {
    const isSuffixed = hasMarker(span, 'locative', 'ablative');
    return (
      isIntroduced || isSuffixed || (hasMarker(span, 'dative') && next?.normalized === 'kadar')
    );
  }
  // French always writes the "h" of an hour: "à 4" is a party of four or a price.
  return language === 'en' && face.notation === 'hour' && face.hour <= NOON && isIntroduced;
}

/** Either end of "from 2 to 5" or "de 14h à 17h". */
function isRangeBound(spans: readonly Span[], index: number, { spanCount }: ClockFace): boolean {
  const isStart =
    hasMarker(spans[index - 1], 'from', 'of') &&
    hasMarker(spans[index + spanCount], 'to', 'clock') &&
    spans[index + spanCount + 1]?.kind === 'number';
  const isEnd =
    hasMarker(spans[index - 1], 'to') &&
    (spans[index - 2]?.kind === 'number' ||
      hasMarker(spans[index - 2], 'before_noon', 'after_noon'));
  return isStart || isEnd;
}
