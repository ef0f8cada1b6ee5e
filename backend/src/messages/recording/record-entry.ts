import type { OperationOf } from '../../assistant/operations.js';
import { getLocalInstant } from '../../common/dates.js';
import type { EntryKind, EntryUnit } from '../../common/enums.js';
import type { IncomingMessage } from '../incoming-message.js';
import { validateDate, validateQuantity } from './operation-values.js';
import type { RecordingScope } from './recording-scope.js';
import { resolvePersonIds, resolvePlaceId } from './resolve-names.js';

const MAX_MOOD_SCORE = 5;

export function getOccurredAt(message: IncomingMessage, date: string, time?: string): Date {
  return date === message.today && time === undefined
    ? message.sentAt
    : getLocalInstant(date, time ?? message.localTime, message.timeZone);
}

export function parseQuantity(
  kind: EntryKind,
  quantity: number,
  unit: EntryUnit | null,
): { quantity: number; unit: EntryUnit | null } {
  return kind === 'mood'
    ? { quantity: validateQuantity(quantity, MAX_MOOD_SCORE), unit: null }
    : { quantity: validateQuantity(quantity), unit };
}

export async function recordEntry(
  { batch, message, result }: RecordingScope,
  operation: OperationOf<'create_entry'>,
  entryIndex: number,
): Promise<void> {
  const { kind, title, quantity, unit = null, people = [], place } = operation;
  const date = validateDate(operation.date ?? message.today);
  const quantityFields = quantity === undefined ? {} : parseQuantity(kind, quantity, unit);
  const durationMinutes = operation.durationMinutes && validateQuantity(operation.durationMinutes);

  const entry = await batch.insert('entries', {
    kind,
    title,
    date,
    occurredAt: getOccurredAt(message, date, operation.time),
    ...quantityFields,
    durationMinutes,
    activityKey: operation.activityKey ?? (kind === 'activity' ? 'other' : null),
    personIds: await resolvePersonIds(batch, people),
    placeId: place === undefined ? null : await resolvePlaceId(batch, place),
    sourceMessageId: message.id,
  });
  result.createdEntries.set(entryIndex, entry);
  result.recordIds.push(entry.id);
}
