import type { Marker } from './markers.js';

// The patterns read normalized text, where the four-way vowel is [iu] and the two-way vowel is [ae].

const PLURAL = '(?<plural>l[ae]r)?';
const DERIVATION = '(?:c[iu]|l[iu][kg])?';
const COPULA = '(?<copula>y?[dt][iu][mk]?|y?m[iu]s|y?[iu][mz]|y?ken)?';
// A buffer consonant (y, n, s) follows only a vowel. The subject is prefixed with the stem's last letter.
const AFTER_VOWEL = '(?<=[aeiou])';
const AFTER_CONSONANT = '(?<![aeiou])';
const POSSESSIVE = `(?:${AFTER_VOWEL}(?:m|m[iu]z|s[iu])|${AFTER_CONSONANT}(?:[iu]m|[iu]m[iu]z|[iu]))?`;
const BUFFER = `(?:${AFTER_VOWEL}[yn]|${AFTER_CONSONANT})`;
const CASE = [
  `(?<dative>${BUFFER}[ae])`,
  `(?<accusative>${BUFFER}[iu])`,
  `(?<possessor>${BUFFER}[iu]n)`,
  `(?<ablative>n?[dt][ae]n)`,
  `(?<locative>n?[dt][ae](?:ki)?)`,
  `(?<comitative>y?l[ae]n?)`,
].join('|');
const NOUN_SUFFIXES = new RegExp(
  `^.${DERIVATION}${PLURAL}${POSSESSIVE}(?:l[ae]r)?(?:${CASE}|ki)?${COPULA}$`,
);
const NOUN_MARKERS = [
  'plural',
  'dative',
  'accusative',
  'possessor',
  'ablative',
  'locative',
  'comitative',
] as const;

// Fast typing drops the vowel: "verdm".
const PAST_SELF = '[dt][iu]?m|[dt][iu]k|m[iu]s(?:[iu][mz]|t[iu][mk])';
const PAST_OTHER = '(?:[dt][iu]|m[iu]s(?:t[iu])?)(?:l[ae]r)?';
const NEGATIVE = '(?:y?[ae])?m';
const FUTURE = '(?:m[aei])?y?[aeiu]?c[ae](?:g[iu][mz]|[mz]|k(?:l[ae]r|t[iu][mk]?|m[iu]s)?)';
const WISH = 'm[ae]l[iu](?:y[iu][mz]|ydim)?|s[ae](?:[mk]|yd[iu][mk]?)|y?[ae](?:l[iu]m|y[iu]m)';
const NON_FINITE =
  'y?[iu]p|y?[iu]nc[ae]|y?[ae]r[ae]k|[dt][iu]kt[ae]n|[dt][iu]g[iu]m\\w{0,3}|[aeiu]?rken|m[ae](?:k|y[aei]|m|m[iu]z|s[iu])';

const VERB_FORMS: [pattern: string, markers: Marker[]][] = [
  [`${NEGATIVE}(?:[ae](?:${PAST_SELF}|${PAST_OTHER}|z)|[iu]yor\\w{0,4})`, ['negation']],
  ['y?[ae]m[ae](?:m|y[iu]z)', ['negation']],
  [`(?:y?[ae]bil)?(?:${PAST_SELF})|[iu]?yordu[mk]`, ['past', 'self']],
  [`(?:[iu]?n|[iu]l)(?:${PAST_OTHER})`, ['past']],
  [`${PAST_OTHER}|[iu]?yordu`, ['past', 'third_person']],
  [`${FUTURE}|${WISH}|y?[ae]bilir\\w{0,2}`, ['plan']],
  ['[iu]?yor?(?:u?m|uz)', ['present', 'self']],
  ['[iu]?yo(?:r|rlar|rmus)?', ['present', 'third_person']],
  ['[aeiu]?r[iu][mz]', ['habit', 'self']],
  [NON_FINITE, []],
];
const VERB_SUFFIXES = VERB_FORMS.map(([pattern, markers]) => ({
  pattern: new RegExp(`^(?:${pattern})$`),
  markers,
}));

/** Endings that identify a verb form even when the stem is not in the vocabulary. */
const DISTINCT_VERB_ENDINGS: [RegExp, Marker[]][] = [
  [/..m(?:[ae]d[iu][mk]?|[ae]m[iu]s(?:[iu]m)?|[iu]yor(?:um|uz)?)$/, ['negation']],
  [
    /..(?:[ae]c[ae]g[iu][mz]|[aeiur]c[ae][mz]|[ae]c[ae]k(?:t[iu]m)?|m[ae]l[iu]y[iu][mz])$/,
    ['plan'],
  ],
  [/..(?:[dt][iu]m|d[iu]k|m[iu]s[iu]m)$/, ['past', 'self']],
  [/...(?:d[iu]|[stkp]t[iu]|m[iu]s)(?:l[ae]r)?$/, ['past', 'third_person']],
  [/..yor(?:um|uz)?$/, ['present']],
];

/** Returns null when `suffix` is not a chain of noun suffixes that can follow `stem`. */
export function parseNounSuffix(stem: string, suffix: string): Marker[] | null {
  const groups = NOUN_SUFFIXES.exec(stem.slice(-1) + suffix)?.groups;
  if (!groups) {
    return null;
  }
  const markers: Marker[] = NOUN_MARKERS.filter((marker) => groups[marker] !== undefined);
  return /[dt][iu]/.test(groups.copula ?? '') ? [...markers, 'past'] : markers;
}

/** After an apostrophe the buffer consonant follows pronunciation ("TL'ye"), so both are tried. */
export function parseDetachedSuffix(suffix: string): Marker[] | null {
  // The distributive ("400'erden") states a unit price, as the ablative does.
  if (/^s?[ae]r(?:d[ae]n)?$/.test(suffix)) {
    return ['ablative'];
  }
  return parseNounSuffix('a', suffix) ?? parseNounSuffix('t', suffix);
}

export function parseVerbSuffix(suffix: string): Marker[] | null {
  return VERB_SUFFIXES.find(({ pattern }) => pattern.test(suffix))?.markers ?? null;
}

export function inferVerbMarkers(word: string): Marker[] {
  return DISTINCT_VERB_ENDINGS.find(([pattern]) => pattern.test(word))?.[1] ?? [];
}
