import { z } from 'zod';

export const MAX_SOURCE_ID_COUNT = 100;

const answerFigureSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('money'), amountMinor: z.int(), currency: z.string() }),
    z.object({ type: z.literal('number'), value: z.number(), unit: z.string() }),
    z.object({ type: z.literal('date'), date: z.iso.date() }),
    z.object({ type: z.literal('name'), name: z.string() }),
  ])
  .meta({ id: 'AnswerFigure' });

const answerBarSchema = z
  .object({
    label: z.string(),
    /** Never negative. Only its ratio to the other bars has a meaning. */
    value: z.number(),
    valueLabel: z.string(),
  })
  .meta({ id: 'AnswerBar' });

const answerSourcesSchema = z
  .object({
    recordType: z.enum(['expense', 'income', 'entry', 'account', 'goal']),
    recordCount: z.int(),
    /** The newest records, where `recordCount` exceeds the limit. */
    recordIds: z.array(z.uuid()).max(MAX_SOURCE_ID_COUNT),
  })
  .meta({ id: 'AnswerSources' });

/** Its labels, `caption` and `figure.unit` are already in the user's language. */
export const answerCardSchema = z
  .object({
    label: z.string(),
    period: z.object({ from: z.iso.date(), to: z.iso.date(), label: z.string() }).nullable(),
    figure: answerFigureSchema,
    caption: z.string().nullable(),
    /** The category whose hue the chart takes. */
    categoryId: z.uuid().nullable(),
    /** Two to six bars, or none. */
    bars: z.array(answerBarSchema),
    sources: answerSourcesSchema.nullable(),
  })
  .meta({ id: 'AnswerCard' });

export type AnswerCard = z.infer<typeof answerCardSchema>;
export type AnswerFigure = z.infer<typeof answerFigureSchema>;
export type AnswerBar = z.infer<typeof answerBarSchema>;
export type AnswerSources = z.infer<typeof answerSourcesSchema>;
