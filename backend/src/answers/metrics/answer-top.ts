import { formatList } from '../../i18n/format.js';
import type { AnswerDraft } from '../answer.js';
import { createSource } from '../sources/create-source.js';
import { addPeriod, describePeriod } from '../wording/periods.js';
import { describeQuantity } from '../wording/quantities.js';
import { capitalizeText, finishSentence } from '../wording/sentences.js';
import { describeSubject } from '../wording/subjects.js';
import { createBar, MAX_BAR_COUNT } from './charts.js';
import { answerNoRecords, createQuestionCard, loadSources, type Question } from './question.js';
import { rankGroups, type RankedGroup } from './ranking.js';

const RUNNER_UP_COUNTS = { free: 2, pro: 5 };

export function describeGroups({ context, source }: Question, groups: RankedGroup[]): string {
  const items = groups.map(
    ({ name, value }) => `${name} (${describeQuantity(context, value, source.unit)})`,
  );
  return formatList(items, context.locale);
}

export async function answerTop(question: Question): Promise<AnswerDraft> {
  const { context, query, subject, source } = question;
  const { t, locale } = context;
  const grouping = query.groupBy ?? (subject.type === 'entry' ? 'person' : 'category');
  const groups = await rankGroups(question, grouping, MAX_BAR_COUNT);
  const [first, ...others] = groups;
  if (!first) {
    return answerNoRecords(question);
  }

  const firstSubject = { ...subject, ...first.filters };
  const { action, scope } = describeSubject(context, firstSubject);
  const values = { action, scope, extent: t(query.isAscending ? 'top.least' : 'top.most') };
  const quantity = describeQuantity(context, first.value, source.unit);
  const ties = others.filter(({ value }) => value === first.value);
  const runnersUp = others.slice(ties.length, ties.length + RUNNER_UP_COUNTS[context.tier]);
  const sentences = [
    first.period
      ? finishSentence(
          t(`top.${grouping === 'day' ? 'day' : 'month'}`, {
            ...values,
            name: first.name,
            period: describePeriod(context, query.period),
          }),
          locale,
        )
      : addPeriod(context, t('top.clause', values), query.period, 'leading'),
    t('top.quantity', { quantity }),
  ];
  if (ties.length > 0) {
    sentences.push(
      t('top.ties', {
        names: formatList(
          ties.map(({ name }) => name),
          locale,
        ),
      }),
    );
  }
  if (runnersUp.length > 0) {
    sentences.push(t('top.runnersUp', { items: describeGroups(question, runnersUp) }));
  }

  const firstSource = await createSource(context, firstSubject, query);
  const card = createQuestionCard(question, {
    figure:
      grouping === 'day'
        ? { type: 'date', date: first.key }
        : { type: 'name', name: capitalizeText(first.name, locale) },
    caption: quantity,
    bars: groups
      .slice(0, 3)
      .map((group) => createBar(context, group.name, group.value, source.unit)),
    sources: await loadSources(
      firstSource,
      firstSubject,
      first.period ?? query.period,
      first.recordCount,
    ),
  });
  return { sentences, card };
}
