import type { InterpreterContext } from '../../interpreter.js';
import type { Operation } from '../../operations.js';

/** Returns null when `sentenceText` is not a question. */
export function interpretQuestion(
  sentenceText: string,
  _context: InterpreterContext,
): Operation[] | null {
  return sentenceText.trimEnd().endsWith('?')
    ? [{ operation: 'respond', intent: 'unsupported_question' }]
    : null;
}
