import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createTestApplication, type TestApplication } from '../test/support/test-application.js';
import { evaluateExtraction } from './extraction-cases.js';
import { evaluateMemory } from './memory-cases.js';
import { evaluateQuestions } from './question-cases.js';
import { printFailures, printRates, type CaseResult } from './report.js';
import { evaluateScreenshots } from './screenshot-cases.js';

/** A part returns no results when the corpus lacks its file. */
type EvaluatePart = (application: TestApplication, directory: string) => Promise<CaseResult[]>;

const PARTS: Record<string, EvaluatePart> = {
  extraction: evaluateExtraction,
  questions: evaluateQuestions,
  memory: evaluateMemory,
  screenshots: evaluateScreenshots,
};

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { part: { type: 'string' }, failures: { type: 'boolean' } },
});
const [directory = 'eval/corpus'] = positionals;
const parts = Object.entries(PARTS).filter(([name]) => name === (options.part ?? name));
if (parts.length === 0 || !existsSync(directory)) {
  console.error(
    `Usage: npm run eval -- [existing corpus directory] [--part ${Object.keys(PARTS).join('|')}] [--failures]`,
  );
  process.exit(1);
}

const { LLM_BASE_URL, LLM_MODEL, LLM_API_KEY, LLM_TIMEOUT_MS } = process.env;
const application = await createTestApplication({
  environment: { LLM_BASE_URL, LLM_MODEL, LLM_API_KEY, LLM_TIMEOUT_MS },
});
try {
  console.log(`Interpreter: ${LLM_BASE_URL ? 'model server' : 'rule-based'}`);
  for (const [name, evaluatePart] of parts) {
    const results = await evaluatePart(application, directory);
    if (results.length === 0) {
      continue;
    }
    console.log(`\n${name}: ${results.length} cases`);
    if (options.failures) {
      printFailures(results);
    }
    printRates(results);
  }
} finally {
  await application.close();
}
