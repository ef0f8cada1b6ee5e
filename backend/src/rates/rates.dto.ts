import { z } from 'zod';
import { currencySchema, dateSchema, rateSchema } from '../common/field-schemas.js';

export const fxRateSchema = z
  .object({ currency: currencySchema, date: dateSchema, perEur: rateSchema })
  .meta({ id: 'FxRate' });
export type FxRate = z.infer<typeof fxRateSchema>;

export const ratesQuerySchema = z.object({ since: dateSchema.optional() });
export type RatesQuery = z.infer<typeof ratesQuerySchema>;

export const rateListSchema = z.object({ rates: z.array(fxRateSchema) }).meta({ id: 'RateList' });
export type RateList = z.infer<typeof rateListSchema>;
