import type { Query } from '../../assistant/query.js';
import { getEntryTotals } from '../../ledger/entry-totals.js';
import type { AnswerContext } from '../answer.js';
import type { Subject } from '../subject.js';
import type { Unit } from '../wording/quantities.js';
import { createEntryFilter, createEntrySource } from './entry-source.js';
import { createHealthSource } from './health-source.js';
import type { RecordSource } from './record-source.js';
import { createTransactionSource } from './transaction-source.js';

const QUANTITY_METRICS = new Set<Query['metric']>(['total', 'average', 'largest', 'smallest']);

export async function createSource(
  context: AnswerContext,
  subject: Subject,
  query: Query,
): Promise<RecordSource> {
  if (subject.type !== 'entry') {
    return createTransactionSource(
      context,
      subject,
      subject.type,
      query.metric === 'count' || query.measure === 'count',
    );
  }
  if (subject.measure === 'steps' || subject.measure === 'sleep') {
    return createHealthSource(context, subject.measure);
  }
  return createEntrySource(context, subject, await selectEntryUnit(context, subject, query));
}

async function selectEntryUnit(
  context: AnswerContext,
  subject: Subject,
  query: Query,
): Promise<Unit> {
  const measure = subject.measure ?? (await findStoredMeasure(context, subject, query));
  switch (measure) {
    case 'distance':
      return query.displayUnit === 'miles' ? 'miles' : 'km';
    case 'duration':
      return query.displayUnit === 'hours' ? 'hours' : 'minutes';
    case 'mood':
      return 'mood';
    case 'days':
      return query.metric === 'top' ? 'times' : 'days';
    default:
      return 'times';
  }
}

/** "How much did I swim?" names no unit, so the entries decide between distance and duration. */
async function findStoredMeasure(
  context: AnswerContext,
  subject: Subject,
  query: Query,
): Promise<Query['measure']> {
  if (
    !QUANTITY_METRICS.has(query.metric) ||
    !(subject.activityKey || subject.entryKind === 'activity')
  ) {
    return undefined;
  }
  const filter = { ...createEntryFilter(context, subject), period: query.period };
  const { valueCounts } = await getEntryTotals(context.database, context.userId, filter);
  if (valueCounts.minutes > valueCounts.distanceKm) {
    return 'duration';
  }
  return valueCounts.distanceKm > 0 ? 'distance' : undefined;
}
