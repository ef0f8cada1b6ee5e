// Every word is in the form that `normalizeText` returns.

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** A label with one of these, and otherwise only qualifiers, names a sum and not a transaction. */
export const SUMMARY_WORDS = createWordSet(`
  balance bal total subtotal spent limit available
  solde encours plafond depense depenses
  bakiye bakiyesi toplam toplami borc borcu
`);

export const SUMMARY_QUALIFIERS = createWordSet(`
  account current opening closing starting ending beginning previous statement daily day end
  of as on at the this month week credit debit in out money brought carried forward pending
  au du de des d le ce en fin jour journee mois ancien nouveau actuel disponible compte sous
  crediteur debiteur previsionnel operations debits credits
  guncel kullanilabilir kalan hesap gun gunluk sonu donem devreden ara harcama kart ekstre
`);

export const PENDING_HEADERS = new Set([
  'pending',
  'pending transactions',
  'processing',
  'en attente',
  'en cours',
  'operations en cours',
  'bekleyen',
  'bekleyen islemler',
  'provizyonda',
  'provizyondaki islemler',
]);

/** A status under the description that says no money moved. */
export const DECLINED_WORDS = createWordSet(`
  declined failed reverted refuse refusee echoue reddedildi basarisiz
`);

/** Titles of the income column, in a table with one column for each direction. */
export const CREDIT_COLUMN_TITLES = new Set([
  'credit',
  'credits',
  'money in',
  'paid in',
  'in',
  'deposits',
  'alacak',
  'giris',
  'gelen',
]);

/** Labels that stand before an amount, with a colon. */
export const AMOUNT_LABELS = new Set(['amount', 'montant', 'tutar', 'islem tutari']);

/** Some banks title each row with one of these, and name the merchant on the next line. */
export const PAYMENT_METHOD_TITLES = new Set([
  'card payment',
  'card purchase',
  'debit card purchase',
  'contactless payment',
  'direct debit',
  'standing order',
  'paiement par carte',
  'paiement carte',
  'prelevement',
  'virement emis',
  'virement recu',
  'virement en votre faveur',
  'kart harcamasi',
  'pos harcamasi',
  'fatura odemesi',
]);
