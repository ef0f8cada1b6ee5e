import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import type { Locale } from '../common/enums.js';
import { getMinorDigits } from '../common/money.js';
import { assembleRows, type Statement, type StatementContext } from './layout/assemble-rows.js';
import { validateImage } from './ocr/bitmap.js';
import { OcrEngine, type OcrLanguage } from './ocr/ocr-engine.js';
import { OcrPool, type OcrPoolOptions } from './ocr/ocr-pool.js';
import { readPage } from './ocr/read-page.js';

export interface ScreenshotContext extends StatementContext {
  locale: Locale;
}

const POOL_OPTIONS: OcrPoolOptions = {
  concurrency: 2,
  maxQueueLength: 8,
  timeoutMs: 45_000,
  idleTimeoutMs: 60_000,
};

const OCR_LANGUAGES: Record<Locale, OcrLanguage> = { en: 'eng', fr: 'fra', tr: 'tur' };

/** A lira account is at a Turkish bank, whatever the language of the user's phone. */
function selectLanguage({ currency, locale }: ScreenshotContext): OcrLanguage {
  return currency === 'TRY' ? 'tur' : OCR_LANGUAGES[locale];
}

@Injectable()
export class ScreenshotReader implements OnModuleDestroy {
  private readonly pool = new OcrPool(() => new OcrEngine(), POOL_OPTIONS);

  /** Returns at least one row, or throws an `ApiError`. */
  async readStatement(image: Buffer, context: ScreenshotContext): Promise<Statement> {
    await validateImage(image);
    const options = {
      language: selectLanguage(context),
      minorDigits: getMinorDigits(context.currency),
    };
    const page = await this.pool.runTask((engine) => readPage(engine, image, options));
    const statement = assembleRows(page, context);
    if (statement.rows.length === 0) {
      throw new ApiError('no_transactions_found', 'image holds no list of transactions');
    }
    return statement;
  }

  onModuleDestroy(): Promise<void> {
    return this.pool.close();
  }
}
