import { z } from 'zod';
import type { AnswerFigure } from '../src/answers/answer-card.dto.js';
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
/** Every corpus currency has two decimals. */
const MINOR_UNIT_COUNT = 100;

const questionCaseSchema = corpusCaseSchema.extend({
  text: z.string(),
  expected: z.union([
    z.object({ number: z.number() }),
    z.object({ date: z.iso.date() }),
    z.object({ name: z.string() }),
  ]),
});
type QuestionCase = z.infer<typeof questionCaseSchema>;

const GROUP_SEPARATORS: Record<Locale, string> = { en: ',', fr: '\u202f', tr: '.' };

function listNumbers(text: string, locale: Locale): number[] {
  const ungroupedText = text.replaceAll(
    new RegExp(`(?<=\\d)[${GROUP_SEPARATORS[locale]}](?=\\d{3})`, 'g'),
    '',
  );
  return (ungroupedText.match(/\d+([.,]\d+)?/g) ?? []).map((number) =>
    Number(number.replace(',', '.')),
  );
}

/** A reply words the sign, as in "20 over your budget". */
function isSameNumber(actual: number, expected: number): boolean {
  return Math.abs(Math.abs(actual) - Math.abs(expected)) <= NUMBER_TOLERANCE;
}

function statesExpected(text: string, { expected, locale }: QuestionCase): boolean {
  if ('number' in expected) {
    return listNumbers(text, locale).some((number) => isSameNumber(number, expected.number));
  }
  if ('date' in expected) {
    return new RegExp(`(?<!\\d)${formatDate(expected.date, locale, 'dayMonth')}(?!\\d)`).test(text);
  }
  return foldCase(text).includes(foldCase(expected.name));
}

/** Compares the card's figure, since the text also holds counts, dates and runners-up. */
function isExpectedFigure(figure: AnswerFigure, { expected }: QuestionCase): boolean {
  switch (figure.type) {
    case 'money':
    case 'number': {
      const value = figure.type === 'money' ? figure.amountMinor / MINOR_UNIT_COUNT : figure.value;
      return 'number' in expected && isSameNumber(value, expected.number);
    }
    case 'date':
      return 'date' in expected && figure.date === expected.date;
    case 'name':
      return 'name' in expected && foldCase(figure.name).includes(foldCase(expected.name));
  }
}

export async function evaluateQuestions(
  application: TestApplication,
  directory: string,
): Promise<CaseResult[]> {
  const cases = readCases(directory, 'questions.jsonl', questionCaseSchema);
  if (cases.length === 0) {
    return [];
  }
  const ledger = readLedger(directory);
  return runCases(application, cases, async (user, testCase) => {
    await insertLedger(user, ledger);
    const { reply } = await sendMessage(user, testCase.text);
    const [card] = reply.details.answerCards;
    const isRight =
      card !== undefined &&
      isExpectedFigure(card.figure, testCase) &&
      statesExpected(reply.text, testCase);
    return {
      measures: {
        passed: isRight && reply.recordIds.length === 0,
        wrongFigure: !isRight && card !== undefined,
      },
      description: [
        testCase.text,
        `  expected: ${Object.values(testCase.expected).join()}`,
        `  actual:   ${reply.text} (${reply.recordIds.length} records)`,
      ].join('\n'),
    };
  });
}
