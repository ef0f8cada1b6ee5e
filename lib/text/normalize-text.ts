/** ASCII letters and digits between single spaces, which need only their case folded. */
const PLAIN_TEXT = /^[A-Za-z0-9]+(?: [A-Za-z0-9]+)*$/;

/** Folds letter case, accents and the Turkish dotted and dotless i, so that "FIRIN" equals "fırın". */
export function normalizeText(text: string): string {
  if (PLAIN_TEXT.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('œ', 'oe')
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps only the words of `description` that hold no digit, since dates and card numbers vary by purchase. */
export function normalizeMerchant(description: string): string {
  return normalizeText(description)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !/\p{N}/u.test(word))
    .join(' ');
}
