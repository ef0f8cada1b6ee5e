export const LOCALES = ['en', 'fr', 'tr'] as const;
export type Locale = (typeof LOCALES)[number];

/** Untranslated, so that users can find their language whatever the current one is. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  fr: 'Français',
  tr: 'Türkçe',
};
