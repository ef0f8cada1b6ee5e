import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { ApiSchemas } from '@/lib/api/api-client';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { categoryRules, transactions } from '@/lib/database/schema';
import { createErrorResponse } from '@/test/mock-api';
import { renderScreen } from '@/test/render-screen';
import { createServerAccount } from '@/test/server-account';
import { createTestServices } from '@/test/test-services';

import { ImportScreen } from './import-screen';

const ROW: ApiSchemas['ImportRow'] = {
  date: '2026-12-15',
  type: 'expense',
  amountMinor: 5240,
  description: 'FUEL STN',
  categoryId: BUILT_IN_CATEGORY_IDS.transport,
  isCategoryLearned: false,
  isDuplicate: false,
  needsReview: false,
};

function renderImport(readImage: () => unknown, account = createServerAccount({ tier: 'pro' })) {
  const files = {
    ...createTestServices().files,
    pickImage: async () => 'file:///screenshot.png',
    openUpload: async () => new Blob(['image']),
    deleteFile: jest.fn(async () => undefined),
  };
  return renderScreen(ImportScreen, {
    services: { files },
    routes: {
      'GET /account': () => account,
      'POST /sync': () => ({ rejected: [] }),
      'POST /imports': readImage,
    },
  });
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openReview(rows: ApiSchemas['ImportRow'][], unreadableDescriptions: string[] = []) {
  const result = await renderImport(() => ({ rows, unreadableDescriptions }));
  await pressButton('Choose a screenshot');
  await screen.findByText('Tap a row to edit it');
  return result;
}

it('leads a free user to the paywall', async () => {
  const { listNavigations } = await renderImport(jest.fn(), createServerAccount());

  await pressButton('See Pro');

  expect(listNavigations()).toMatchObject([{ name: 'Paywall' }]);
});

it('offers no picker once the day’s imports are used', async () => {
  const account = createServerAccount({ tier: 'pro' });

  await renderImport(jest.fn(), { ...account, usage: { ...account.usage, importCount: 20 } });

  expect(await screen.findByText(/used today’s 20 imports/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a screenshot' })).toBeNull();
});

it.each([
  ['no_transactions_found', /No transactions found/],
  ['image_unreadable', /couldn’t be opened/],
  ['file_too_large', /The limit is 10 MB/],
])('explains the refusal %s', async (code, message) => {
  await renderImport(() => createErrorResponse(422, code));

  await pressButton('Choose a screenshot');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('sends the same image again after a temporary failure', async () => {
  await renderImport(
    jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(503, 'import_busy'))
      .mockReturnValue({ rows: [ROW], unreadableDescriptions: [] }),
  );
  await pressButton('Choose a screenshot');

  await pressButton('Try again');

  expect(await screen.findByText('FUEL STN')).toBeOnTheScreen();
});

it('unticks duplicates', async () => {
  await openReview([{ ...ROW, isDuplicate: true }, ROW]);

  expect(screen.getByText('1 of 2 rows selected')).toBeOnTheScreen();
});

it('ticks duplicates too with Select all', async () => {
  await openReview([{ ...ROW, isDuplicate: true }, ROW]);

  await pressButton('Select all');

  expect(await screen.findByText('2 of 2 rows selected')).toBeOnTheScreen();
});

it('marks a doubtful amount', async () => {
  await openReview([{ ...ROW, needsReview: true }]);

  expect(screen.getByText('Check this amount')).toBeOnTheScreen();
});

it('names the rows whose amount could not be read', async () => {
  await openReview([ROW], ['CINEMA', 'BAKERY']);

  expect(screen.getByText(/sharper screenshot: CINEMA, BAKERY/)).toBeOnTheScreen();
});

it('teaches no rule from a row that was not corrected', async () => {
  const { store } = await openReview([ROW]);

  await pressButton('Save 1 transaction');

  await screen.findByText('1 transaction saved');
  expect(await store.database.reader.$count(transactions)).toBe(1);
  expect(await store.database.reader.$count(categoryRules)).toBe(0);
});

it('asks before discarding the review', async () => {
  await openReview([ROW]);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes the picked copy when the screen closes', async () => {
  const { services } = await openReview([ROW]);

  await pressButton('Save 1 transaction');

  await waitFor(() =>
    expect(services.files.deleteFile).toHaveBeenCalledWith('file:///screenshot.png'),
  );
});
