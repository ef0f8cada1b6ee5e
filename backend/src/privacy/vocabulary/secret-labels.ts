/** Words around a secret. Every list is in the syntax of `buildTermPattern`. */
export interface SecretLabels {
  /** A number of any length that follows is a secret. */
  numberLabels: string;
  /** A number that follows is a secret only if it is too long for a price: "paid by card 1200". */
  documentLabels: string;
  /** The number before one of these is a secret. */
  trailingLabels: string;
  passwordLabels: string;
  /** Phrases that contain a label and introduce no secret. */
  falseLabels: string;
  /** Words that link a label to its value. */
  connectors: string;
  /** Words that may stand between a label and its value. */
  fillers: string;
  conjunctions: string;
  /** Words that follow a connector without being a password: "my password is too weak". */
  passwordDescriptions: string;
  /** A number next to one of these is an amount or a quantity. */
  units: string;
}

const ENGLISH: SecretLabels = {
  numberLabels: `
    (card|cc|visa|mastercard|amex|debit|credit|account|acct|checking|savings|routing) (numbers?|no|num|nr),
    (passport|licen[cs]e|id|identity|identification|insurance|security|tax|nhs|ni|medicare|policy|member) (numbers?|no|num|nr),
    (card|visa|mastercard|amex|account|acct) (that )?(ending|ends|starting|starts|begins),
    last (four|4)( digits)?, ssn, social security, national insurance,
    (tax|national|state|government) id, itin, nino, utr, tfn, aadhaa?r, pps, bsb, my (sin|ni),
    iban, sort code, cvv2?, cvc, pin, passcode,
    (security|access|alarm|door|gate|safe|lock|unlock|card|phone|verification|secret|garage) (code|combination)`,
  documentLabels: `
    card, visa, mastercard, amex, account, acct, checking, savings, passport, licen[cs]e, id,
    social, sin, routing`,
  trailingLabels: `
    is (my|the|our|his|her) (_ )?(pin|password|passcode|ssn|(card|account|passport|id) number)`,
  passwordLabels: `
    passwords?, pass word, passphrase, passcode, passwd, pwd, pw, (wifi|wi fi) (key|code|pass),
    login, (seed|recovery) phrase`,
  falseLabels: `
    password manager, (rolling|safety|bobby|hair|enamel|lapel|ten|bowling) pin, pin (badge|board)`,
  connectors: `is, it's, its, to, as`,
  fillers: `my, the, number, no, code, in, with, now, still, which, it, always, just, new, was`,
  conjunctions: `and, but, then, so, plus`,
  passwordDescriptions: `
    too, so, very, not, the, a, an, my, on, in, wrong, weak, strong, long, short, expired, saved,
    stored, written, hard, easy, broken, something, be, get, log, work, working`,
  units: `
    usd, eur, gbp, try, jpy, chf, cad, aud, inr, idr, vnd, krw, dollars?, bucks, euros?, pounds?,
    quid, yen, won, rupees?, rupiah, dong, pesos?, steps, km, miles?, kcal, calories, min, minutes,
    times`,
};

const FRENCH: SecretLabels = {
  numberLabels: `
    (numero|num|no|n°) (de |d'|du )(ma |mon |la )?(carte|cb|compte|secu|securite sociale|passeport|permis|identite|cni|visa|livret),
    (carte|cb|compte|passeport|permis|identite|cni|sejour|vitale|bancaire) (numero|num|no|n°),
    (carte|cb|compte) (qui )?(se )?(finit|finissant|termine|terminant|commence|commencant),
    numero fiscal, nir, rib, nip, mon nas, avs, niss, cin, ramq, registre national,
    assurance (sociale|maladie), cryptogramme, digicode,
    code (secret|confidentiel|pin|cb|carte|bancaire|d'acces|wifi),
    code (de |du |de l'|d')(ma |mon |la )?(carte|cb|alarme|porte|coffre|telephone|portable|immeuble|entree|securite),
    mon code`,
  documentLabels: `
    carte, cb, compte, livret, passeport, permis, secu, securite sociale, identite, cni, sejour`,
  trailingLabels: `(c')?est (mon|le) (code|mot de passe|mdp|numero de (carte|compte|secu))`,
  passwordLabels: `mots? de passe, mdp, code (secret|wifi|d'acces), cle wifi, identifiants?`,
  falseLabels: `
    gestionnaire de mots? de passe, (mon )?code (postal|promo|de la route), (en|de|du) pin`,
  connectors: `est, c'est, cest, par, en`,
  fillers: `
    le, la, mon, ma, de, numero, no, n, bleue, bancaire, vitale, maintenant, toujours, nouveau`,
  conjunctions: `et, mais, puis, donc, ensuite`,
  passwordDescriptions: `
    trop, tres, pas, le, la, un, une, mon, dans, sur, faux, faible, long, expire, oublie, note`,
  units: `balles, francs?, dirhams?, dinars?, fcfa, cfa, xof, pas, fois`,
};

const TURKISH: SecretLabels = {
  numberLabels: `
    (kart|hesap|hesab|kimlik|pasaport|ehliyet|vergi|sgk|sigorta|musteri|seri|tc)* (numara*|no|nom|nosu|noyu),
    tckn, vkn, tc(')?m, tc kimli*, iban*, pinim*, (guvenlik|kapi|alarm|kasa|dogrulama) kod*,
    sifre*, son (dort|4) hane*`,
  documentLabels: `kart(im|imin|i|in|imla)?, hesap, hesab*, kimli[kg]*, pasaport*, ehliyet*, tc`,
  trailingLabels: `
    (numarali|nolu|no'lu|ile biten|ile baslayan) (_ )?(kart|hesa[pb]|pasaport|kimli[kg]|ehliyet)*,
    (benim )?(sifrem|parolam)(dir)?`,
  passwordLabels: `sifre*, parola*`,
  falseLabels: `(sifre|parola) yonetici*, sifreli, sifresiz`,
  connectors: `su, soyle`,
  fillers: `
    kod*, numara*, biliyor*, bilir, artik, hep, de, da, ise, yeni, olarak, benim, kullan*, veririm`,
  conjunctions: `ve, ama, sonra`,
  passwordDescriptions: `
    cok, yanlis, zayif, uzun, kisa, degisti, yok, ne, neydi, ayni, bloke, calindi`,
  units: `tl, lira*, dolar*, avro, bin, milyon, adim*, kez, kere, dakika`,
};

export const SECRET_LABELS: readonly SecretLabels[] = [ENGLISH, FRENCH, TURKISH];
