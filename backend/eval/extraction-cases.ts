import { BUILT_IN_CATEGORIES_BY_ID } from '../src/categories/built-in-categories.js';
import { convertToMajorUnits } from '../src/common/money.js';
import { sendMessage } from '../test/support/messages.js';
import { listRecords } from '../test/support/records.js';
import type { TestApplication } from '../test/support/test-application.js';
import type { TestUser } from '../test/support/test-user.js';
import { readCases } from './corpus.js';
import {
  extractionCaseSchema,
  hasExpectedRecords,
  hasWrongMoney,
  type ExtractionCase,
  type SavedRecords,
} from './extraction-score.js';
import type { CaseResult } from './report.js';
import { runCases, type CaseOutcome } from './run-cases.js';

/** Returns the key of the category and that of its parent. */
function listCategoryKeys(id: string | null): string[] {
  const category = id === null ? undefined : BUILT_IN_CATEGORIES_BY_ID.get(id);
  return category ? [category.key, ...listCategoryKeys(category.parentId)] : [];
}

async function loadSavedRecords(user: TestUser): Promise<SavedRecords> {
  const people = await listRecords(user, 'people');
  const entries = await listRecords(user, 'entries');
  const transactions = await listRecords(user, 'transactions');
  return {
    entries: entries.map(({ kind, date, quantity, unit, personIds }) => ({
      kind,
      quantity: quantity ?? undefined,
      unit: unit ?? undefined,
      people: people.filter(({ id }) => personIds.includes(id)).map(({ name }) => name),
      date,
    })),
    transactions: transactions.map((row) => ({
      type: row.type,
      amount: convertToMajorUnits(row),
      currency: row.currency,
      categories: listCategoryKeys(row.categoryId),
      date: row.date,
    })),
  };
}

function describeRecords({ entries, transactions }: SavedRecords): string {
  const records = [...entries, ...transactions].map((record) =>
    Object.values(record).flat().filter(Boolean).join(' '),
  );
  return records.join(' | ') || 'nothing';
}

async function runExtractionCase(user: TestUser, testCase: ExtractionCase): Promise<CaseOutcome> {
  await sendMessage(user, testCase.text);
  const saved = await loadSavedRecords(user);
  return {
    measures: {
      passed: hasExpectedRecords(testCase, saved),
      wrongMoney: hasWrongMoney(testCase, saved),
    },
    description: [
      testCase.text,
      `  expected: ${describeRecords(testCase)} (optional: ${testCase.optionalKinds.join() || 'none'})`,
      `  actual:   ${describeRecords(saved)}`,
    ].join('\n'),
  };
}

export function evaluateExtraction(
  application: TestApplication,
  directory: string,
): Promise<CaseResult[]> {
  return runCases(
    application,
    readCases(directory, 'extraction.jsonl', extractionCaseSchema),
    runExtractionCase,
  );
}
