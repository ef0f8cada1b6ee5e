import { normalizeMerchant, normalizeText } from '../../../common/text.js';
import type { InterpreterContext } from '../../interpreter.js';
import { listStems } from '../lexicon/stems.js';
import { hasMarker } from '../lexicon/term.js';
import { tokenize } from '../lexicon/tokenize.js';
import type { Span } from './span.js';

type LabelFields = Pick<Span, 'accountId' | 'placeLabel' | 'userCategory'>;

/** The names in the user's own data, by normalized spelling. */
export interface UserLabels {
  fieldsByLabel: ReadonlyMap<string, LabelFields>;
  personNames: ReadonlyMap<string, string>;
}

const MAX_LABEL_SPAN_COUNT = 4;

export function indexUserLabels(context: InterpreterContext): UserLabels {
  const labels: [string, LabelFields][] = [
    ...context.placeLabels.map((label): [string, LabelFields] => [label, { placeLabel: label }]),
    ...context.accounts.map(({ id, name }): [string, LabelFields] => [name, { accountId: id }]),
    ...context.categoryRules.map(({ pattern, category }): [string, LabelFields] => [
      normalizeMerchant(pattern),
      { userCategory: category },
    ]),
    ...context.customCategories.map(({ id, name }): [string, LabelFields] => [
      name,
      { userCategory: id },
    ]),
  ];
  const fieldsByLabel = new Map<string, LabelFields>();
  for (const [label, fields] of labels) {
    const key = tokenize(label)
      .map((token) => token.normalized)
      .join(' ');
    fieldsByLabel.set(key, { ...fieldsByLabel.get(key), ...fields });
  }
  return {
    fieldsByLabel,
    personNames: new Map(context.personNames.map((name) => [normalizeText(name), name])),
  };
}

/** Marks the words that name one of the user's accounts, places, categories or category rules. */
export function readUserLabels(spans: readonly Span[], { fieldsByLabel }: UserLabels): Span[] {
  const result = [...spans];
  for (const start of spans.keys()) {
    for (
      let end = start + 1;
      end <= Math.min(spans.length, start + MAX_LABEL_SPAN_COUNT);
      end += 1
    ) {
      const fields = findFields(spans.slice(start, end), fieldsByLabel);
      if (fields) {
        result.splice(
          start,
          end - start,
          ...result.slice(start, end).map((span) => ({ ...span, ...fields })),
        );
      }
    }
  }
  return result;
}

function findFields(
  spans: Span[],
  fieldsByLabel: UserLabels['fieldsByLabel'],
): LabelFields | undefined {
  const last = spans.at(-1);
  if (
    last === undefined ||
    last.kind === 'symbol' ||
    (spans.length === 1 && hasMarker(last, 'function_word'))
  ) {
    return undefined;
  }
  const prefix = spans
    .slice(0, -1)
    .map((span) => `${span.normalized} `)
    .join('');
  const turkishStems = last.isKnown
    ? []
    : listStems(last.normalized, 'tr').filter(({ stem }) => stem.length > 3);
  return [
    last.normalized,
    last.stem,
    `${last.stem}s`,
    last.stem.replace(/s$/, ''),
    ...turkishStems.map(({ stem }) => stem),
  ]
    .map((form) => fieldsByLabel.get(prefix + form))
    .find((fields) => fields !== undefined);
}
