import { z } from 'zod';
import type { Locale } from '../src/common/enums.js';
import { formatDate } from '../src/i18n/format.js';
import { sendMessage } from '../test/support/messages.js';
import type { TestApplication } from '../test/support/test-application.js';
import { corpusCaseSchema, foldCase, readCases } from './corpus.js';
import { insertLedger, readLedger } from './ledger.js';
import type { CaseResult } from './report.js';
import { runCases } from './run-cases.js';

/** An average is stated to the cent, and the corpus may round it differently. */
const NUMBER_TOLERANCE = 0.0051;

const questionCaseSchema = corpusCaseSchema.extend({
  text: z.string(),
  expected: z.union([z.object({ number: z.number() }), z.object({ date: z.iso.date() }), z.object({ name: z.string() })]),
});
type QuestionCase = z.infer<typeof questionCaseSchema>;

const GROUP_SEPARATORS: Record<Locale, string> = { en: ',', fr: '\u202f', tr: '.' };

function listNumbers(text: string, locale: Locale): number[] {
  const ungroupedText = text.replaceAll(new RegExp(`(?<=\\d)[${GROUP_SEPARATORS[locale]}](?=\\d{3})`, 'g'), '');
  return (ungroupedText.match(/\d+([.,]\d+)?/g) ?? []).map((number) => Number(number.replace(',', '.')));
}

function statesExpected(text: string, { expected, locale }: QuestionCase): boolean {
  if ('number' in expected) {
    return listNumbers(text, locale).some((number) => Math.abs(number - Math.abs(expected.number)) <= NUMBER_TOLERANCE);
  }
  if ('date' in expected) {
    return new RegExp(`(?<!\\d)${formatDate(expected.date, locale, 'dayMonth')}(?!\\d)`).test(text);
  }
  return foldCase(text).includes(foldCase(expected.name));
}

export async function evaluateQuestions(application: TestApplication, directory: string): Promise<CaseResult[]> {
  const cases = readCases(directory, 'questions.jsonl', questionCaseSchema);
  if (cases.length === 0) {
    return [];
  }
  const ledger = readLedger(directory);
  return runCases(application, cases, async (user, testCase) => {
    await insertLedger(user, ledger);
    const { reply } = await sendMessage(user, testCase.text);
    const isStated = statesExpected(reply.text, testCase);
    return {
      measures: {
        passed: isStated && reply.recordIds.length === 0,
        wrongFigure: !isStated && reply.details.answerCards.length > 0,
      },
      description: [
        testCase.text,
        `  expected: ${Object.values(testCase.expected).join()}`,
        `  actual:   ${reply.text} (${reply.recordIds.length} records)`,
      ].join('\n'),
    };
  });
}
