import { describe, expect, it } from 'vitest';
import { lookUpTerms } from './look-up-terms.js';

describe('lookUpTerms', () => {
  it('prefers the longest phrase', () => {
    expect(lookUpTerms('parking ticket', 'en').terms).toMatchObject([{ category: 'fees' }]);
  });

  it('settles a homograph by the locale', () => {
    const [english] = lookUpTerms('pain', 'en').terms;
    const [french] = lookUpTerms('pain', 'fr').terms;

    expect([english?.category, french?.category]).toEqual([undefined, 'groceries']);
  });

  it('takes the language from the words when they outweigh the locale', () => {
    expect(lookUpTerms("j'ai acheté du pain hier", 'en').language).toBe('fr');
  });

  it('finds a word typed without its accents', () => {
    expect(lookUpTerms('dogalgaz', 'tr').terms).toMatchObject([{ category: 'utilities' }]);
  });

  it('tells words apart by their accents when they are typed', () => {
    const [noun, verb] = lookUpTerms('facture facturé', 'fr').terms;

    expect([noun?.category, verb?.category]).toEqual(['bills', undefined]);
  });

  it.each([
    ['taksiye', 'taksi', 'dative'],
    ['yemeğe', 'yemek', 'dative'],
    ["Migros'tan", 'migros', 'ablative'],
    ['ödedim', 'ode-', 'past'],
    ['ödemedim', 'ode-', 'negation'],
    ['ödeyeceğim', 'ode-', 'plan'],
  ] as const)('reads Turkish "%s" as "%s" with the marker %s', (word, stem, marker) => {
    const [term] = lookUpTerms(word, 'tr').terms;

    expect([term?.stem, term?.markers.has(marker)]).toEqual([stem, true]);
  });
});
