import { describe, expect, it } from 'vitest';
import { parseAmountText } from '../amounts/amount-text.js';
import {
  assembleRows,
  type ScreenshotRow,
  type Statement,
  type StatementContext,
} from './assemble-rows.js';
import type { Segment, TextColor } from './segment.js';

const CONTEXT: StatementContext = { today: '2026-12-16', currency: 'EUR', accountKind: 'bank' };
const CAPTION = { height: 26, contrast: 130 };
const ROW_PITCH = 200;

interface TextStyle {
  left?: number;
  right?: number;
  /** The distance from the top of the row. */
  top?: number;
  height?: number;
  contrast?: number;
  color?: TextColor;
}

function createText(text: string, style: TextStyle = {}): Segment {
  const { left = 200, top = 0, height = 32, contrast = 230, color = 'neutral' } = style;
  const box = { left, top, right: left + text.length * 20, bottom: top + height };
  return { text, box, contrast, color, amount: null };
}

function createAmount(text: string, { right = 1120, ...style }: TextStyle = {}): Segment {
  const reading = parseAmountText(text, 2);
  return {
    ...createText(text, { ...style, left: right - text.length * 20 }),
    amount: reading && {
      amountMinor: Number(reading.digits),
      sign: reading.sign,
      isUncertain: false,
    },
  };
}

function createHeader(text: string): Segment[] {
  return [createText(text, { ...CAPTION, left: 50 })];
}

function createRow(description: string, amount: string, amountStyle?: TextStyle): Segment[] {
  return [createText(description), createAmount(amount, amountStyle)];
}

function createCaption(text: string): Segment {
  return createText(text, { ...CAPTION, top: 56 });
}

/** Stacks `blocks` from top to bottom and reads the page. */
function readStatement(blocks: Segment[][], context = CONTEXT): Statement {
  const segments = blocks.flatMap((block, index) =>
    block.map(({ box, ...segment }) => {
      const offset = index * ROW_PITCH;
      return { ...segment, box: { ...box, top: box.top + offset, bottom: box.bottom + offset } };
    }),
  );
  return assembleRows({ width: 1170, segments }, context);
}

function readBlocks(blocks: Segment[][], context = CONTEXT): ScreenshotRow[] {
  return readStatement(blocks, context).rows;
}

function readTypes(rows: Segment[][], context = CONTEXT): string[] {
  return readBlocks([createHeader('Today'), ...rows], context).map(({ type }) => type);
}

describe('row dates', () => {
  it('takes the date of the header above', () => {
    const rows = readBlocks([
      createHeader('Today'),
      createRow('Bakery', '-4.30'),
      createHeader('Hier'),
      createRow('Cinema', '-11.00'),
      createRow('Metro', '-2.15'),
    ]);

    expect(rows.map(({ date }) => date)).toEqual(['2026-12-16', '2026-12-15', '2026-12-15']);
  });

  it('reads a date under the description', () => {
    const rows = readBlocks([[...createRow('Bakery', '-4.30'), createCaption('14/12/2026')]]);

    expect(rows).toMatchObject([{ date: '2026-12-14', description: 'Bakery' }]);
  });

  it('reads a date column with the day above the month', () => {
    const dateColumn = [createText('09', { left: 50 }), createText('ARA', { left: 50, top: 50 })];

    const rows = readBlocks([[...dateColumn, ...createRow('Eczane', '-8,37')]]);

    expect(rows).toMatchObject([{ date: '2026-12-09', description: 'Eczane' }]);
  });

  it('prefers the header to a purchase date in the description', () => {
    const rows = readBlocks([createHeader('Hier'), createRow('CB NORAUTO 11/12', '-164,90')]);

    expect(rows).toMatchObject([{ date: '2026-12-15' }]);
  });

  it('marks a row whose header has scrolled out of view', () => {
    const rows = readBlocks([
      createRow('Bakery', '-4.30'),
      createHeader('Yesterday'),
      createRow('Cinema', '-11.00'),
    ]);

    expect(rows.map(({ needsReview }) => needsReview)).toEqual([true, false]);
  });

  it('marks a row under an unreadable header', () => {
    const rows = readBlocks([
      createHeader('Yesterday'),
      createRow('Bakery', '-4.30'),
      createHeader('b Dcc'),
      createRow('Cinema', '-11.00'),
    ]);

    expect(rows.map(({ needsReview }) => needsReview)).toEqual([false, true]);
  });
});

