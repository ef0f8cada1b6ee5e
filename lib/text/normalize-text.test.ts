import cases from '@/backend/test/rule-cases/text-normalization.json';

import { normalizeMerchant, normalizeText } from './normalize-text';

it.each(cases.text)('normalizes the text "$input" to "$expected"', ({ input, expected }) => {
  expect(normalizeText(input)).toBe(expected);
});

it.each(cases.merchant)(
  'normalizes the merchant "$input" to "$expected"',
  ({ input, expected }) => {
    expect(normalizeMerchant(input)).toBe(expected);
  },
);
