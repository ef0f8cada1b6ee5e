import { getMinorDigits, type Money } from '@/lib/money/money';

/** About how many units buy locally what one US dollar buys. Other currencies count as 1. */
// prettier-ignore
const UNITS_PER_DOLLAR: Record<string, number> = {
  AED: 4, ARS: 1000, BRL: 3, CLP: 1000, CNY: 5, COP: 2000, CZK: 20, DKK: 10, DZD: 50, EGP: 20,
  HKD: 10, HUF: 250, IDR: 10_000, ILS: 4, INR: 50, ISK: 150, JPY: 100, KES: 100, KRW: 1000,
  MAD: 5, MXN: 15, MYR: 3, NGN: 500, NOK: 10, PHP: 40, PKR: 100, PLN: 4, RON: 4, RUB: 50, SAR: 4,
  SEK: 10, THB: 20, TND: 2, TRY: 25, TWD: 25, UAH: 20, VND: 10_000, XAF: 250, XOF: 250, XPF: 100,
  ZAR: 10,
};

/** Returns a plausible price for an example sentence. It needs no exchange rate. */
export function getExamplePrice(dollars: number, currency: string): Money {
  const unitCount = dollars * (UNITS_PER_DOLLAR[currency] ?? 1);
  return { amountMinor: unitCount * 10 ** getMinorDigits(currency), currency };
}
