import type { Locale, Tier } from '../../common/enums.js';

const WORD_LIMITS: Record<Tier, number> = { free: 150, pro: 400 };

export function capitalizeText(text: string, locale: Locale): string {
  return text.charAt(0).toLocaleUpperCase(locale) + text.slice(1);
}

/** Removes the spaces that an empty template value leaves, and capitalises the first letter. */
export function finishSentence(text: string, locale: Locale): string {
  return capitalizeText(
    text
      .replaceAll(/ {2,}/g, ' ')
      .replaceAll(/ (?=[.,])/g, '')
      .trim(),
    locale,
  );
}

/** Drops the sentences from the first one that would pass the word limit of `tier`. */
export function joinSentences(sentences: string[], tier: Tier): string {
  let text = '';
  for (const sentence of sentences) {
    const longerText = `${text}${sentence.startsWith('\n') ? '' : ' '}${sentence}`.trim();
    if (text !== '' && longerText.split(/\s+/).length > WORD_LIMITS[tier]) {
      break;
    }
    text = longerText;
  }
  return text;
}

export function formatListItem(text: string): string {
  return `\n• ${text}`;
}

export function startParagraph(sentence: string): string {
  return `\n\n${sentence}`;
}
