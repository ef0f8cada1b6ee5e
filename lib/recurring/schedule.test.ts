import cases from '@/backend/test/rule-cases/recurring-schedule.json';
import type { RecurringInterval } from '@/lib/database/enums';

import { listOccurrences } from './schedule';

it.each(cases)('$name', ({ schedule, expected }) => {
  const interval = schedule.interval as RecurringInterval;

  expect(listOccurrences({ ...schedule, interval }, expected.at(-1)!)).toEqual(expected);
});
