import { enumerateWords, type WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_QUANTITIES: WordGroup[] = [
  ...enumerateWords(
    'number',
    1,
    `
      one; two; three; four; five; six; seven; eight; nine; ten; eleven; twelve; thirteen;
      fourteen; fifteen; sixteen; seventeen; eighteen; nineteen; twenty`,
  ),
  { number: 2, phrases: 'a couple, a couple of, couple of, couple' },
  { number: 30, phrases: 'thirty' },
  { number: 40, phrases: 'forty, fourty' },
  { number: 50, phrases: 'fifty' },
  { number: 60, phrases: 'sixty' },
  { number: 70, phrases: 'seventy' },
  { number: 80, phrases: 'eighty' },
  { number: 90, phrases: 'ninety' },
  { number: 100, markers: ['multiplier'], phrases: 'hundred' },
  { number: 1000, markers: ['multiplier'], phrases: 'thousand, grand, thou' },
  { number: 1000000, markers: ['multiplier'], phrases: 'million' },
  { number: 1, markers: ['times'], phrases: 'once a, once per' },
  { number: 2, markers: ['times'], phrases: 'twice' },
  { markers: ['indefinite'], phrases: 'one' },
  { markers: ['half'], phrases: 'and a half, and half, ½' },
  { markers: ['decimal_point'], phrases: 'point' },
  ...enumerateWords(
    'ordinal',
    1,
    `
      first; second; third; fourth; fifth; sixth; seventh; eighth; ninth; tenth; eleventh;
      twelfth; thirteenth; fourteenth; fifteenth; sixteenth; seventeenth; eighteenth; nineteenth;
      twentieth; twenty first; twenty second; twenty third; twenty fourth; twenty fifth;
      twenty sixth; twenty seventh; twenty eighth; twenty ninth; thirtieth; thirty first`,
  ),
  ...enumerateWords(
    'month',
    1,
    `
      january, jan; february, feb; march, mar; april, apr; may; june, jun; july, jul;
      august, aug; september, sep, sept; october, oct; november, nov; december, dec`,
  ),
  ...enumerateWords(
    'weekday',
    1,
    `
      monday; tuesday, tues; wednesday, weds; thursday, thurs, thur; friday, fri; saturday;
      sunday`,
  ),
  ...enumerateWords('weekday', 1, 'mon; tue; wed; thu; ; sat; sun', ['abbreviation']),
  {
    weekday: 6,
    phrases: `
      over the weekend, last weekend, this past weekend, at the weekend, on the weekend,
      this weekend, last wknd, this wknd`,
  },
  { dayOffset: 0, phrases: 'today, 2day, earlier today, just now, tdy' },
  { dayOffset: 0, time: '08:00', phrases: 'this morning, this am, this morn, first thing' },
  { dayOffset: 0, time: '15:00', phrases: 'this afternoon, this arvo, this aft' },
  { dayOffset: 0, time: '19:00', phrases: 'this evening, tonight, tonite' },
  {
    dayOffset: -1,
    phrases: `
      yesterday, yday, yest, ystd, yesteday, yesturday, y'day, yesterdy, yestrday, yesterdays,
      yest'day, yestie`,
  },
  {
    dayOffset: -1,
    time: '20:00',
    markers: ['night'],
    phrases: 'last night, last nite, last evening',
  },
  {
    dayOffset: -2,
    phrases: `
      day before yesterday, the day before yesterday, night before last, the night before last`,
  },
  {
    markers: ['future'],
    phrases: `
      tomorrow, tmrw, tmr, tomorow, day after tomorrow, later today, later this week,
      later tonight, in the spring, in the summer, this summer, this spring, after christmas,
      in the new year, eventually`,
  },
  { time: '08:00', phrases: 'morning, in the morning' },
  { time: '12:00', phrases: 'noon, midday, at noon, lunchtime' },
  { time: '15:00', phrases: 'afternoon, in the afternoon, arvo' },
  { time: '19:00', phrases: 'evening, in the evening' },
  { time: '21:00', phrases: 'night, at night' },
  { markers: ['before_noon'], phrases: 'am, a.m, a.m.' },
  { markers: ['after_noon'], phrases: 'pm, p.m, p.m.' },
  {
    markers: ['measure'],
    phrases: `
      o'clock, oclock, lbs, ounce, gallon, gal, liter, litre, dozen, pack, piece, pcs, page,
      chapter, lap, rep, round of, floor, flights of stairs, degree, percent, calorie, year old,
      years old, yo, inch, feet, ft, point, pts, star, item, pair, bottle, cup, glass,
      glasses of, slice, bag, box, can of, cans, episode, hole, sec, second, seconds, stop,
      block, word, email, session, nights, th, nd, rd, out of ten, out of 10, stone, tonne, ton,
      acre, bale, sheet, roll, tin, jar, tub, punnet, bunch, bunches, carton, sachet, load,
      length, lengths, wicket, marks, patients, customers, miles per gallon, mpg, watt, volt,
      psi, amp, sq ft, square feet, ply, set, st, pound of, pounds of, yards of, bd ft,
      linear feet, gauge, per cent, pct`,
  },
  { calendarUnit: 'day', phrases: 'day' },
  { calendarUnit: 'week', phrases: 'wk, wks, week' },
  { calendarUnit: 'month', phrases: 'month, mo, mth' },
  { calendarUnit: 'year', phrases: 'yr, year' },
  { calendarUnit: 'day', markers: ['per'], phrases: 'daily, a day, per day' },
  { calendarUnit: 'week', markers: ['per'], phrases: 'weekly, a week, per week, each week' },
  { calendarUnit: 'month', markers: ['per'], phrases: 'monthly, a month, per month, each month' },
  {
    calendarUnit: 'year',
    markers: ['per'],
    phrases: 'yearly, annually, a year, per year, each year',
  },
  { unit: { name: 'km', factor: 1 }, phrases: 'kilometer, kilometre, klick' },
  { unit: { name: 'km', factor: 1.609344 }, phrases: 'mile, mi, miler' },
  { unit: { name: 'km', factor: 0.001 }, phrases: 'meter' },
  { unit: { name: 'km', factor: 0.0009144 }, phrases: 'yard, yd' },
  { number: 1, unit: { name: 'km', factor: 21.0975 }, phrases: 'half marathon' },
  { unit: { name: 'min', factor: 1 }, phrases: 'minute' },
  { unit: { name: 'min', factor: 60 }, phrases: 'hour, hr, hrs, h' },
  {
    number: 1,
    unit: { name: 'min', factor: 30 },
    phrases: 'half an hour, half hour, a half hour, 1/2 hour, 1/2 hr',
  },
  {
    number: 1,
    unit: { name: 'min', factor: 15 },
    phrases: 'quarter of an hour, a quarter of an hour, quarter hour',
  },
  { number: 1, unit: { name: 'min', factor: 45 }, phrases: 'three quarters of an hour' },
  { unit: { name: 'steps', factor: 1 }, phrases: 'step' },
  { markers: ['times'], phrases: 'times, days a, nights a' },
  { markers: ['party_size'], phrases: 'people, person, ways, of us, ppl, guest, adult' },
  {
    markers: ['label'],
    phrases: `
      room, rm, apt, unit, suite, gate, number, no., line, route, platform, seat, row, level,
      terminal, exit, highway, hwy, version, grade, size, age, aged, turns, turned, turning,
      scored, score, weigh, weighed, weight, weighed in at, page, chapter, episode, channel,
      pier, building, track, rated, heart rate, temperature, temp, fever of, blood pressure, bp,
      pulse, benched, squatted, deadlifted, pr of, zone, order number, code, stage, phase, bay,
      ward, house number, bus number, par, handicap, shot a, bowled a, rank, ranked, placed,
      model, gen, form, class of, week number, table number, flight number, pump, aisle, lane,
      slot, stall, locker, hole, court number, dock, bed number, cart, pr, pb, 1rm, gpa, max of`,
  },
  { number: 100000, markers: ['multiplier'], phrases: 'lakh, lac' },
  { number: 10000000, markers: ['multiplier'], phrases: 'crore' },
  { markers: ['quarter'], phrases: 'and a quarter' },
  { time: '18:00', phrases: 'teatime' },
  { number: 500, phrases: 'half a grand' },
  { markers: ['percent'], phrases: 'percent, per cent, pct' },
  {
    markers: ['delay'],
    phrases: `
      delayed, late, running late, diverted, boarding, departs, departed, on time, rerouted,
      broke down, broken down, on strike, never came, never showed, not running`,
  },
];
