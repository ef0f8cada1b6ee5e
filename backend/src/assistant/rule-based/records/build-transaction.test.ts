import { describe, expect, it } from 'vitest';
import { interpretWithRules } from '../../../../test/support/interpreter-context.js';
import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { Transaction } from './build-transaction.js';

async function listTransactions(
  text: string,
  fields?: Partial<InterpreterContext>,
): Promise<Transaction[]> {
  const operations = await interpretWithRules(text, fields);
  return operations.filter((operation) => operation.operation === 'create_transaction');
}

describe('expenses', () => {
  it.each<[Locale, string, string, string]>([
    ['en', 'uber 14', '14', 'taxi'],
    ['en', 'resturant 45', '45', 'restaurant'],
    ['en', 'cat litter at Target 12.50', '12.5', 'pets'],
    ['en', 'coffee at Whole Foods 9', '9', 'groceries'],
    ['en', 'scarf for my aunt’s birthday 30', '30', 'gifts'],
    ['en', 'The plumber came. He charged 200', '200', 'home_repair'],
    ['fr', 'lunch avec Sam, 12,50 balles', '12.5', 'restaurant'],
    ['tr', 'berbere gittim 400 verdim', '400', 'personal_care'],
    ['en', 'Saw a play. My ticket 30', '30', 'entertainment'],
    ['en', 'ordered a birthday present from a small shop, 25', '25', 'gifts'],
    ['en', "the van wouldn't start so 30 for a taxi", '30', 'taxi'],
  ])('categorizes %s "%s"', async (locale, text, amount, category) => {
    expect(await listTransactions(text, { locale })).toMatchObject([
      { type: 'expense', amount, category },
    ]);
  });

  it.each<[string, Locale, string, string]>([
    ['multiplies a unit price', 'en', '3 coffees at $4.50 each', '13.5'],
    ['multiplies an hourly rate', 'en', 'babysitter 4 hours at 15 an hour', '60'],
    ['divides a split bill and rounds it', 'en', 'dinner was 100 split 3 ways', '33.33'],
    ['takes the stated share', 'fr', 'resto 90 €, ma part 30 €', '30'],
    ['adds a tip', 'en', 'haircut 30 plus 5 tip', '35'],
    ['applies a percentage discount', 'en', '$80 coat with 25% off, bought it', '60'],
    ['ignores the former price', 'tr', '1200 yerine 800e ceket aldım', '800'],
    ['ignores the list price before an item', 'en', 'got a $90 jacket for 55', '55'],
    ['prefers a dative price to the list price', 'tr', '900 liralık montu 600e aldım', '600'],
    ['takes the stated half', 'tr', 'hesap 900 geldi, yarısını ben verdim 450', '450'],
    ['reads an amount after its Turkish verb', 'tr', 'cezayı ödedim 900 tl içim yandı', '900'],
    ['reads a Turkish number written as one word', 'tr', 'taksi üçyüzkırkbeş lira', '345'],
    ['ignores the number of a broken-down bus', 'fr', 'bus 91 en panne donc taxi 20 €', '20'],
    ['ignores an expected price', 'en', 'thought the lamp was 50, rang up at 35', '35'],
    ['keeps decimals that the currency lacks, for validation', 'en', 'sushi 780.5 yen', '780.5'],
  ])('%s', async (_, locale, text, amount) => {
    expect(await listTransactions(text, { locale })).toMatchObject([{ amount }]);
  });

  it('reads a detached Turkish "e" as a suffix and not as euros', async () => {
    const [transaction] = await listTransactions('ceketi 900 e aldım', { locale: 'tr' });

    expect(transaction?.amount).toBe('900');
    expect(transaction?.currency).toBeUndefined();
  });

  it('separates two purchases at a Turkish adverb', async () => {
    const transactions = await listTransactions('sinema 300 dönüşte taksi 200', { locale: 'tr' });

    expect(transactions.map(({ amount }) => amount)).toEqual(['300', '200']);
  });

  it('does not count a closing total as a purchase', async () => {
    const transactions = await listTransactions('taxi 12, museum 8, total 20');

    expect(transactions.map(({ amount }) => amount)).toEqual(['12', '8']);
  });

  it('saves the parts of one purchase as their total', async () => {
    expect(await listTransactions('flight 134 + bag 45, total 179')).toMatchObject([
      { amount: '179' },
    ]);
  });

  it('carries a date forward until the next one', async () => {
    const transactions = await listTransactions('Yesterday taxi 12. Pizza was 9. Today coffee 3');

    expect(transactions.map(({ date }) => date)).toEqual([
      '2027-03-16',
      '2027-03-16',
      '2027-03-17',
    ]);
  });

  it('writes the noun phrase of the purchase as the note', async () => {
    expect(await listTransactions('paid €46 for the train to Lyon')).toMatchObject([
      { note: 'Train to Lyon' },
    ]);
  });

  it.each([
    ['its name', 'groceries 40 on Sapphire', 'card'],
    ['its kind', 'taxi 12, paid cash', 'cash'],
  ])('finds the account by %s', async (_, text, accountId) => {
    expect(await listTransactions(text)).toMatchObject([{ accountId }]);
  });

  it("uses the user's own category", async () => {
    const customCategories = [{ id: 'bees', name: 'Beekeeping', type: 'expense' as const }];

    expect(await listTransactions('beekeeping 30', { customCategories })).toMatchObject([
      { category: 'bees' },
    ]);
  });

  it("applies the user's category rule whatever the Turkish letter case", async () => {
    const categoryRules = [{ pattern: 'fırın', category: 'coffee' }];

    const transactions = await listTransactions('FIRIN 80', { locale: 'tr', categoryRules });

    expect(transactions).toMatchObject([{ category: 'coffee' }]);
  });
});

