import { Injectable } from '@nestjs/common';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { SECOND_MS } from '../common/durations.js';
import { dateSchema, rateSchema } from '../common/field-schemas.js';
import { isCurrencyCode } from '../common/money.js';
import { InjectEnvironment, type Environment } from '../config/environment.js';
import { RateSource } from './rate-source.js';
import type { FxRate } from './rates.dto.js';

const FEED_TIMEOUT_MS = 20 * SECOND_MS;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => name === 'Cube',
});

const dayCubeSchema = z.object({
  time: dateSchema,
  Cube: z.array(z.object({ currency: z.string(), rate: rateSchema })),
});
const feedSchema = z.object({
  Envelope: z.object({ Cube: z.tuple([z.object({ Cube: z.array(dayCubeSchema) })]) }),
});

function parseXml(xml: string): unknown {
  try {
    return parser.parse(xml, true);
  } catch (error) {
    throw new Error('The feed is not well-formed XML', { cause: error });
  }
}

/** Skips currencies that ISO 4217 no longer lists, which the ECB's history files include. */
function parseFeed(xml: string): FxRate[] {
  const result = feedSchema.safeParse(parseXml(xml));
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`The feed is malformed at ${issue?.path.join('.')}: ${issue?.message}`);
  }
  const [{ Cube: days }] = result.data.Envelope.Cube;
  return days.flatMap(({ time, Cube: quotes }) =>
    quotes
      .filter(({ currency }) => isCurrencyCode(currency))
      .map(({ currency, rate }) => ({ currency, date: time, perEur: rate })),
  );
}

@Injectable()
export class EcbRateSource extends RateSource {
  constructor(@InjectEnvironment() private readonly environment: Environment) {
    super();
  }

  async fetchRates(): Promise<FxRate[]> {
    const url = this.environment.FX_RATES_URL;
    if (url === undefined) {
      return [];
    }
    const response = await fetch(url, { signal: AbortSignal.timeout(FEED_TIMEOUT_MS) });
    if (!response.ok) {
      throw new Error(`FX_RATES_URL answered with status ${response.status}`);
    }
    return parseFeed(await response.text());
  }
}
