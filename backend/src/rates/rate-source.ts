import type { FxRate } from './rates.dto.js';

export abstract class RateSource {
  /** Rejects when the source is unreachable or malformed. */
  abstract fetchRates(): Promise<FxRate[]>;
}
