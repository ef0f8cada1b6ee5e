import type { z } from 'zod';

import { translateErrorCode } from '@/lib/i18n/translate-error';

/** Each value of `errorCodes` is a key of the `errors` translations, or empty for a valid field. */
export function addFieldIssues(
  context: z.RefinementCtx,
  errorCodes: Record<string, string | null | undefined>,
): void {
  for (const [field, code] of Object.entries(errorCodes)) {
    if (code) {
      context.addIssue({ code: 'custom', path: [field], message: translateErrorCode(code) });
    }
  }
}
