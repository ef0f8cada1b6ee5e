import { countDaysBetween } from '../../common/dates.js';
import { formatDate } from '../../i18n/format.js';
import type { AnswerDraft } from '../answer.js';
import { sumGroups, type SourceRecord } from '../sources/record-source.js';
import { addPeriod, describeDate } from '../wording/periods.js';
import { createFigure, describeExactQuantity, describeQuantity } from '../wording/quantities.js';
import { finishSentence, formatListItem } from '../wording/sentences.js';
import { describeMeasurement, describeSubject } from '../wording/subjects.js';
import {
  answerNoRecords,
  createQuestionCard,
  createSources,
  loadSources,
  type Question,
} from './question.js';

const LIST_LENGTHS = { free: 6, pro: 15 };
const MAX_TITLE_LENGTH = 60;

function shortenTitle(title: string): string {
  return title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH).trimEnd()}…` : title;
}

function describeRecord({ title, detail }: SourceRecord): string {
  return [title && shortenTitle(title), detail].filter(Boolean).join(', ');
}

export async function answerExtreme(
  question: Question,
  extreme: 'largest' | 'smallest',
): Promise<AnswerDraft> {
  const { context, query, subject, source } = question;
  const { t } = context;
  const record = await source.findExtreme(query.period, extreme);
  if (!record) {
    return answerNoRecords(question);
  }
  const quantity = describeExactQuantity(context, record.value, source.unit);
  const clause = t(`${extreme}.${subject.type}`, {
    ...describeSubject(context, subject),
    quantity,
    clause: describeMeasurement(
      context,
      subject,
      quantity,
      source.unit === 'mood' ? 'times' : source.unit,
    ),
  });
  const date = describeDate(context, record.date);
  const title = record.title && shortenTitle(record.title);
  return {
    sentences: [
      addPeriod(context, clause, query.period, 'leading'),
      title ? t('record.titled', { title, date }) : t('record.untitled', { date }),
    ],
    card: createQuestionCard(question, {
      figure: createFigure(context, record.value, source.unit),
      caption: title ? `${title} · ${date}` : date,
      sources: createSources(subject, [record]),
    }),
  };
}

/** A record may be dated in the future, and that is not the last time that something happened. */
async function findPastRecord(
  { context, query, source }: Question,
  order: 'newest' | 'oldest',
): Promise<SourceRecord | undefined> {
  const period = query.period ?? { from: '0001-01-01', to: context.today };
  const [record] = await source.listRecords(period, { limit: 1, order });
  return record;
}

/** Answers with the amount or quantity of the newest record. */
export async function answerLatest(question: Question): Promise<AnswerDraft> {
  const { context, subject } = question;
  const record = await findPastRecord(question, 'newest');
  if (!record?.figure) {
    return answerTime(question, 'last');
  }
  const date = describeDate(context, record.date);

  return {
    sentences: [context.t('record.latest', { quantity: record.detail, date })],
    card: createQuestionCard(question, {
      figure: record.figure,
      caption: date,
      sources: createSources(subject, [record]),
    }),
  };
}

export async function answerTime(
  question: Question,
  position: 'first' | 'last',
): Promise<AnswerDraft> {
  const { context, subject } = question;
  const { t, locale, today } = context;
  const record = await findPastRecord(question, position === 'last' ? 'newest' : 'oldest');
  if (!record) {
    return answerNoRecords(question);
  }
  const clause = t(`${position}Time.${subject.type}`, {
    ...describeSubject(context, subject),
    date: describeDate(context, record.date, true),
  });
  const dayCount = countDaysBetween(record.date, today);
  const age = dayCount === 0 ? t('periods.current.day') : t('record.age', { count: dayCount });
  const sentences = [finishSentence(`${clause}${dayCount < 0 ? '' : ` (${age})`}.`, locale)];
  if (subject.type !== 'entry') {
    sentences.push(`${describeRecord(record)}.`);
  }
  const card = createQuestionCard(question, {
    figure: { type: 'date', date: record.date },
    caption: describeRecord(record),
    sources: createSources(subject, [record]),
  });
  return { sentences, card };
}

export async function answerList(question: Question): Promise<AnswerDraft> {
  const { context, query, subject, source } = question;
  const records = await source.listRecords(query.period, { limit: LIST_LENGTHS[context.tier] });
  if (records.length === 0) {
    return answerNoRecords(question);
  }
  const { sum, recordCount } = sumGroups(await source.getGroups(query.period, 'day'));
  const value = subject.type === 'entry' ? recordCount : sum;
  const unit = subject.type === 'entry' ? 'entries' : source.unit;
  const clause = describeMeasurement(
    context,
    subject,
    describeQuantity(context, value, unit),
    unit,
  );
  const items = records.map((record) =>
    formatListItem(
      `${formatDate(record.date, context.locale, 'shortDayMonth')} · ${describeRecord(record)}`,
    ),
  );
  return {
    sentences: [addPeriod(context, clause, query.period), ...items],
    card: createQuestionCard(question, {
      figure: createFigure(context, value, unit),
      sources: await loadSources(source, subject, query.period, recordCount),
    }),
  };
}
