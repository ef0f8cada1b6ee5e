import { getPreviousMessageId } from './previous-message';

const items = [{ id: 'lunch' }, { id: 'lunch-reply' }];

it('is the last item once the list holds the last sent message', () => {
  expect(getPreviousMessageId(items, 'lunch')).toBe('lunch-reply');
});

it('is the last sent message while the list lacks it', () => {
  expect(getPreviousMessageId(items, 'taxi')).toBe('taxi');
});

it('is null in an empty conversation', () => {
  expect(getPreviousMessageId([], undefined)).toBeNull();
});
