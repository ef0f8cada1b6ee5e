import {
  buildLabelPattern,
  findSpans,
  getTextAfter,
  getTextBefore,
  isQuantity,
  type TextSpan,
} from './secret-patterns.js';

const LABEL = buildLabelPattern('passwordLabels');

/** A run of non-space characters, without surrounding quotes and closing punctuation. */
const TOKEN = /[^\s"“”«»(:=,;](?:[^\s"“”«»:=,;]*[^\s"“”«»):=,;.])?/gu;
const QUOTED_TEXT = /(?<=["“«])[^"“”«»\n]{1,80}(?=["”»])/gu;

const LABEL_IN_SENTENCE = new RegExp(String.raw`${LABEL}[^.!?\n]{0,60}$`, 'u');
const LABEL_AND_CONNECTOR = new RegExp(
  String.raw`${LABEL}(?: (?:for|to|of|on|de|du|pour) [^.,;!?\n]{1,30}| \p{L}{1,12})?,? ?(?:${buildLabelPattern('connectors')}|[:=])(?: (?:now|still|just|maintenant|toujours))?[ :"“«]{0,3}$`,
  'u',
);
const LABEL_DIRECTLY_BEFORE = new RegExp(`${LABEL} ["“«]?$`, 'u');
/** Turkish has no copula: "şifrem kelebek". */
const POSSESSIVE_LABEL_BEFORE = /\b(?:sifre|parola)(?:m|miz|si) (?:artik |hep )?$/;
const TRAILING_LABEL = new RegExp(`^ ${buildLabelPattern('trailingLabels')}`, 'u');
const ORDINARY_WORD = new RegExp(
  `^(?:${buildLabelPattern('passwordDescriptions')}|${buildLabelPattern('fillers')}|${buildLabelPattern('connectors')})$`,
  'u',
);
/** "1200tl", "12,50€", "$6", "18h30", "5km". */
const NUMBER_WITH_UNIT = /^\p{Sc}?[\d.]+(?:\p{Sc}|\p{L}{1,4}|h\d{2}|'\p{L}+)?[!?]?$/u;

function hasCredentialShape(value: string): boolean {
  return (
    value.length >= 5 &&
    /\p{L}/u.test(value) &&
    /[\d@#$%&*_]/.test(value) &&
    !NUMBER_WITH_UNIT.test(value)
  );
}

function isPassword(text: string, span: TextSpan & { value: string }): boolean {
  const textBefore = getTextBefore(text, span);
  if (hasCredentialShape(span.value)) {
    return LABEL_IN_SENTENCE.test(textBefore) || TRAILING_LABEL.test(getTextAfter(text, span));
  }
  if (ORDINARY_WORD.test(span.value) || /^\p{Sc}/u.test(span.value) || isQuantity(text, span)) {
    return false;
  }
  return (
    LABEL_AND_CONNECTOR.test(textBefore) ||
    POSSESSIVE_LABEL_BEFORE.test(textBefore) ||
    (/^\d{4,}$/.test(span.value) && LABEL_DIRECTLY_BEFORE.test(textBefore))
  );
}

const ANY_LABEL = new RegExp(LABEL, 'u');

/** Finds the values of passwords in normalised `text`. */
export function findPasswords(text: string): TextSpan[] {
  if (!ANY_LABEL.test(text)) {
    return [];
  }
  return [...findSpans(text, TOKEN), ...findSpans(text, QUOTED_TEXT)].filter((span) =>
    isPassword(text, span),
  );
}
