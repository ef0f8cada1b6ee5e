import type { Query } from '../../assistant/query.js';
import type { DateRange } from '../../common/dates.js';
import { MAX_SOURCE_ID_COUNT, type AnswerCard, type AnswerSources } from '../answer-card.dto.js';
import type { AnswerContext, AnswerDraft } from '../answer.js';
import { createCard } from '../create-card.js';
import type { RecordSource, SourceRecord } from '../sources/record-source.js';
import type { Subject } from '../subject.js';
import { addPeriod } from '../wording/periods.js';
import { describeSubject, getSubjectLabel } from '../wording/subjects.js';

/** A query about records, with everything that its metric reads. */
export interface Question {
  context: AnswerContext;
  query: Query;
  subject: Subject;
  source: RecordSource;
}

export function createQuestionCard(
  { context, query, subject }: Question,
  fields: Pick<AnswerCard, 'figure'> & Partial<Pick<AnswerCard, 'caption' | 'bars' | 'sources'>>,
): AnswerCard {
  return createCard(context, {
    label: getSubjectLabel(context, subject),
    period: query.period,
    categoryId: subject.category?.id,
    ...fields,
  });
}

export function createSources(
  subject: Subject,
  records: Pick<SourceRecord, 'id'>[],
  recordCount = records.length,
): AnswerSources | null {
  const recordIds = records.flatMap(({ id }) => id ?? []);
  return recordIds.length === 0 ? null : { recordType: subject.type, recordCount, recordIds };
}

export async function loadSources(
  source: RecordSource,
  subject: Subject,
  period: DateRange | undefined,
  recordCount: number,
): Promise<AnswerSources | null> {
  return createSources(
    subject,
    await source.listRecords(period, { limit: MAX_SOURCE_ID_COUNT }),
    recordCount,
  );
}

export function answerNoRecords({ context, query, subject }: Question): AnswerDraft {
  const clause = context.t(`noRecords.${subject.type}`, {
    ...describeSubject(context, subject),
    label: getSubjectLabel(context, subject),
  });
  return { sentences: [addPeriod(context, clause, query.period)], card: null };
}
