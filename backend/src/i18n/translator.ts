import { createInstance, type TFunction } from 'i18next';
import type { Locale } from '../common/enums.js';
import { en } from './locales/en/index.js';
import { fr } from './locales/fr/index.js';
import { tr } from './locales/tr/index.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export type Namespace = keyof typeof en;

export const TRANSLATIONS = { en, fr, tr };

const i18n = createInstance();
await i18n.init({
  resources: TRANSLATIONS,
  fallbackLng: 'en',
  showSupportNotice: false,
  // The output is plain text, so HTML escaping would corrupt names such as "O'Neil".
  interpolation: { escapeValue: false },
});

export function getTranslator<Name extends Namespace>(
  locale: Locale,
  namespace: Name,
): TFunction<Name> {
  return i18n.getFixedT(locale, namespace) as TFunction<Name>;
}
