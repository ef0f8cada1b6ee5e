import { describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../categories/built-in-categories.js';
import { type LearnedRule, suggestCategory } from './suggest-category.js';

function createRule(pattern: string, categoryId = 'learned'): LearnedRule {
  return { pattern, categoryId, categoryType: 'expense' };
}

function suggestForExpense(description: string, rules: LearnedRule[] = []): string {
  return suggestCategory({ type: 'expense', description, details: '' }, rules, 'en').categoryId;
}

function suggestForIncome(description: string, details = '', rules: LearnedRule[] = []): string {
  return suggestCategory({ type: 'income', description, details }, rules, 'en').categoryId;
}

describe('suggestCategory', () => {
  it('uses the merchant vocabulary when no rule matches', () => {
    expect(suggestForExpense('CB CARREFOUR CITY 12/12')).toBe(BUILT_IN_CATEGORY_IDS.groceries);
  });

  it('prefers a rule to the merchant vocabulary', () => {
    expect(suggestForExpense('CB CARREFOUR CITY 12/12', [createRule('carrefour')])).toBe('learned');
  });

  it('matches a rule across Turkish letter case', () => {
    expect(suggestForExpense('KARADENİZ FIRIN 0412', [createRule('fırın')])).toBe('learned');
  });

  it('matches a rule on whole words only', () => {
    expect(suggestForExpense('QUARTZON', [createRule('art')])).not.toBe('learned');
  });

  it('prefers the longer of two matching rules', () => {
    const rules = [createRule('uber', 'taxi'), createRule('uber eats', 'delivery')];

    expect(suggestForExpense('UBER EATS', rules)).toBe('delivery');
  });

  it('gives income no expense category', () => {
    const categoryId = suggestForIncome('Carrefour', '', [createRule('carrefour')]);

    expect(categoryId).toBe(BUILT_IN_CATEGORY_IDS.other_income);
  });

  it('falls back to the caption under the description', () => {
    expect(suggestForIncome('Uniqlo', 'Refund')).toBe(BUILT_IN_CATEGORY_IDS.refund);
  });

  it('falls back to Other', () => {
    expect(suggestForExpense('ZXQV 0412')).toBe(BUILT_IN_CATEGORY_IDS.other_expense);
  });
});
