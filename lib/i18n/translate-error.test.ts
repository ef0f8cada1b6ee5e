import { ApiError } from '@/lib/api/api-error';

import { translateError } from './translate-error';

it('translates the code of an API error', () => {
  expect(translateError(new ApiError('code_expired'))).toBe(
    'That code has expired. Ask for a new one.',
  );
});

it.each([new ApiError('added_in_a_later_version'), new Error('disk full'), undefined])(
  'gives the generic message for %s',
  (error) => {
    expect(translateError(error)).toBe('Something went wrong. Please try again.');
  },
);
