import type { TFunction } from 'i18next';
import type { AuthenticatedUser } from '../../auth/authenticated-user.js';
import { getTranslator } from '../../i18n/translator.js';
import { loadCategories, type Category } from '../../ledger/category-tree.js';
import type { RecordBatch } from '../../sync/record-batch.js';
import type { Row } from '../../sync/sync-tables.js';
import type { IncomingMessage } from '../incoming-message.js';
import type { UndoStep } from './undo-step.js';

/** What the operations of one message have written so far. */
export interface RecordingResult {
  /** The key is the index of the operation among the message's `create_entry` operations. */
  createdEntries: Map<number, Row<'entries'>>;
  /** Expenses and income. */
  createdTransactions: Row<'transactions'>[];
  createdTransfers: Row<'transactions'>[];
  /** The created and corrected records of every table, in the order of their chips. */
  recordIds: string[];
  undoSteps: UndoStep[];
  /** Translated sentences for the reply. */
  notices: string[];
}

export interface RecordingScope {
  batch: RecordBatch;
  user: AuthenticatedUser;
  message: IncomingMessage;
  categories: Map<string, Category>;
  t: TFunction<'replies'>;
  result: RecordingResult;
}

export async function createRecordingScope(
  batch: RecordBatch,
  user: AuthenticatedUser,
  message: IncomingMessage,
): Promise<RecordingScope> {
  return {
    batch,
    user,
    message,
    categories: await loadCategories(batch.transaction, user.id),
    t: getTranslator(user.locale, 'replies'),
    result: {
      createdEntries: new Map(),
      createdTransactions: [],
      createdTransfers: [],
      recordIds: [],
      undoSteps: [],
      notices: [],
    },
  };
}
