import type { Clock } from '../src/common/clock.js';
import { addMonths, getCalendarRange, getLocalDate } from '../src/common/dates.js';
import { RateSource } from '../src/rates/rate-source.js';
import type { FxRate } from '../src/rates/rates.dto.js';

const MONTH_COUNT = 24;
const SAMPLE_RATES_PER_EUR = {
  USD: '1.10',
  GBP: '0.85',
  TRY: '50',
  CHF: '0.94',
  JPY: '165',
  CAD: '1.50',
  AUD: '1.65',
  SEK: '11.20',
  PLN: '4.30',
};

/** Made-up, constant rates for the first day of each recent month. */
export class SampleRateSource extends RateSource {
  constructor(private readonly clock: Clock) {
    super();
  }

  fetchRates(): Promise<FxRate[]> {
    const monthStart = getCalendarRange(getLocalDate(this.clock.now(), 'UTC'), 'month').from;
    const dates = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(monthStart, -index));
    return Promise.resolve(
      dates.flatMap((date) =>
        Object.entries(SAMPLE_RATES_PER_EUR).map(([currency, perEur]) => ({
          currency,
          date,
          perEur,
        })),
      ),
    );
  }
}
