import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { apiErrorSchema } from '../src/common/api-error.js';
import { importResponseSchema, type ImportResponse } from '../src/imports/imports.dto.js';
import { createAccount } from '../test/support/records.js';
import type { TestApplication } from '../test/support/test-application.js';
import { createTestUser } from '../test/support/test-user.js';
import type { CaseResult } from './report.js';
import { scoreScreenshot, screenshotCaseSchema, type ScreenshotCase } from './screenshot-score.js';

interface TimedImport extends ImportResponse {
  elapsedMs: number;
  /** Summed over all threads, and less sensitive to other load than `elapsedMs`. */
  cpuMs: number;
}

async function importScreenshot(
  application: TestApplication,
  directory: string,
  { file, locale, currency, accountKind, today }: ScreenshotCase,
): Promise<TimedImport> {
  const user = await createTestUser(application, { tier: 'pro', locale });
  const account = await createAccount(user, { currency, kind: accountKind });
  const startTime = performance.now();
  const startUsage = process.cpuUsage();
  const response = await user.api
    .post('/imports')
    .field({ accountId: account.id, localDate: today })
    .attach('image', join(directory, file));
  const usage = process.cpuUsage(startUsage);
  const elapsedMs = Math.round(performance.now() - startTime);
  const errorCode = response.ok ? null : apiErrorSchema.parse(response.body).code;
  if (errorCode !== null && errorCode !== 'no_transactions_found') {
    console.error(`${file}: POST /imports answered ${errorCode}`);
  }
  return {
    ...(response.ok
      ? importResponseSchema.parse(response.body)
      : { rows: [], unreadableDescriptions: [] }),
    elapsedMs,
    cpuMs: Math.round((usage.user + usage.system) / 1000),
  };
}

/** Returns one result for each row of `expected.json`, and prints what applies to whole images. */
export async function evaluateScreenshots(
  application: TestApplication,
  directory: string,
): Promise<CaseResult[]> {
  const path = join(directory, 'expected.json');
  if (!existsSync(path)) {
    return [];
  }
  const cases = screenshotCaseSchema.array().parse(JSON.parse(readFileSync(path, 'utf8')));
  const results: CaseResult[] = [];
  const imageSummaries: Record<string, Record<string, number>> = {};
  for (const testCase of cases) {
    const { file, locale } = testCase;
    const { rows, unreadableDescriptions, elapsedMs, cpuMs } = await importScreenshot(
      application,
      directory,
      testCase,
    );
    const { outcomes, wrongRows } = scoreScreenshot(testCase, rows);
    results.push(...outcomes.map((outcome) => ({ id: file, locale, ...outcome })));
    imageSummaries[file] = {
      expectedRows: outcomes.length,
      rightRows: rows.length - wrongRows.length,
      wrongRows: wrongRows.length,
      wrongRowsUnmarked: wrongRows.filter(({ needsReview }) => !needsReview).length,
      reportedUnreadable: unreadableDescriptions.length,
      elapsedMs,
      cpuMs,
    };
  }
  console.table(imageSummaries);
  return results;
}
