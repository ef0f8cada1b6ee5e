import { convertToInstant, convertToLocalDateTime } from './time-zones';

it('gives the local date, not the UTC date, just after midnight', () => {
  const local = convertToLocalDateTime(new Date('2027-05-31T21:20:00Z'), 'Europe/Istanbul');

  expect(local).toEqual({ date: '2027-06-01', time: '00:20' });
});

it.each([
  ['2027-03-27', '2027-03-27T19:00:00.000Z'],
  ['2027-03-28', '2027-03-28T18:00:00.000Z'],
])('converts 20:00 in Paris on %s with the offset of that day', (date, expected) => {
  expect(convertToInstant({ date, time: '20:00' }, 'Europe/Paris').toISOString()).toBe(expected);
});
