import { getErrorCode } from '@/lib/api/api-error';

import { i18n } from './i18n';
import errors from './locales/en/errors.json';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** A newer server may send a code that this version lacks, which gets the generic message. */
export function translateErrorCode(code: string): string {
  return i18n.t(isTranslatedCode(code) ? code : 'unknown', { ns: 'errors' });
}

/** Returns the message to show for any thrown value. */
export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