describe('row descriptions', () => {
  it('joins a wrapped description and leaves out the caption', () => {
    const wrappedLine = createText('COLUMBUS OH', { top: 50 });
    const caption = createText('Debit card', { ...CAPTION, top: 100 });

    const rows = readBlocks([[...createRow('KROGER', '-62.18'), wrappedLine, caption]]);

    expect(rows).toMatchObject([{ description: 'KROGER COLUMBUS OH', details: 'Debit card' }]);
  });

  it('takes the merchant from under the name of a payment method', () => {
    const rows = readBlocks([
      createHeader('Today'),
      [...createRow('Paiement par carte', '-4,30'), createCaption('X4417 FRANPRIX')],
    ]);

    expect(rows).toMatchObject([{ description: 'X4417 FRANPRIX' }]);
  });

  it('leaves out the initials of an avatar', () => {
    const rows = readBlocks([
      [createText('UE', { left: 80 }), ...createRow('Uber Eats', '-24,60')],
    ]);

    expect(rows).toMatchObject([{ description: 'Uber Eats' }]);
  });

  it('keeps a merchant whose name starts with a summary word', () => {
    expect(readBlocks([createRow('Total Energies', '-61,35')])).toHaveLength(1);
  });
});

describe('amounts that are no transactions', () => {
  const bakeryRow = createRow('Bakery', '-4.30');

  it.each([
    ['a day subtotal', [[...createHeader('Today'), createAmount('-9.99', CAPTION)], bakeryRow]],
    ['a balance row', [createHeader('Today'), createRow('Solde au 16 déc.', '9.99'), bakeryRow]],
    [
      'an account card',
      [createRow('Everyday', '9.99', { height: 56 }), createHeader('Today'), bakeryRow],
    ],
    ['a running balance below', [[...bakeryRow, createAmount('9.99', { ...CAPTION, top: 56 })]]],
    [
      'a running balance in a loosely spaced row',
      [
        [
          ...bakeryRow,
          createText('Card', { ...CAPTION, top: 90 }),
          createAmount('9.99', { ...CAPTION, top: 90 }),
        ],
      ],
    ],
    ['a balance column', [[...createRow('Bakery', '-4.30', { right: 900 }), createAmount('9.99')]]],
    ['a declined payment', [[...createRow('Gym', '-9.99'), createCaption('Declined')], bakeryRow]],
  ])('skips %s', (_name, blocks) => {
    expect(readBlocks(blocks).map(({ amountMinor }) => amountMinor)).toEqual([430]);
  });

  it('finds no row in a price list with no dates and no signs', () => {
    expect(readBlocks([createRow('Espresso', '2.50'), createRow('Latte', '3.80')])).toEqual([]);
  });
});

describe('unreadable amounts', () => {
  const readableBlocks = [createHeader('Today'), createRow('Bakery', '-4.30')];

  it('names a row whose amount does not parse', () => {
    const statement = readStatement([...readableBlocks, createRow('Cinema', '-l2.S0')]);

    expect(statement.unreadableDescriptions).toEqual(['Cinema']);
  });

  it('does not take the running balance for an amount that does not parse', () => {
    const balance = createAmount('950.00', { ...CAPTION, top: 56 });

    const statement = readStatement([
      ...readableBlocks,
      [...createRow('Cinema', '-l2.S0'), balance],
    ]);

    expect(statement).toMatchObject({
      rows: [{ description: 'Bakery' }],
      unreadableDescriptions: ['Cinema'],
    });
  });

  it.each(['Closing balance', 'Yesterday'])('does not name the unparsed sum of "%s"', (label) => {
    const statement = readStatement([...readableBlocks, createRow(label, '-l2.S0')]);

    expect(statement.unreadableDescriptions).toEqual([]);
  });
});

describe('row types', () => {
  it('reads an unsigned amount as income where expenses have a minus', () => {
    const types = readTypes([createRow('Rent', '-780.00'), createRow('Salary', '2384.16')]);

    expect(types).toEqual(['expense', 'income']);
  });

  it('reads an unsigned amount as an expense where income has a plus', () => {
    const types = readTypes([createRow('Rent', '780.00'), createRow('Salary', '+2384.16')]);

    expect(types).toEqual(['expense', 'income']);
  });

  it('reads green as income where there are no signs', () => {
    const salaryRow = createRow('Salary', '2384.16', { color: 'green' });

    expect(readTypes([createRow('Rent', '780.00'), salaryRow])).toEqual(['expense', 'income']);
  });

  it('reads a negative amount on a credit card statement as income', () => {
    const rows = [
      createRow('Cafe', '4.00'),
      createRow('Taxi', '9.00'),
      createRow('Zara', '-20.00'),
    ];

    const types = readTypes(rows, { ...CONTEXT, accountKind: 'card' });

    expect(types).toEqual(['expense', 'expense', 'income']);
  });

  it('reads an amount under a credit column title as income', () => {
    const types = readTypes([
      [createText('Débit', { left: 800 }), createText('Crédit', { left: 1000 })],
      createRow('Loyer', '780,00', { right: 900 }),
      createRow('Salaire', '2384,16'),
    ]);

    expect(types).toEqual(['expense', 'income']);
  });
});