describe('income', () => {
  it.each<[Locale, string, string]>([
    ['en', 'paycheck 2,400', 'salary'],
    ['en', 'returned the shoes, got 60 back', 'refund'],
    ['en', 'sold my desk for 40', 'other_income'],
    ['fr', "mamie m'a donné 50 €", 'gift_income'],
    ['tr', 'müşteri 5000 ödedi', 'freelance'],
  ])('categorizes %s "%s"', async (locale, text, category) => {
    expect(await listTransactions(text, { locale })).toMatchObject([{ type: 'income', category }]);
  });

  it('records a repayment by the user as an expense', async () => {
    expect(await listTransactions("j'ai remboursé 20 € à Paul", { locale: 'fr' })).toMatchObject([
      { type: 'expense' },
    ]);
  });
});

describe('money that did not move', () => {
  it.each<[string, Locale, string]>([
    ['a plan', 'en', 'need to pay rent 900 and internet 60'],
    ['the next step of a plan', 'en', 'gonna swim tomorrow and then get a $9 smoothie'],
    ['a rejected price', 'en', '90 is way too steep for a shirt'],
    ['leaving without buying', 'fr', "9 euros la bière, j'ai tourné les talons"],
    ['a negation', 'fr', "j'ai pas payé les 20 €"],
    ['a Turkish future', 'tr', '500 liraya mont alacağım'],
    ['a quote', 'en', 'the garage sent a quote for 700'],
    ['a change of mind', 'en', 'boots were 120, changed my mind'],
    ["someone else's purchase", 'tr', 'abim 30 bin lira harcamış'],
    ["someone else's treat", 'en', 'dinner with Tom 80, he paid'],
    ['a price from long ago', 'en', 'I remember when coffee was 50 cents'],
    ['a measurement', 'en', 'temperature hit 39'],
  ])('saves no transaction for %s', async (_, locale, text) => {
    expect(await listTransactions(text, { locale })).toEqual([]);
  });
});

describe('unclear amounts', () => {
  it.each<[string, Locale, string]>([
    ['is missing', 'en', 'bought groceries'],
    ['is a range', 'en', 'taxi 20-30 dollars'],
    ['has a separator with two readings', 'fr', 'essence 1,255 €'],
    ['has too many decimals', 'en', 'coffee 3.123456 usd'],
    ['belongs to an unknown word', 'en', 'zorblax 40'],
  ])('asks when the amount %s', async (_, locale, text) => {
    const operations = await interpretWithRules(text, { locale });

    expect(operations.filter(({ operation }) => operation !== 'create_entry')).toMatchObject([
      { operation: 'ask_for_detail', detail: 'amount' },
    ]);
  });
});

describe('transfers', () => {
  it.each<[Locale, string, string | undefined, string]>([
    ['en', 'Took 60 out of the bank in cash', 'bank', 'cash'],
    ['en', 'moved 60 from Pocket to Everyday', 'cash', 'bank'],
    ['en', 'paid off the credit card, 60', undefined, 'card'],
    ['tr', 'bankadan 60 lira nakit çektim', 'bank', 'cash'],
  ])(
    'reads %s "%s" as one transfer and nothing else',
    async (locale, text, fromAccountId, toAccountId) => {
      expect(await interpretWithRules(text, { locale })).toMatchObject([
        { operation: 'create_transfer', amount: '60', fromAccountId, toAccountId },
      ]);
    },
  );

  it('asks for an account that the user does not have', async () => {
    expect(await interpretWithRules('moved 500 to savings')).toContainEqual({
      operation: 'ask_for_detail',
      detail: 'account',
    });
  });
});
