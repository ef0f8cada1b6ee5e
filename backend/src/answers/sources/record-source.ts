import type { Query } from '../../assistant/query.js';
import type { DateRange } from '../../common/dates.js';
import type { AnswerFigure } from '../answer-card.dto.js';
import type { Unit } from '../wording/quantities.js';

export type Grouping = NonNullable<Query['groupBy']> | 'subcategory';

export interface Total {
  /** In the source's unit. For mood it is the sum of the scores. */
  sum: number;
  /** The values that `sum` adds. */
  valueCount: number;
  /** The matching records, including those with no value or no exchange rate. */
  recordCount: number;
}

export interface Group extends Total {
  key: string;
}

export interface SourceRecord {
  /** Null for a day of health figures. */
  id: string | null;
  date: string;
  title: string | null;
  /** The record's own amount or quantity, formatted. */
  detail: string | null;
  figure: AnswerFigure | null;
}

export interface ListOptions {
  limit: number;
  order?: 'newest' | 'oldest';
}

/** The records of one subject, measured in one unit, so that each metric is written once. */
export interface RecordSource {
  unit: Unit;
  /** Returns no group for a grouping that the records lack. */
  getGroups(period: DateRange | undefined, grouping: Grouping): Promise<Group[]>;
  listRecords(period: DateRange | undefined, options: ListOptions): Promise<SourceRecord[]>;
  findExtreme(
    period: DateRange | undefined,
    extreme: 'largest' | 'smallest',
  ): Promise<(Pick<SourceRecord, 'id' | 'date' | 'title'> & { value: number }) | null>;
}

export function sumGroups(groups: Total[]): Total {
  const total = { sum: 0, valueCount: 0, recordCount: 0 };
  for (const group of groups) {
    total.sum += group.sum;
    total.valueCount += group.valueCount;
    total.recordCount += group.recordCount;
  }
  return total;
}

/** Adds up the groups for which `getKey` returns the same key. */
export function mergeGroups(groups: Group[], getKey: (key: string) => string): Group[] {
  const merged = new Map<string, Group>();
  for (const group of groups) {
    const key = getKey(group.key);
    const previous = merged.get(key);
    merged.set(key, { ...sumGroups(previous ? [previous, group] : [group]), key });
  }
  return [...merged.values()];
}

/** Mood scores are averaged, since their sum has no meaning. */
export function getTotalValue({ sum, valueCount }: Total, unit: Unit): number {
  return unit === 'mood' && valueCount > 0 ? sum / valueCount : sum;
}
