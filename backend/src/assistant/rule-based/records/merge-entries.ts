import type { Clause } from '../clauses/clause.js';
import type { EntryOperation } from './build-entries.js';
import { extendTitle } from './compose-title.js';

/**
 * Appends `entry` to `entries`, or folds it into an earlier entry about the same thing.
 * Returns the entry that holds it.
 */
export function addEntry(
  entries: EntryOperation[],
  entry: EntryOperation,
  head: Clause,
): EntryOperation {
  const previous =
    entry.kind === 'mood' ? entries.findLast(({ kind }) => kind === 'mood') : entries.at(-1);
  if (previous === undefined || !continuesEntry(previous, entry, head)) {
    entries.push(entry);
    return entry;
  }
  previous.title = extendTitle(previous.title, entry.title, head);
  previous.people ??= entry.people;
  previous.place ??= entry.place;
  // The last mood of a message is how the day ended.
  if (entry.kind === 'mood' || previous.quantity === undefined) {
    previous.quantity = entry.quantity;
    previous.unit = entry.unit;
  }
  return previous;
}

function continuesEntry(previous: EntryOperation, entry: EntryOperation, head: Clause): boolean {
  if (previous.date !== entry.date || previous.kind !== entry.kind) {
    return false;
  }
  if (entry.kind === 'mood' || head.boundary === 'sentence') {
    return entry.kind === 'mood';
  }
  switch (entry.kind) {
    case 'social':
      return entry.people === undefined || previous.people === undefined;
    case 'activity':
      return (
        previous.activityKey === entry.activityKey &&
        (previous.quantity === undefined || entry.quantity === undefined) &&
        head.boundary !== 'sequence'
      );
    case 'health':
      return (
        previous.quantity === undefined &&
        (entry.quantity === undefined || entry.unit === 'min') &&
        head.boundary !== 'sequence'
      );
    case 'meal':
      return false;
    case 'note':
      return true;
  }
}
