import type { CorpusCase } from './corpus.js';

export interface CaseResult extends CorpusCase {
  /** Whether the case counts toward each measure that applies to it. */
  measures: { passed: boolean } & Record<string, boolean>;
  /** The input with the expected and actual outcome, for the list of failures. */
  description: string;
}

function getLanguage({ id, locale }: CorpusCase): string {
  return id.startsWith('mixed-') ? 'mixed' : locale;
}

function formatRate(results: CaseResult[], measure: string): string {
  const values = results.map((result) => result.measures[measure]);
  const caseCount = values.filter((value) => value !== undefined).length;
  const hitCount = values.filter(Boolean).length;
  return caseCount === 0
    ? '-'
    : `${hitCount}/${caseCount} (${((100 * hitCount) / caseCount).toFixed(1)}%)`;
}

export function printRates(results: CaseResult[]): void {
  const measures = [...new Set(results.flatMap((result) => Object.keys(result.measures)))];
  const rows = [...new Set(results.map(getLanguage))].map((language) => {
    const languageResults = results.filter((result) => getLanguage(result) === language);
    const cells = measures.map((measure) => [measure, formatRate(languageResults, measure)]);
    return [language, Object.fromEntries(cells)];
  });
  console.table(Object.fromEntries(rows));
}

export function printFailures(results: CaseResult[]): void {
  for (const { id, measures, description } of results.filter((result) => !result.measures.passed)) {
    const flags = Object.keys(measures).filter((measure) => measures[measure]);
    console.log(`${[id, ...flags.map((flag) => `[${flag}]`)].join(' ')} ${description}`);
  }
}
