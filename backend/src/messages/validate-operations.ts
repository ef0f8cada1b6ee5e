import { z } from 'zod';
import { InterpreterError, type InterpreterContext } from '../assistant/interpreter.js';
import { operationSchema, type Operation } from '../assistant/operations.js';
import type { Query } from '../assistant/query.js';
import { textSchema } from '../common/field-schemas.js';

const operationListSchema = z.array(operationSchema);
const nonBlankTextSchema = textSchema.regex(/\S/);

/** Returns the key and value of every string that `value` holds, at any depth. */
function listStringFields(value: object): [key: string, value: string][] {
  return Object.entries(value).flatMap(([key, field]: [string, unknown]): [string, string][] => {
    if (typeof field === 'string') {
      return [[key, field]];
    }
    return typeof field === 'object' && field !== null ? listStringFields(field) : [];
  });
}

function getIdsByField(context: InterpreterContext): Record<string, { id: string }[]> {
  return {
    accountId: context.accounts,
    fromAccountId: context.accounts,
    toAccountId: context.accounts,
    goalId: context.goals,
    noteId: context.memoryNotes,
    recordId: context.previousTurn?.records ?? [],
  };
}

/** An answer repeats the names of its query, so a number in one must come from the user. */
function hasInventedNumber({ person, place, searchText }: Query, knownText: string): boolean {
  const numbers = [person, place, searchText].join(' ').match(/[0-9]+/g) ?? [];
  return numbers.some((number) => !knownText.includes(number));
}

/** Fails the whole message for what no user input explains: a wrong shape, an invented id or number. */
export function validateOperations(
  output: unknown,
  text: string,
  context: InterpreterContext,
): Operation[] {
  const operations = operationListSchema.safeParse(output).data;
  if (!operations) {
    throw new InterpreterError('the output does not match the operations schema');
  }
  const idsByField = getIdsByField(context);
  for (const [key, value] of listStringFields(operations)) {
    if (idsByField[key]?.every(({ id }) => id !== value)) {
      throw new InterpreterError(`${key} names no row of the context`);
    }
    if (!nonBlankTextSchema.safeParse(value).success) {
      throw new InterpreterError(`${key} is blank or is not storable text`);
    }
  }
  const { person, place, searchText } = context.previousTurn?.query ?? {};
  const knownText = [text, person, place, searchText, ...context.placeLabels].join(' ');
  if (
    operations.some(
      (item) => item.operation === 'run_query' && hasInventedNumber(item.query, knownText),
    )
  ) {
    throw new InterpreterError('a query names a number that the message lacks');
  }
  return operations;
}
