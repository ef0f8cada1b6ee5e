import type { AccountKind, Locale } from '../../src/common/enums.js';

/** English, French and Turkish. */
export type DemoText = readonly [string, string, string];
export type DemoTexts = readonly [DemoText, ...DemoText[]];

export interface DemoEconomy {
  mainCurrency: string;
  /** Prices are written in US dollars and multiplied by this. */
  priceFactor: number;
  priceStepMinor: number;
  foreignCurrency: string;
  /** Units of `foreignCurrency` for one unit of `mainCurrency`. */
  foreignRate: string;
  /** Units of `UNRATED_CURRENCY` for one unit of `mainCurrency`. */
  unratedRate: string;
}

/** The rate feed lacks this currency, so its account shows "rate unavailable". */
export const UNRATED_CURRENCY = 'MAD';

// prettier-ignore
export const ECONOMIES: Record<Locale, DemoEconomy> = {
  en: { mainCurrency: 'USD', priceFactor: 1, priceStepMinor: 5, foreignCurrency: 'EUR', foreignRate: '0.91', unratedRate: '9.8' },
  fr: { mainCurrency: 'EUR', priceFactor: 0.8, priceStepMinor: 10, foreignCurrency: 'USD', foreignRate: '1.1', unratedRate: '10.8' },
  tr: { mainCurrency: 'TRY', priceFactor: 25, priceStepMinor: 500, foreignCurrency: 'EUR', foreignRate: '0.02', unratedRate: '0.22' },
};

export const ACCOUNTS = {
  bank: { kind: 'bank', name: ['Checking', 'Compte courant', 'Vadesiz hesap'], opening: 2600 },
  card: { kind: 'card', name: ['Credit card', 'Carte de crédit', 'Kredi kartı'], opening: 0 },
  cash: { kind: 'cash', name: ['Cash', 'Espèces', 'Nakit'], opening: 80 },
  savings: { kind: 'bank', name: ['Savings', 'Livret A', 'Birikim'], opening: 4200 },
  foreign: { kind: 'bank', name: ['Euro account', 'Compte en dollars', 'Euro hesabı'], opening: 0 },
  unrated: { kind: 'cash', name: ['Dirhams', 'Dirhams', 'Dirhem'], opening: 0 },
} as const satisfies Record<string, { kind: AccountKind; name: DemoText; opening: number }>;
export type AccountKey = keyof typeof ACCOUNTS;

export const PEOPLE = {
  bestFriend: ['Sam', 'Léa', 'Ayşe'],
  sister: ['Maya', 'Camille', 'Elif'],
  colleague: ['Priya', 'Karim', 'Mert'],
  neighbor: ['Tom', 'Hugo', 'Can'],
  oldFriend: ['Elena', 'Inès', 'İrem'],
  lapsedFriend: ['Daniel', 'Julien', 'Burak'],
} as const satisfies Record<string, DemoText>;
export type PersonKey = keyof typeof PEOPLE;

export const PLACES = {
  park: ['Riverside Park', 'Buttes-Chaumont', 'Caddebostan Sahili'],
  gym: ['Northside Gym', 'Salle Oberkampf', 'Moda Spor Salonu'],
  pool: ['City Pool', 'Piscine Pailleron', 'Kadıköy Havuzu'],
  cafe: ['Corner Café', 'Café du Canal', 'Köşe Kahve'],
  restaurant: ['Trattoria Nonna', 'Chez Marcel', 'Çınaraltı Lokantası'],
  bar: ['The Anchor', 'Le Comptoir', 'Liman Meyhanesi'],
  cinema: ['Roxy Cinema', 'Le Louxor', 'Kadıköy Sineması'],
} as const satisfies Record<string, DemoText>;
export type PlaceKey = keyof typeof PLACES;

export const CUSTOM_CATEGORY_NAME: DemoText = ['Photography', 'Photo', 'Fotoğrafçılık'];
