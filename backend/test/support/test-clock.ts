import { Clock } from '../../src/common/clock.js';
import { addMilliseconds } from '../../src/common/durations.js';

/** A Wednesday. */
export const TEST_START_INSTANT = '2027-03-17T12:00:00.000Z';

/** Stands still until a test moves it. */
export class TestClock extends Clock {
  private instant = new Date(TEST_START_INSTANT);

  now(): Date {
    return this.instant;
  }

  set(instant: string): void {
    this.instant = new Date(instant);
  }

  advance(durationMs: number): void {
    this.instant = addMilliseconds(this.instant, durationMs);
  }
}
