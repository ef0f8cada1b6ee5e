import { LOCALES, type ActivityKey } from '../../common/enums.js';
import { getActivityName } from '../../i18n/names.js';
import {
  findExtremeEntry,
  getGroupedEntryTotals,
  listEntries,
  type EntryQuantity,
  type EntryRecord,
} from '../../ledger/entry-totals.js';
import type { EntryFilter } from '../../ledger/filters.js';
import type { AnswerContext } from '../answer.js';
import type { Subject } from '../subject.js';
import { createFigure, describeQuantity, type Unit } from '../wording/quantities.js';
import { capitalizeText } from '../wording/sentences.js';
import type { RecordSource, SourceRecord } from './record-source.js';

const QUANTITIES: Partial<Record<Unit, EntryQuantity>> = {
  km: 'distanceKm',
  miles: 'distanceKm',
  minutes: 'minutes',
  hours: 'minutes',
  mood: 'moodScore',
};

/** The entry form lets a user title an activity "Run" and choose no activity key. */
function listActivityTitles(activityKey: ActivityKey): string[] {
  return [activityKey, ...LOCALES.map((locale) => getActivityName(activityKey, locale))];
}

export function createEntryFilter(context: AnswerContext, subject: Subject): EntryFilter {
  return {
    kind: subject.measure === 'mood' ? 'mood' : subject.entryKind,
    activityKey: subject.activityKey,
    activityTitles: subject.activityKey && listActivityTitles(subject.activityKey),
    personId: subject.person?.id,
    placeId: subject.place?.id,
    searchText: subject.searchText,
    excludesHealth: !context.shareHealthWithAI,
  };
}

/** The title of an entry with a place may name that place. */
function getEntryTitle(context: AnswerContext, entry: EntryRecord): string {
  if (entry.placeId === null || context.shareLocationWithAI) {
    return entry.title;
  }
  return entry.activityKey
    ? getActivityName(entry.activityKey, context.locale)
    : capitalizeText(context.t(`kinds.${entry.kind}`), context.locale);
}

function describeEntryQuantity(
  context: AnswerContext,
  { quantity, unit }: EntryRecord,
): Pick<SourceRecord, 'detail' | 'figure'> {
  if (quantity === null || unit === null) {
    return { detail: null, figure: null };
  }
  const displayUnit = unit === 'min' ? 'minutes' : unit;
  return {
    detail: describeQuantity(context, quantity, displayUnit),
    figure: createFigure(context, quantity, displayUnit),
  };
}

export function createEntrySource(
  context: AnswerContext,
  subject: Subject,
  unit: Unit,
): RecordSource {
  const { database, userId } = context;
  const filter = createEntryFilter(context, subject);
  const quantity = QUANTITIES[unit];
  return {
    unit,
    async getGroups(period, grouping) {
      if (grouping === 'category' || grouping === 'subcategory' || grouping === 'account') {
        return [];
      }
      const groups = await getGroupedEntryTotals(database, userId, { ...filter, period }, grouping);
      return groups.map(({ key, recordCount, valueCounts, ...sums }) => {
        if (quantity) {
          return { key, sum: sums[quantity], valueCount: valueCounts[quantity], recordCount };
        }
        return {
          key,
          sum: unit === 'days' ? 1 : recordCount,
          valueCount: recordCount,
          recordCount,
        };
      });
    },
    async listRecords(period, options) {
      const entries = await listEntries(database, userId, { ...filter, period }, options);
      return entries.map((entry) => ({
        id: entry.id,
        date: entry.date,
        title: getEntryTitle(context, entry),
        ...describeEntryQuantity(context, entry),
      }));
    },
    async findExtreme(period, extreme) {
      const entry =
        quantity &&
        (await findExtremeEntry(database, userId, { ...filter, period }, quantity, extreme));
      return entry ? { ...entry, title: null } : null;
    },
  };
}
