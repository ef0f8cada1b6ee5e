import { normalizeText } from '../../common/text.js';
import { formatDate } from '../../i18n/format.js';
import type { InterpreterContext, PreviousTurn } from '../interpreter.js';
import type { IdAliases } from './id-aliases.js';
import { INSTRUCTIONS } from './instructions.js';

/** In characters. Even in Turkish, this leaves `MAX_OUTPUT_TOKENS` of a 4,096-token context free. */
export const MAX_PROMPT_LENGTH = 8400;
export const MAX_OUTPUT_TOKENS = 1024;

function describeItems(label: string, items: unknown[]): string[] {
  return items.map((item) => `${label}: ${JSON.stringify(item)}`);
}

function describePreviousTurn({ records, query, requestedDetail }: PreviousTurn): string[] {
  return [
    ...describeItems('Previous query', query ? [query] : []),
    ...describeItems('You asked for', requestedDetail ? [requestedDetail] : []),
    ...describeItems('Previous record', records),
  ];
}

function countSharedWords(note: string, normalizedText: string): number {
  return normalizeText(note)
    .split(' ')
    .filter((word) => word.length > 3 && normalizedText.includes(word)).length;
}

/** Returns the most relevant lines first, since the end is cut when the prompt is too long. */
function listContextLines(text: string, context: InterpreterContext): string[] {
  const normalizedText = normalizeText(text);
  const isMentioned = (name: string): boolean => normalizedText.includes(normalizeText(name));
  const matchingRules = context.categoryRules.filter((rule) => isMentioned(rule.pattern));
  const rankedNotes = context.memoryNotes.toSorted(
    (first, second) =>
      countSharedWords(second.text, normalizedText) - countSharedWords(first.text, normalizedText),
  );

  return [
    `Now: ${formatDate(context.today, 'en', 'weekday')} ${context.today} ${context.localTime}`,
    `Language: ${context.locale}. Main currency: ${context.mainCurrency}`,
    ...(context.previousTurn ? describePreviousTurn(context.previousTurn) : []),
    ...describeItems('Account', context.accounts),
    ...describeItems('Person', context.personNames.filter(isMentioned)),
    ...describeItems('Place', context.placeLabels.filter(isMentioned)),
    ...describeItems('Category rule', matchingRules),
    ...describeItems('Custom category', context.customCategories),
    ...describeItems('Memory note', rankedNotes),
    ...describeItems('Goal', context.goals),
  ];
}

export function buildSystemPrompt(
  text: string,
  context: InterpreterContext,
  aliases: IdAliases,
): string {
  let prompt = `${INSTRUCTIONS}\nContext:`;
  for (const line of listContextLines(text, context)) {
    const extendedPrompt = `${prompt}\n${aliases.replaceIds(line)}`;
    if (extendedPrompt.length + text.length > MAX_PROMPT_LENGTH) {
      break;
    }
    prompt = extendedPrompt;
  }
  return prompt;
}
