import { formatAxisValue, getAxisMaximum } from './chart-axis';
import { formatPeriod, getComparedRanges, getPresetPeriod, shiftPeriod } from './stats-period';

it.each([
  ['week', '2027-03-17', '2027-03-08', '2027-03-10'],
  ['month', '2027-03-17', '2027-02-01', '2027-02-17'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['month', '2027-02-28', '2027-01-01', '2027-01-31'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
] as const)('compares the %s up to %s with %s to %s', (unit, today, from, to) => {
  expect(getComparedRanges(getPresetPeriod(unit, today), today).previous).toEqual({ from, to });
});

it('compares a past month with the whole month before it', () => {
  const { previous } = getComparedRanges(getPresetPeriod('month', '2027-02-10'), '2027-03-17');

  expect(previous).toEqual({ from: '2027-01-01', to: '2027-01-31' });
});

it('shifts a custom range by its own length', () => {
  const period = shiftPeriod({ unit: 'custom', from: '2027-03-01', to: '2027-03-10' }, -1);

  expect(period).toEqual({ unit: 'custom', from: '2027-02-19', to: '2027-02-28' });
});

it.each([
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-12-01', '2026-12-31', 'December 2026'],
  ['2026-12-01', '2026-12-11', 'Dec 1 – Dec 11, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
  ['2027-01-04', '2027-01-04', 'Jan 4'],
])('names %s to %s "%s" in 2027', (from, to, name) => {
  expect(formatPeriod({ from, to }, 'en', '2027-03-17')).toBe(name);
});

it.each([
  [0.3, 1],
  [100, 100],
  [128.4, 160],
  [8001, 10_000],
])('ends the axis for %d at %d', (value, maximum) => {
  expect(getAxisMaximum(value)).toBe(maximum);
});

it.each([
  [600, '600'],
  [1500, '1.5K'],
  [2_000_000, '2M'],
])('labels %d as %s on the axis', (value, label) => {
  expect(formatAxisValue(value, 'en')).toBe(label);
});
