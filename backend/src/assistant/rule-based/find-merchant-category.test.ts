import { describe, expect, it } from 'vitest';
import { findMerchantCategory } from './find-merchant-category.js';

describe('findMerchantCategory', () => {
  it('finds a brand among the codes of a descriptor', () => {
    expect(findMerchantCategory('CB CARREFOUR 12/03 PARIS 11', 'fr')).toBe('groceries');
  });

  it('falls back to a common noun', () => {
    expect(findMerchantCategory('YILDIZ ECZANESI', 'tr')).toBe('pharmacy');
  });

  it('returns null for an unknown descriptor', () => {
    expect(findMerchantCategory('ZXQ LLC 0042', 'en')).toBeNull();
  });
});
