import { getDailyHealth, HEALTH_MEASURES, type HealthMeasure } from '../../ledger/daily-health.js';
import { listEntries } from '../../ledger/entry-totals.js';
import type { AnswerContext } from '../answer.js';
import { createFigure, describeQuantity } from '../wording/quantities.js';
import { mergeGroups, type RecordSource } from './record-source.js';

/** Each record is one day, whether a device or the user reported it. */
export function createHealthSource(context: AnswerContext, measure: HealthMeasure): RecordSource {
  const { database, userId } = context;
  const unit = measure === 'sleep' ? 'hours' : 'steps';
  return {
    unit,
    async getGroups(period, grouping) {
      if (grouping !== 'day' && grouping !== 'month') {
        return [];
      }
      const days = await getDailyHealth(database, userId, measure, period);
      const groups = days.map(({ date, value }) => ({
        key: date,
        sum: value,
        valueCount: 1,
        recordCount: 1,
      }));
      return grouping === 'day' ? groups : mergeGroups(groups, (date) => date.slice(0, 7));
    },
    async listRecords(period, options) {
      const days = await getDailyHealth(database, userId, measure, period);
      const entries = await listEntries(
        database,
        userId,
        { ...HEALTH_MEASURES[measure].filter, period },
        options,
      );
      return (options.order === 'oldest' ? days : days.toReversed())
        .slice(0, options.limit)
        .map(({ date, value }) => ({
          id: entries.find((entry) => entry.date === date)?.id ?? null,
          date,
          title: null,
          detail: describeQuantity(context, value, unit),
          figure: createFigure(context, value, unit),
        }));
    },
    async findExtreme(period, extreme) {
      const days = await getDailyHealth(database, userId, measure, period);
      const day = days.toSorted((a, b) => b.value - a.value).at(extreme === 'largest' ? 0 : -1);
      return day ? { id: null, date: day.date, title: null, value: day.value } : null;
    },
  };
}
