import type { ActivityKey, EntryUnit } from '../../../common/enums.js';
import { containsMarker, hasMarker } from '../lexicon/term.js';
import { getThousandsScale } from './read-money.js';
import {
  getNumber,
  getNumberOrArticle,
  isAttached,
  isIntegerBetween,
  listNeighbors,
  type ReaderMatch,
  type Span,
} from './span.js';

const DISTANCE_ACTIVITIES = new Set<ActivityKey | undefined>(['run', 'walk', 'cycle', 'swim']);
const MINUTES_PER_HOUR = 60;
const MIN_METRE_COUNT = 100;
const MIN_STEP_COUNT = 100;
const MAX_RACE_KM = 200;

/** Reads a distance, a duration or a step count: "5k", "1h30", "an hour and a half", "12 bin adım". */
export function readQuantity(spans: readonly Span[], index: number): ReaderMatch | null {
  const span = spans[index];
  if (span?.unit && span.number !== undefined) {
    return createMatch(span.number * span.unit.factor, span.unit.name, 1);
  }
  // "Hour and a half" leaves out its article.
  if (span?.unit && hasMarker(spans[index + 1], 'half')) {
    return createMatch(1.5 * span.unit.factor, span.unit.name, 2);
  }
  const number = getNumberOrArticle(span);
  if (span === undefined || number === undefined) {
    return readStepsBeforeNumber(spans, index);
  }
  const scale = getThousandsScale(spans, index);
  const unitIndex = index + (scale > 1 ? 2 : 1);
  const unit = findUnit(spans, unitIndex, number);
  if (unit === undefined) {
    return scale > 1 && isRaceDistance(spans, index, number) ? createMatch(number, 'km', 2) : null;
  }
  if (unit.name === 'steps' && number * scale < MIN_STEP_COUNT) {
    return null;
  }
  const isCountable = unit.name === 'steps' || unit.factor < 0.01;
  const value = (isCountable ? number : (span.decimalReading ?? number)) * scale * unit.factor;
  const remainder = readRemainder(spans, unitIndex + 1, unit.factor);
  return createMatch(
    value + remainder.value,
    unit.name,
    unitIndex + 1 + remainder.spanCount - index,
  );
}

/** Reads "25%", "-30 %" and "yüzde 20". */
export function readPercentage(spans: readonly Span[], index: number): ReaderMatch | null {
  const isNegative =
    spans[index]?.text === '-' && !isAttached(spans[index]) && isAttached(spans[index + 1]);
  const pair = spans.slice(index + Number(isNegative), index + Number(isNegative) + 2);
  const value = getNumber(pair[0]) ?? getNumber(pair[1]);
  return value !== undefined && value < 100 && containsMarker(pair, 'percent')
    ? { reading: { type: 'percentage', value, isNegative }, spanCount: Number(isNegative) + 2 }
    : null;
}

function createMatch(value: number, unit: EntryUnit, spanCount: number): ReaderMatch {
  return { reading: { type: 'quantity', value: Number(value.toFixed(3)), unit }, spanCount };
}

function findUnit(spans: readonly Span[], index: number, number: number): Span['unit'] {
  const span = spans[index];
  if (span?.normalized !== 'm') {
    // "A half marathon" carries its own number.
    return span?.number === undefined ? span?.unit : undefined;
  }
  return number >= MIN_METRE_COUNT ? { name: 'km', factor: 0.001 } : { name: 'min', factor: 1 };
}

/** The part after the unit in "1h30", "an hour and a half" and "1 saat 20 dakika". */
function readRemainder(
  spans: readonly Span[],
  start: number,
  factor: number,
): { value: number; spanCount: number } {
  if (hasMarker(spans[start], 'half', 'quarter')) {
    return { value: factor / (hasMarker(spans[start], 'half') ? 2 : 4), spanCount: 1 };
  }
  const connectorCount = Number(hasMarker(spans[start], 'and'));
  const [span, next] = spans.slice(start + connectorCount, start + connectorCount + 2);
  const minutes = getNumber(span);
  if (
    factor === MINUTES_PER_HOUR &&
    !span?.reading &&
    isIntegerBetween(minutes, 0, MINUTES_PER_HOUR - 1)
  ) {
    const unit = findUnit(spans, start + connectorCount + 1, minutes);
    if (unit?.name === 'min' && unit.factor === 1) {
      return { value: minutes, spanCount: connectorCount + 2 };
    }
    const isSpoken = span?.language === 'fr' || hasMarker(next, 'of');
    if (connectorCount === 0 && (isAttached(span) || isSpoken)) {
      return { value: minutes, spanCount: 1 };
    }
  }
  return { value: 0, spanCount: 0 };
}

/** "10k" is a distance beside an activity that covers one, and otherwise money. */
function isRaceDistance(spans: readonly Span[], index: number, number: number): boolean {
  const neighbors = listNeighbors(spans, index, 4);
  const isAlone =
    spans.every(
      (span, spanIndex) =>
        span.category === undefined || hasMarker(spans[spanIndex - 1], 'circumstance'),
    ) && !containsMarker(spans, 'spend', 'cost', 'give', 'receive', 'arrive', 'sell', 'save');
  const hasActivity = neighbors.some(
    (span) => DISTANCE_ACTIVITIES.has(span.activityKey) && (!hasMarker(span, 'pastime') || isAlone),
  );
  const isTimed = neighbors.some((span) => span.unit?.name === 'min' || span.time !== undefined);
  return number <= MAX_RACE_KM && (hasActivity || (isAlone && isTimed));
}

/** "Steps: 9200". */
function readStepsBeforeNumber(spans: readonly Span[], index: number): ReaderMatch | null {
  if (spans[index]?.unit?.name !== 'steps') {
    return null;
  }
  const offset = spans.slice(index + 1, index + 4).findIndex((span) => span.kind === 'number');
  const numberIndex = index + 1 + offset;
  const scale = getThousandsScale(spans, numberIndex);
  const value = (getNumber(spans[numberIndex]) ?? 0) * scale;
  const isStepCount = offset >= 0 && value >= 10 * MIN_STEP_COUNT && !spans[numberIndex]?.reading;
  return isStepCount && !hasMarker(spans[index], 'negation')
    ? createMatch(value, 'steps', offset + (scale > 1 ? 3 : 2))
    : null;
}
