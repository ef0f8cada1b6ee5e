import type { Operation } from '../../assistant/operations.js';
import { normalizeText } from '../../common/text.js';
import { isAnyOf } from '../../database/database.js';
import { entries } from '../../database/schema/journal.js';
import type { MemoryOutcome } from '../../memory/memory.service.js';
import type { RecordingResult, RecordingScope } from '../recording/recording-scope.js';

const NEUTRAL_MOOD_SCORE = 3;

const MEMORY_OUTCOME_KEYS = {
  saved: 'memory.saved',
  updated: 'memory.updated',
  unchanged: 'memory.unchanged',
  removed: 'memory.removed',
  refused: 'memory.refused',
  full: 'memory.full',
  not_found: 'memory.removed',
} as const;

type Tone = 'lowMood' | 'highMood' | 'run' | 'activity' | 'income' | 'saved';

function chooseTone({ createdEntries, createdTransactions }: RecordingResult): Tone {
  const entryRows = [...createdEntries.values()];
  const moodScore = entryRows.find(({ kind }) => kind === 'mood')?.quantity ?? NEUTRAL_MOOD_SCORE;
  const activity = entryRows.find(({ kind }) => kind === 'activity');
  if (moodScore < NEUTRAL_MOOD_SCORE) {
    return 'lowMood';
  }
  if (activity && activity.activityKey !== 'other') {
    return activity.activityKey === 'run' ? 'run' : 'activity';
  }
  if (moodScore > NEUTRAL_MOOD_SCORE) {
    return 'highMood';
  }
  const isOnlyIncome =
    entryRows.length === 0 && createdTransactions.every(({ type }) => type === 'income');
  return isOnlyIncome ? 'income' : 'saved';
}

/** The message's random id selects the wording, so that consecutive replies differ. */
export function getAcknowledgement({ message, result, t }: RecordingScope): string | null {
  if (result.createdEntries.size === 0 && result.createdTransactions.length === 0) {
    return null;
  }
  const variants = t(`acknowledgements.${chooseTone(result)}`, { returnObjects: true });
  return variants[Number.parseInt(message.id.slice(-4), 16) % variants.length] ?? null;
}

export function describeMemoryOutcomes({ t }: RecordingScope, outcomes: MemoryOutcome[]): string[] {
  return outcomes.map(({ status }) => t(MEMORY_OUTCOME_KEYS[status]));
}

/** Quotes a subject only when the user wrote it, so that no wording of a model reaches the reply. */
export function describeRequestedDetails(
  { message, t }: RecordingScope,
  operations: Operation[],
): string[] {
  return operations
    .filter((item) => item.operation === 'ask_for_detail')
    .map(({ detail, subject }) =>
      detail === 'amount' && subject && normalizeText(message.text).includes(normalizeText(subject))
        ? t('ask.amountOfSubject', { subject })
        : t(`ask.${detail}`),
    );
}

/** An interpreter cannot correct a health entry that the share flag hides from it. */
export async function explainHiddenRecord(
  { batch, user, t }: RecordingScope,
  operations: Operation[],
  previousRecordIds: string[],
): Promise<string | null> {
  const lacksRecord = operations.some(
    (item) => item.operation === 'ask_for_detail' && item.detail === 'record',
  );
  if (!lacksRecord || user.shareHealthWithAI) {
    return null;
  }
  const previousEntries = await batch.select('entries', isAnyOf(entries.id, previousRecordIds));
  return previousEntries.some(({ kind }) => kind === 'health') ? t('healthNotShared') : null;
}

/** Beside other content, only an unsupported question still needs its own sentence. */
export function describeIntent(
  { t }: RecordingScope,
  operations: Operation[],
  hasOtherContent: boolean,
): string[] {
  const intents = operations
    .filter((item) => item.operation === 'respond')
    .map(({ intent }) => intent);
  if (intents.includes('unsupported_question')) {
    return [t('intents.unsupported_question')];
  }
  const intent = intents.findLast((name) => name !== 'sensitive_fact') ?? 'nothing_to_record';
  return hasOtherContent ? [] : [t(`intents.${intent}`)];
}
