import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiError } from '../common/api-error.js';
import { UsageService } from '../usage/usage.service.js';
import type { ImportRequest, ImportResponse } from './imports.dto.js';
import { findDuplicates } from './find-duplicates.js';
import { ImportsRepository } from './imports.repository.js';
import { ScreenshotReader } from './screenshot-reader.js';
import { suggestCategory } from './suggest-category.js';

function createLimitError(): ApiError {
  return new ApiError('import_limit_reached', 'importCount has reached the daily importLimit');
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly repository: ImportsRepository,
    private readonly reader: ScreenshotReader,
    private readonly usageService: UsageService,
  ) {}

  /** Stores nothing but the daily counter. The app saves the rows that the user confirms. */
  async importScreenshot(
    user: AuthenticatedUser,
    { image, accountId, localDate }: ImportRequest,
  ): Promise<ImportResponse> {
    if (!image) {
      throw new ApiError('invalid_upload', 'The multipart body has no file part "image"');
    }
    await this.assertImportAllowed(user);
    const account = await this.repository.findAccount(user.id, accountId);
    if (!account) {
      throw new ApiError(
        'account_not_found',
        `accountId ${accountId} names no account of the user`,
      );
    }

    const { rows, unreadableDescriptions } = await this.reader.readStatement(image, {
      today: localDate,
      currency: account.currency,
      accountKind: account.kind,
      locale: user.locale,
    });
    const rules = await this.repository.listLearnedRules(user.id);
    const dates = rows.map(({ date }) => date);
    const duplicates = findDuplicates(rows, await this.repository.listMovements(account, dates));

    // Counted last, so that an image that fails uses no import.
    if (!(await this.usageService.consumeQuota(user, 'import'))) {
      throw createLimitError();
    }
    return {
      rows: rows.map((row) => ({
        ...row,
        ...suggestCategory(row, rules, user.locale),
        isDuplicate: duplicates.has(row),
      })),
      unreadableDescriptions,
    };
  }

  /** Refuses before the OCR runs. `consumeQuota` settles requests that race for the last import. */
  private async assertImportAllowed(user: AuthenticatedUser): Promise<void> {
    if (user.tier !== 'pro') {
      throw new ApiError('pro_required', 'Screenshot import requires the tier "pro"');
    }
    const { importCount, importLimit } = await this.usageService.getUsage(user);
    if (importCount >= importLimit) {
      throw createLimitError();
    }
  }
}
