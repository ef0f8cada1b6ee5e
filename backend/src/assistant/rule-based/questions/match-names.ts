import type { Locale } from '../../../common/enums.js';
import type { InterpreterContext } from '../../interpreter.js';
import { findKnownName } from '../lexicon/names.js';
import { tokenize, type Token } from '../lexicon/tokenize.js';
import type { Match } from './match-phrases.js';
import type { WordType } from './word.js';

export interface KnownName {
  type: WordType;
  reference: string;
  parts: string[];
}

const namesByContext = new WeakMap<InterpreterContext, KnownName[]>();

function createName(type: WordType, name: string, reference = name): KnownName {
  return { type, reference, parts: tokenize(name).map((token) => token.normalized) };
}

/** Lists the user's own names, longest first. A person also goes by their first name. */
function buildKnownNames(context: InterpreterContext): KnownName[] {
  const people = context.personNames.map((name) => createName('person', name));
  return [
    ...context.customCategories.map(({ id, name }) => createName('category', name, id)),
    ...people,
    ...context.placeLabels.map((label) => createName('place', label)),
    ...context.accounts.map(({ id, name }) => createName('account', name, id)),
    ...people.map((person) => ({ ...person, parts: person.parts.slice(0, 1) })),
    // A one-word title such as "Run" would hide the activity of the same name.
    ...context.goals
      .map(({ id, title }) => createName('goal_title', title, id))
      .filter(({ parts }) => parts.length > 1),
  ]
    .filter(({ parts }) => parts.length > 0)
    .toSorted((a, b) => b.parts.length - a.parts.length);
}

/** Builds the list once for all the sentences of a message. */
export function listKnownNames(context: InterpreterContext): KnownName[] {
  const names = namesByContext.get(context) ?? buildKnownNames(context);
  namesByContext.set(context, names);
  return names;
}

export function matchKnownName(
  tokens: readonly Token[],
  index: number,
  names: readonly KnownName[],
  language: Locale,
): Match | null {
  const name = names.find(({ parts }) =>
    parts.every((part, offset) => {
      const token = tokens[index + offset];
      if (!token || token.normalized === part) {
        return token !== undefined;
      }
      const acceptsSuffix =
        offset === parts.length - 1 && (language === 'tr' || token.normalized.includes("'"));
      return (
        acceptsSuffix &&
        token.normalized.startsWith(part.slice(0, -1)) &&
        findKnownName(token.text, [part]) !== undefined
      );
    }),
  );
  return name
    ? { tokenCount: name.parts.length, meanings: [{ type: name.type, reference: name.reference }] }
    : null;
}
