import { z } from 'zod';
import { accountSchema } from '../account/account.dto.js';
import { LOCALES } from '../common/enums.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const codeRequestSchema = z
  .object({ email: emailSchema, locale: z.enum(LOCALES).default('en') })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^[0-9]{6}$/, 'invalid_code'),
  })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'VerifyResponse' });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
