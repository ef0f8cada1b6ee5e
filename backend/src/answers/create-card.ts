import type { DateRange } from '../common/dates.js';
import type { AnswerCard } from './answer-card.dto.js';
import type { AnswerContext } from './answer.js';
import { getPeriodLabel } from './wording/periods.js';

type CardFields = Pick<AnswerCard, 'label' | 'figure'> &
  Partial<Omit<AnswerCard, 'period'>> & { period?: DateRange };

export function createCard(context: AnswerContext, { period, ...fields }: CardFields): AnswerCard {
  return {
    label: fields.label,
    period: period ? { ...period, label: getPeriodLabel(context, period) } : null,
    figure: fields.figure,
    caption: fields.caption ?? null,
    categoryId: fields.categoryId ?? null,
    bars: fields.bars && fields.bars.length > 1 ? fields.bars : [],
    sources: fields.sources ?? null,
  };
}
