import { describe, expect, it } from 'vitest';
import { buildInterpreterContext } from '../../../../test/support/interpreter-context.js';
import type { Locale } from '../../../common/enums.js';
import { readSentence } from './read-spans.js';
import { indexUserLabels } from './read-user-labels.js';
import { listReadings, type Span } from './span.js';

function readSpans(locale: Locale, text: string): Span[] {
  const context = buildInterpreterContext({ locale });
  return readSentence(text, context, indexUserLabels(context)).spans;
}

describe('readSentence', () => {
  it.each<[Locale, string, number, string | undefined]>([
    ['tr', 'kira 18.000 TL', 18000, 'TRY'],
    ['fr', 'loyer 1\u202f250,40', 1250.4, undefined],
    ['en', 'taxi 2.750 KWD', 2.75, 'KWD'],
    ['en', 'rent 1,250', 1250, undefined],
    ['en', 'laptop $1.2k', 1200, 'USD'],
    ['en', 'taxi 50 MAD', 50, 'MAD'],
    ['en', 'two hundred and forty dollars', 240, 'USD'],
    ['en', 'nine dollars and five cents', 9.05, 'USD'],
    ['en', 'coffee four fifty', 4.5, undefined],
    ['en', 'a tenner', 10, 'GBP'],
    ['fr', '8€50', 8.5, 'EUR'],
    ['fr', 'quatre-vingt-dix-neuf euros', 99, 'EUR'],
    ['fr', 'vingt et un balles', 21, 'EUR'],
    ['tr', 'iki buçuk bin lira', 2500, 'TRY'],
    ['tr', "3 bin 400 TL'ye", 3400, 'TRY'],
  ])('reads the amount in %s "%s"', (locale, text, value, currency) => {
    const amounts = listReadings(readSpans(locale, text), 'amount');

    expect(amounts.map((amount) => [amount.value, amount.currency])).toEqual([[value, currency]]);
  });

  it.each<[Locale, string]>([
    ['en', 'room 214'],
    ['en', '3 lbs of apples'],
    ['en', 'won 3-1'],
    ['en', 'dinner at 7'],
    ['en', 'bench 3x8 at 135'],
    ['fr', 'la voisine du 3e'],
    ['tr', '2 ekmek'],
  ])('finds no amount in %s "%s"', (locale, text) => {
    expect(listReadings(readSpans(locale, text), 'amount')).toEqual([]);
  });

  it.each<[Locale, string, number, string]>([
    ['en', 'ran a 5k', 5, 'km'],
    ['en', 'walked 3 miles', 4.828, 'km'],
    ['en', 'an hour and a half', 90, 'min'],
    ['en', '10k steps', 10000, 'steps'],
    ['fr', '1h30 de vélo', 90, 'min'],
    ['fr', 'nagé 800 m', 0.8, 'km'],
    ['tr', '1 saat 20 dk', 80, 'min'],
  ])('reads the quantity in %s "%s"', (locale, text, value, unit) => {
    expect(listReadings(readSpans(locale, text), 'quantity')).toMatchObject([{ value, unit }]);
  });

  it.each<[Locale, string, string]>([
    ['en', 'last Friday', '2027-03-12'],
    ['en', 'on Wednesday', '2027-03-10'],
    ['en', 'March 3rd', '2027-03-03'],
    ['en', 'December 28', '2026-12-28'],
    ['en', 'on the 20th', '2027-02-20'],
    ['en', '3/4', '2027-03-04'],
    ['fr', '4/3', '2027-03-04'],
    ['fr', 'avant-hier', '2027-03-15'],
    ['fr', 'il y a trois jours', '2027-03-14'],
    ['tr', "5 Mart'ta", '2027-03-05'],
    ['tr', 'geçen hafta salı', '2027-03-09'],
  ])('reads the date in %s "%s"', (locale, text, date) => {
    expect(listReadings(readSpans(locale, text), 'date')).toMatchObject([{ date }]);
  });

  it.each(['tickets for Friday', 'February 30', 'next Monday'])(
    'finds no past date in "%s"',
    (text) => {
      expect(listReadings(readSpans('en', text), 'date')).toEqual([]);
    },
  );

  it.each<[Locale, string, string]>([
    ['en', 'at 6:45pm', '18:45'],
    ['fr', 'à 14h30', '14:30'],
    ['tr', "akşam 8'de", '20:00'],
  ])('reads the time in %s "%s"', (locale, text, time) => {
    expect(listReadings(readSpans(locale, text), 'time')).toMatchObject([{ time }]);
  });

  it.each<[Locale, string, string[]]>([
    ['en', 'drinks with Ana and Zubin', ['Ana', 'Zubin']],
    ['en', 'coffee with Will', ['Will']],
    ['en', 'toast with marmite', []],
    ['fr', 'ciné avec Jean-Luc et inès', ['Jean-Luc', 'Inès']],
    ['tr', 'mert ve selinle', ['Mert', 'Selin']],
  ])('reads the companions in %s "%s"', (locale, text, names) => {
    const companions = readSpans(locale, text).filter((span) => span.isCompanion);

    expect(companions.map((span) => span.personName)).toEqual(names);
  });
});
