import { z } from 'zod';

export const usageSchema = z
  .object({
    questionCount: z.int(),
    questionLimit: z.int(),
    importCount: z.int(),
    importLimit: z.int(),
    resetsAt: z.iso.datetime(),
  })
  .meta({ id: 'Usage' });

export type Usage = z.infer<typeof usageSchema>;
