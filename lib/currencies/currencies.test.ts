import { getCurrencyName, searchCurrencies } from './currencies';
import { getCurrencySections } from './currency-sections';

describe('searchCurrencies', () => {
  it('ignores accents and Turkish letter case', () => {
    expect(searchCurrencies('TURK LIRASI', 'tr')).toEqual(['TRY']);
  });

  it('matches the English name in another language', () => {
    expect(searchCurrencies('swiss', 'fr')).toEqual(['CHF']);
  });

  it('ranks an exact code above a name that contains it', () => {
    expect(searchCurrencies('nok', 'en')[0]).toBe('NOK');
  });

  it('omits precious metals', () => {
    expect(searchCurrencies('XAU', 'en')).toEqual([]);
  });
});

describe('getCurrencySections', () => {
  it('lists each currency once', () => {
    const sections = getCurrencySections({ query: '', locale: 'en', pinnedCurrency: 'EUR' });

    expect(sections.flatMap(({ currencies }) => currencies).sort()).toEqual(
      searchCurrencies('', 'en').sort(),
    );
  });

  it("starts with the region's currency as a suggestion", () => {
    const sections = getCurrencySections({ query: '', locale: 'en', pinnedCurrency: 'USD' });

    expect(sections[0]).toEqual({ key: 'suggested', currencies: ['USD'] });
  });
});

it('names a currency in the requested language', () => {
  expect(getCurrencyName('GBP', 'fr')).toBe('Livre sterling');
});
