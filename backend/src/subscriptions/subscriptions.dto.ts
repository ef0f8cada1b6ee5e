import { z } from 'zod';
import { textSchema } from '../common/field-schemas.js';

export const receiptRequestSchema = z
  .object({ receipt: textSchema.min(1) })
  .meta({ id: 'ReceiptRequest' });
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
