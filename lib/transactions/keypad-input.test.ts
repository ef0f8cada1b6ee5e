import { appendKey, formatTypedAmount } from './keypad-input';

it.each([
  ['drops leading zeros', '007', '7'],
  ['puts a zero before a leading separator', '.5', '0.5'],
  ['ignores a second separator', '1..2.5', '1.25'],
  ['stops after one decimal too many', '1.23456', '1.234'],
])('%s', (_name, keys, expected) => {
  const text = [...keys].reduce((typed, key) => appendKey(typed, key, 'USD', 'en'), '');

  expect(text).toBe(expected);
});

it.each([
  ['en', '1250.', { whole: '€1,250', decimals: '.', suffix: '' }],
  ['fr', '1250,0', { whole: '1\u202f250', decimals: ',0', suffix: '\u00a0€' }],
  ['tr', '', { whole: '€0', decimals: '', suffix: '' }],
] as const)('formats the %s input "%s" with its decimals as typed', (locale, text, expected) => {
  expect(formatTypedAmount(text, 'EUR', locale)).toEqual(expected);
});
