import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../common/api-error.js';
import type { Box } from '../box.js';
import type { Bitmap } from './bitmap.js';
import { BoxSet, getRootBoxes } from './box-set.js';

/** Above JPEG noise and hairline separators, and below the faintest caption. */
const MIN_EDGE_CONTRAST = 36;
/** A full screen of text has about 50,000 runs. A photograph has millions. */
const MAX_RUN_COUNT = 600_000;
const SCANLINES_PER_TICK = 128;

interface Run {
  left: number;
  right: number;
  set: BoxSet;
}

function findEdgeRuns({ luminance, width }: Bitmap, y: number): Run[] {
  const runs: Run[] = [];
  let left = -1;
  for (let x = 1; x < width; x++) {
    const offset = y * width + x;
    const isEdge =
      x < width - 1 &&
      (Math.abs((luminance[offset + 1] ?? 0) - (luminance[offset - 1] ?? 0)) > MIN_EDGE_CONTRAST ||
        Math.abs((luminance[offset + width] ?? 0) - (luminance[offset - width] ?? 0)) >
          MIN_EDGE_CONTRAST);
    if (isEdge && left < 0) {
      left = x;
    } else if (!isEdge && left >= 0) {
      runs.push({ left, right: x, set: new BoxSet({ left, top: y, right: x, bottom: y + 1 }) });
      left = -1;
    }
  }
  return runs;
}

function mergeTouchingRuns(upperRuns: Run[], lowerRuns: Run[]): void {
  let upperIndex = 0;
  let lowerIndex = 0;
  for (;;) {
    const upper = upperRuns[upperIndex];
    const lower = lowerRuns[lowerIndex];
    if (!upper || !lower) {
      return;
    }
    if (upper.left <= lower.right && lower.left <= upper.right) {
      upper.set.merge(lower.set);
    }
    if (upper.right < lower.right) {
      upperIndex++;
    } else {
      lowerIndex++;
    }
  }
}

/**
 * Returns the bounding box of each connected outline. Edges need no background colour, so light
 * and dark themes, cards and gradients are all the same case.
 */
export async function findEdgeComponents(bitmap: Bitmap): Promise<Box[]> {
  const sets: BoxSet[] = [];
  let upperRuns: Run[] = [];
  for (let y = 1; y < bitmap.height - 1; y++) {
    const runs = findEdgeRuns(bitmap, y);
    mergeTouchingRuns(upperRuns, runs);
    sets.push(...runs.map((run) => run.set));
    upperRuns = runs;
    if (sets.length > MAX_RUN_COUNT) {
      throw new ApiError('no_transactions_found', `image exceeds ${MAX_RUN_COUNT} edge runs`);
    }
    if (y % SCANLINES_PER_TICK === 0) {
      // Lets the event loop serve other requests.
      await setImmediate();
    }
  }
  return getRootBoxes(sets);
}
