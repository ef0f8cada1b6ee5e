import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type supertest from 'supertest';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { importResponseSchema, MAX_IMAGE_BYTES } from '../../src/imports/imports.dto.js';
import type { ImportResponse } from '../../src/imports/imports.dto.js';
import { UsageService } from '../../src/usage/usage.service.js';
import { createAccount, createRecord, createTransaction, listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const LOCAL_DATE = '2026-12-16';

function readScreenshot(fileName: string): Promise<Buffer> {
  return readFile(new URL(`../../eval/screenshots/${fileName}`, import.meta.url));
}

const fourRowsImage = await readScreenshot('en_four_rows.png');
const application = await createTestApplication();
const usageService = application.nest.get(UsageService);
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application, { tier: 'pro' });
});
afterAll(() => application.close());

function postImage(image: Buffer, accountId = user.defaultAccountId): supertest.Test {
  return user.api
    .post('/imports')
    .field({ accountId, localDate: LOCAL_DATE })
    .attach('image', image, 'screenshot.png');
}

async function importRows(image: Buffer, accountId?: string): Promise<ImportResponse['rows']> {
  const response = await postImage(image, accountId).expect(200);
  return importResponseSchema.parse(response.body).rows;
}

async function getImportCount(): Promise<number> {
  return (await usageService.getUsage(user)).importCount;
}

async function consumeImports(count: number): Promise<void> {
  await Promise.all(Array.from({ length: count }, () => usageService.consumeQuota(user, 'import')));
}

function createBlankImage(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

describe('POST /imports', () => {
  it('reads the date, type, amount and description of each row', async () => {
    const rows = await importRows(fourRowsImage);

    expect(rows).toMatchObject([
      { date: '2026-12-16', type: 'expense', amountMinor: 4820, description: 'FUEL STN' },
      { date: '2026-12-16', type: 'expense', amountMinor: 675 },
      { date: '2026-12-15', type: 'income', amountMinor: 214_000 },
      { date: '2026-12-14', type: 'expense', amountMinor: 8346 },
    ]);
  });

  it('reads lira amounts without taking the lira sign for a digit', async () => {
    const account = await createAccount(user, { currency: 'TRY' });

    const rows = await importRows(await readScreenshot('tr_lira_sign_dark.png'), account.id);

    expect(rows.map(({ amountMinor }) => amountMinor)).toEqual([
      18_500, 124_785, 64_990, 215_000, 43_650, 31_275,
    ]);
  });

  it('counts one import and saves no transaction', async () => {
    await importRows(fourRowsImage);

    expect(await getImportCount()).toBe(1);
    expect(await listRecords(user, 'transactions')).toEqual([]);
  });

  it('returns rows that sync accepts as screenshot transactions', async () => {
    const selectedRows = (await importRows(fourRowsImage)).slice(1);
    const changes = selectedRows.map(({ date, type, amountMinor, categoryId }, index) => ({
      sequence: index + 1,
      table: 'transactions',
      id: randomUUID(),
      action: 'upsert',
      fields: {
        date,
        type,
        amountMinor,
        categoryId,
        currency: 'USD',
        accountId: user.defaultAccountId,
        accountAmountMinor: amountMinor,
        source: 'screenshot',
      },
    }));

    await user.api.post('/sync').send({ deviceId: randomUUID(), changes }).expect(200);

    const sources = (await listRecords(user, 'transactions')).map(({ source }) => source);
    expect(sources).toEqual(['screenshot', 'screenshot', 'screenshot']);
  });

  it.each([
    { hitCount: 1, categoryId: BUILT_IN_CATEGORY_IDS.fuel, isCategoryLearned: false },
    { hitCount: 2, categoryId: BUILT_IN_CATEGORY_IDS.car_maintenance, isCategoryLearned: true },
  ])(
    'applies a rule from its second hit (hitCount $hitCount)',
    async ({ hitCount, ...expected }) => {
      await createRecord(user, 'categoryRules', {
        pattern: 'fuel stn',
        categoryId: BUILT_IN_CATEGORY_IDS.car_maintenance,
        hitCount,
      });

      const [fuelRow] = await importRows(fourRowsImage);

      expect(fuelRow).toMatchObject(expected);
    },
  );

  it('marks only one of two identical rows when one is stored', async () => {
    await createTransaction(user, { date: LOCAL_DATE, amountMinor: 280 });

    const rows = await importRows(await readScreenshot('en_gbp_dark_identical_rows.png'));

    expect(rows.slice(0, 2)).toMatchObject([
      { amountMinor: 280, isDuplicate: true },
      { amountMinor: 280, isDuplicate: false },
    ]);
  });

  it("matches a transfer into the account, and not another account's expense", async () => {
    const { id: accountId } = await createAccount(user);
    await createTransaction(user, { accountId, date: LOCAL_DATE, amountMinor: 4820 });
    await createTransaction(user, {
      type: 'transfer',
      accountId,
      toAccountId: user.defaultAccountId,
      date: '2026-12-15',
      amountMinor: 214_000,
    });

    const rows = await importRows(fourRowsImage);

    expect(rows.map(({ isDuplicate }) => isDuplicate)).toEqual([false, false, true, false]);
  });
});

describe('POST /imports refusals', () => {
  it('refuses a free user', async () => {
    user = await createTestUser(application, { tier: 'free' });

    const response = await postImage(fourRowsImage);

    expect(response.body).toMatchObject({ code: 'pro_required' });
  });

  it('refuses the 21st import of a day', async () => {
    await consumeImports(20);

    const response = await postImage(fourRowsImage);

    expect(response.body).toMatchObject({ code: 'import_limit_reached' });
  });

  it('gives the last import of a day to one of two concurrent requests', async () => {
    await consumeImports(19);

    const responses = await Promise.all([postImage(fourRowsImage), postImage(fourRowsImage)]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 429]));
  });

  it("refuses another user's account", async () => {
    const otherUser = await createTestUser(application);

    const response = await postImage(fourRowsImage, otherUser.defaultAccountId);

    expect(response.body).toMatchObject({ code: 'account_not_found' });
  });

  it('refuses a request with no image', async () => {
    const response = await user.api
      .post('/imports')
      .field({ accountId: user.defaultAccountId, localDate: LOCAL_DATE });

    expect(response.body).toMatchObject({ code: 'invalid_upload' });
  });

  it.each<[string, string, () => Buffer | Promise<Buffer>]>([
    [
      'a weather screen',
      'no_transactions_found',
      () => readScreenshot('no_transactions_weather.png'),
    ],
    ['a blank image', 'no_transactions_found', () => createBlankImage(1, 1)],
    ['a text file', 'image_unreadable', () => Buffer.from('not an image')],
    ['an empty file', 'image_unreadable', () => Buffer.alloc(0)],
    ['a truncated PNG', 'image_unreadable', () => fourRowsImage.subarray(0, 20_000)],
    ['over 25 megapixels', 'image_too_large', () => createBlankImage(5001, 5000)],
    ['over 10 MB', 'file_too_large', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  ])('answers %s with %s and uses no import', async (_name, code, createImage) => {
    const response = await postImage(await createImage());

    expect(response.body).toMatchObject({ code });
    expect(await getImportCount()).toBe(0);
  });
});
