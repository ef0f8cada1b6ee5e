import { getResponseBody } from '@/lib/api/api-client';
import type { Account } from '@/lib/database/schema';
import { getLocalNow } from '@/lib/dates/local-time';
import type { Files } from '@/lib/services/files';
import type { UserData } from '@/lib/session/user-data';

import { createReviewRow, type ImportReview } from './import-review';

export interface ScreenshotRequest {
  imageUri: string;
  account: Account;
}

export async function readScreenshot(
  { api, recordStore }: UserData,
  files: Files,
  { imageUri, account }: ScreenshotRequest,
): Promise<ImportReview> {
  // The server finds duplicates and category rules in its own copy, and must know the account.
  await recordStore.flushChanges();
  const fields = { accountId: account.id, localDate: getLocalNow().date };
  const form = new FormData();
  form.append('accountId', fields.accountId);
  form.append('localDate', fields.localDate);
  form.append('image', await files.openUpload(imageUri));
  const { rows, unreadableDescriptions } = await getResponseBody(
    api.POST('/imports', { body: { ...fields, image: imageUri }, bodySerializer: () => form }),
  );
  return { imageUri, account, rows: rows.map(createReviewRow), unreadableDescriptions };
}
