import type {
  AccountKind,
  ActivityKey,
  CategoryType,
  EntryKind,
  EntryUnit,
  Locale,
  MemoryGroup,
  TransactionType,
} from '../common/enums.js';
import type { Operation, OperationOf } from './operations.js';
import type { Query } from './query.js';

export interface RecentEntry {
  recordType: 'entry';
  id: string;
  kind: EntryKind;
  title: string;
  date: string;
  quantity: number | null;
  unit: EntryUnit | null;
  activityKey: ActivityKey | null;
}

export interface RecentTransaction {
  recordType: 'transaction';
  id: string;
  type: TransactionType;
  /** A decimal string in major units. */
  amount: string;
  currency: string;
  /** A built-in key or a custom category's id. */
  category: string | null;
  note: string | null;
  date: string;
}

/** What the previous message of the conversation produced, for corrections and follow-ups. */
export interface PreviousTurn {
  records: (RecentEntry | RecentTransaction)[];
  query: Query | null;
  requestedDetail: OperationOf<'ask_for_detail'> | null;
}

/** Everything an interpreter may know. The share flags have already filtered it. */
export interface InterpreterContext {
  locale: Locale;
  mainCurrency: string;
  /** The local date of the message's `sentAt`. */
  today: string;
  /** The local `HH:mm` of the message's `sentAt`. */
  localTime: string;
  accounts: { id: string; name: string; kind: AccountKind; currency: string; isDefault: boolean }[];
  customCategories: { id: string; name: string; type: CategoryType }[];
  /** Rules with enough hits to apply. `category` is a built-in key or a custom category's id. */
  categoryRules: { pattern: string; category: string }[];
  personNames: string[];
  placeLabels: string[];
  goals: { id: string; title: string }[];
  memoryNotes: { id: string; group: MemoryGroup; text: string }[];
  previousTurn: PreviousTurn | null;
}

export abstract class Interpreter {
  abstract interpretMessage(text: string, context: InterpreterContext): Promise<Operation[]>;
}

/** The interpreter was unreachable or returned invalid output. `message` holds no user text. */
export class InterpreterError extends Error {}
