import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** The messages of other classes, such as SyntaxError and RangeError, quote their input. */
const CLASSES_WITH_LOGGABLE_MESSAGE: unknown[] = [Error, TypeError, ReferenceError];

function describeOwnFields(error: Error): string {
  if (error instanceof DrizzleQueryError) {
    return `query: ${error.query.slice(0, 500)}`;
  }
  if (error instanceof pg.DatabaseError) {
    const { code, routine, table, column, constraint } = error;
    return JSON.stringify({ code, routine, table, column, constraint });
  }
  if (CLASSES_WITH_LOGGABLE_MESSAGE.includes(error.constructor)) {
    return error.message;
  }
  return 'code' in error ? String(error.code) : 'message withheld';
}

function getStackFrames({ stack = '', message }: Error): string {
  // The stack starts with the message, whose own lines could look like frames.
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/** Describes `error` for the log without query parameters, which are diary text and amounts. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `Thrown value of type ${typeof error}`;
  }
  const description = `${error.constructor.name}: ${describeOwnFields(error)}\n${getStackFrames(error)}`;
  return error.cause ? `${description}\nCaused by ${describeError(error.cause)}` : description;
}
