import { z } from 'zod';
import { corpusCaseSchema, foldCase } from './corpus.js';

const QUANTITY_TOLERANCE = 0.01;

const expectedEntrySchema = z.object({
  kind: z.string(),
  date: z.string().optional(),
  quantity: z.number().optional(),
  unit: z.string().optional(),
  people: z.array(z.string()).optional(),
});

const expectedTransactionSchema = z.object({
  type: z.string(),
  amount: z.string(),
  currency: z.string().optional(),
  categories: z.array(z.string()).optional(),
  date: z.string().optional(),
});

export const extractionCaseSchema = corpusCaseSchema.extend({
  text: z.string(),
  entries: z.array(expectedEntrySchema).default([]),
  optionalKinds: z.array(z.string()).default([]),
  transactions: z.array(expectedTransactionSchema).default([]),
});

export type ExtractionCase = z.infer<typeof extractionCaseSchema>;
type CorpusEntry = z.infer<typeof expectedEntrySchema>;
type CorpusTransaction = z.infer<typeof expectedTransactionSchema>;

/** Saved records in the corpus's own notation. */
export interface SavedRecords {
  entries: CorpusEntry[];
  transactions: CorpusTransaction[];
}

function matchesIfStated<Value>(expected: Value | undefined, actual: Value | undefined): boolean {
  return expected === undefined || expected === actual;
}

function joinNames(names: string[] | undefined): string | undefined {
  return names?.map(foldCase).toSorted().join();
}

function matchesEntry(expected: CorpusEntry, actual: CorpusEntry): boolean {
  return (
    expected.kind === actual.kind &&
    matchesIfStated(expected.date, actual.date) &&
    matchesIfStated(expected.unit, actual.unit) &&
    matchesIfStated(joinNames(expected.people), joinNames(actual.people)) &&
    (expected.quantity === undefined ||
      Math.abs((actual.quantity ?? 0) / expected.quantity - 1) <= QUANTITY_TOLERANCE)
  );
}

function matchesMoney(expected: CorpusTransaction, actual: CorpusTransaction): boolean {
  return (
    expected.type === actual.type &&
    Number(expected.amount) === Number(actual.amount) &&
    matchesIfStated(expected.currency, actual.currency)
  );
}

function matchesTransaction(expected: CorpusTransaction, actual: CorpusTransaction): boolean {
  return (
    matchesMoney(expected, actual) &&
    matchesIfStated(expected.date, actual.date) &&
    (expected.categories?.some((key) => actual.categories?.includes(key)) ?? true)
  );
}

/** Whether every item of `required` can be paired with its own item of `candidates`. */
function canPairAll<Item>(
  required: Item[],
  candidates: Item[],
  matches: (item: Item, candidate: Item) => boolean,
  acceptsUnpaired: (candidate: Item) => boolean,
): boolean {
  const [item, ...otherItems] = required;
  if (item === undefined) {
    return candidates.every(acceptsUnpaired);
  }
  return candidates.some(
    (candidate, index) =>
      matches(item, candidate) &&
      canPairAll(otherItems, candidates.toSpliced(index, 1), matches, acceptsUnpaired),
  );
}

export function hasExpectedRecords(testCase: ExtractionCase, saved: SavedRecords): boolean {
  const isOptional = (entry: CorpusEntry): boolean => testCase.optionalKinds.includes(entry.kind);
  return (
    canPairAll(testCase.entries, saved.entries, matchesEntry, isOptional) &&
    canPairAll(testCase.transactions, saved.transactions, matchesTransaction, () => false)
  );
}

/** Whether a saved transaction has a type, amount or currency that the message did not state. */
export function hasWrongMoney(testCase: ExtractionCase, saved: SavedRecords): boolean {
  return !canPairAll(
    saved.transactions,
    testCase.transactions,
    (actual, expected) => matchesMoney(expected, actual),
    () => true,
  );
}
