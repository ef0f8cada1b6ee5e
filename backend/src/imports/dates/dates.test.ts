import { describe, expect, it } from 'vitest';
import { findDate, parseStandaloneDate } from './date-text.js';
import { detectDateOrder, resolveDate } from './resolve-dates.js';

/** A Wednesday. */
const TODAY = '2027-01-06';

function readDate(text: string): string | null {
  const expression = parseStandaloneDate(text);
  return expression && resolveDate(expression, TODAY, 'dayFirst');
}

describe('reading a date', () => {
  it.each([
    ['Today', '2027-01-06'],
    ['Aujourd’hui', '2027-01-06'],
    ['BUGÜN', '2027-01-06'],
    ['Yesterday, 8:12 PM', '2027-01-05'],
    ['Hier à 20h14', '2027-01-05'],
    ['Dün', '2027-01-05'],
    ['Avant-hier', '2027-01-04'],
    ['Friday', '2027-01-01'],
    ['Cumartesi', '2027-01-02'],
    ['Mon, Jan 4', '2027-01-04'],
    ['January 2nd, 2026', '2026-01-02'],
    ['1er janvier', '2027-01-01'],
    ['14 Aralık 2026 Pazartesi', '2026-12-14'],
    ['16 ARA 12:19', '2026-12-16'],
    ['14 Aralık 20266 Pazartesi', '2026-12-14'],
    ['14.12.2026 09:02', '2026-12-14'],
    ['14/12/26', '2026-12-14'],
    ['2026-12-14', '2026-12-14'],
  ])('reads %s as %s', (text, date) => {
    expect(readDate(text)).toBe(date);
  });

  it('puts a date with no year in the past', () => {
    expect(readDate('28 December')).toBe('2026-12-28');
  });

  it('finds the last leap year for 29 February', () => {
    expect(readDate('29 février')).toBe('2024-02-29');
  });

  it('does not take the French abbreviation of Tuesday for March', () => {
    expect(readDate('mar. 15 déc.')).toBe('2026-12-15');
  });

  it('restores a zero that was read as the letter O', () => {
    expect(readDate('O7/10')).toBe('2026-10-07');
  });

  it.each(['Sam', 'Ruby Tuesday', 'December 2026', '18:24', '31/02/2026', '14/12/2030'])(
    'does not read %s as a date',
    (text) => {
      expect(readDate(text)).toBeNull();
    },
  );

  it('finds a date inside other text', () => {
    expect(findDate('Groceries · 3 Jan')).toMatchObject({
      expression: { day: 3, month: 1 },
      isStandalone: false,
    });
  });
});

describe('detectDateOrder', () => {
  it.each([
    ['the only valid order', ['12/15/2026', '12/03/2026'], 'monthFirst'],
    ['the order with the shorter span', ['12/09', '12/07', '12/03'], 'monthFirst'],
    ['the default when both fit', ['12/09'], 'dayFirst'],
  ])('picks %s', (_name, texts, order) => {
    const expressions = texts.flatMap((text) => parseStandaloneDate(text) ?? []);

    expect(detectDateOrder(expressions, TODAY, 'dayFirst')).toBe(order);
  });
});
