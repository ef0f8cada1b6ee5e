// English, French and Turkish words, spelled as `normalizeText` returns them.

function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

export const NUMBER_WORDS = splitWords(`
  zero two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand
  million billion dozen grand fiver tenner
  deux trois quatre cinq sept huit neuf dix onze douze treize quatorze quinze seize vingt trente
  quarante cinquante soixante septante huitante nonante cent mille milliard dizaine douzaine
  quinzaine vingtaine trentaine quarantaine cinquantaine soixantaine centaine millier
  sifir iki uc dort bes alti yedi sekiz dokuz yirmi otuz kirk elli altmis yetmis seksen doksan yuz
  bin milyon milyar
`);

/** These are mostly articles or prepositions, so they count as numbers only before a currency. */
export const AMBIGUOUS_NUMBER_WORDS = splitWords('a an one half un une demi bir on yarim');

/** Plural and case endings of a number word. */
export const NUMBER_SUFFIXES = splitWords('s lik luk den dan ten tan lerce larca');

/** Any word that starts with one of these names money, with or without a number. */
export const CURRENCY_STEMS = splitWords(`
  dollar dolar euro avro lira sterlin pound pence centime kurus buck quid balles usd gbp chf tl
`);

/** A number directly before one of these is a quantity, not money. */
export const NON_MONEY_UNITS = splitWords(`
  km kms kilometer kilometers kilometre kilometres mile miles min mins minute minutes hour hours
  time times step steps page pages book books session sessions workout workouts glasses laps kg
  heure heures fois pas seance seances verres longueurs
  dk dakika saat kez kere defa adim sayfa kitap bardak
`);
