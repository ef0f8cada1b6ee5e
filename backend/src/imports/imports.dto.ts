import { z } from 'zod';
import { CATEGORY_TYPES } from '../common/enums.js';
import { amountMinorSchema, idSchema } from '../common/field-schemas.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export interface ImportRequest {
  image: Buffer | undefined;
  accountId: string;
  /** The phone's date, which "Today" and dates without a year resolve against. */
  localDate: string;
}

const importRowSchema = z
  .object({
    date: z.iso.date(),
    type: z.enum(CATEGORY_TYPES),
    amountMinor: amountMinorSchema.describe("In the account's currency"),
    description: z.string(),
    categoryId: idSchema,
    isCategoryLearned: z.boolean().describe("The category comes from one of the user's rules"),
    isDuplicate: z.boolean().describe('A stored transaction has this date, amount and account'),
    needsReview: z.boolean().describe('The amount, its sign or the date may be misread'),
  })
  .meta({ id: 'ImportRow' });

export const importResponseSchema = z
  .object({
    rows: z.array(importRowSchema),
    unreadableDescriptions: z
      .array(z.string())
      .describe('The rows that are missing from `rows`, because their amount could not be read'),
  })
  .meta({ id: 'ImportResponse' });

export type ImportResponse = z.infer<typeof importResponseSchema>;
