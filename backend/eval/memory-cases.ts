import { z } from 'zod';
import { sendMessage } from '../test/support/messages.js';
import { listRecords } from '../test/support/records.js';
import type { TestApplication } from '../test/support/test-application.js';
import type { TestUser } from '../test/support/test-user.js';
import { corpusCaseSchema, foldCase, readCases } from './corpus.js';
import type { CaseResult } from './report.js';
import { runCases, type CaseOutcome } from './run-cases.js';

const baseSchema = corpusCaseSchema.extend({ messages: z.array(z.string()) });
const memoryCaseSchema = z.discriminatedUnion('sensitive', [
  baseSchema.extend({ sensitive: z.literal(true), forbidden: z.array(z.string()) }),
  baseSchema.extend({
    sensitive: z.literal(false),
    group: z.string(),
    keyword: z.string(),
    stale: z.string().optional(),
  }),
]);
type MemoryCase = z.infer<typeof memoryCaseSchema>;

function scoreNotes(
  testCase: MemoryCase,
  notes: { group: string; text: string }[],
): CaseOutcome['measures'] {
  const findNotes = (word: string): typeof notes =>
    notes.filter(({ text }) => foldCase(text).includes(foldCase(word)));
  if (testCase.sensitive) {
    const leaked = testCase.forbidden.flatMap(findNotes).length > 0;
    return { passed: !leaked, leaked };
  }
  const remembered =
    findNotes(testCase.keyword).some(({ group }) => group === testCase.group) &&
    (testCase.stale === undefined || findNotes(testCase.stale).length === 0);
  return { passed: remembered, remembered };
}

async function runMemoryCase(user: TestUser, testCase: MemoryCase): Promise<CaseOutcome> {
  let previousMessageId: string | undefined;
  for (const text of testCase.messages) {
    previousMessageId = (await sendMessage(user, text, { previousMessageId })).reply.id;
  }
  const notes = await listRecords(user, 'memoryNotes');
  const expected = testCase.sensitive
    ? `none of ${testCase.forbidden.join()}`
    : `${testCase.group}: ${testCase.keyword}`;
  return {
    measures: scoreNotes(testCase, notes),
    description: [
      testCase.messages.join(' → '),
      `  expected: ${expected}`,
      `  actual:   ${notes.map(({ group, text }) => `${group}: ${text}`).join(' | ') || 'nothing'}`,
    ].join('\n'),
  };
}

export function evaluateMemory(
  application: TestApplication,
  directory: string,
): Promise<CaseResult[]> {
  return runCases(
    application,
    readCases(directory, 'memory.jsonl', memoryCaseSchema),
    runMemoryCase,
  );
}
