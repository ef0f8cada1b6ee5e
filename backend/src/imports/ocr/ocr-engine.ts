import { createRequire } from 'node:module';
import path from 'node:path';
import Tesseract from 'tesseract.js';

export type OcrLanguage = 'eng' | 'fra' | 'tur';

export interface Recognition {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

async function startWorker(language: OcrLanguage): Promise<Tesseract.Worker> {
  const dataPackage = createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`);
  const worker = await new Promise<Tesseract.Worker>((resolve, reject) => {
    Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
      langPath: path.join(path.dirname(dataPackage), '4.0.0_best_int'),
      // The default writes a copy of the language data to the working directory.
      cacheMethod: 'none',
      // Without a handler, tesseract.js throws a failed job's error as an uncaught exception.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });
  return worker;
}

/** One Tesseract worker thread a language, each started on first use. */
export class OcrEngine {
  private readonly workers = new Map<OcrLanguage, Promise<Tesseract.Worker>>();
  private isTerminated = false;

  /** Starts workers ahead of use, so that they load in parallel. */
  async loadLanguages(languages: OcrLanguage[]): Promise<void> {
    await Promise.all(languages.map((language) => this.getWorker(language)));
  }

  async recognizeLine(image: Buffer, language: OcrLanguage): Promise<Recognition> {
    const worker = await this.getWorker(language);
    const { data } = await worker.recognize(image);
    return { text: data.text.trim(), confidence: data.confidence };
  }

  async terminate(): Promise<void> {
    this.isTerminated = true;
    await Promise.allSettled(
      [...this.workers.values()].map(async (worker) => (await worker).terminate()),
    );
  }

  private getWorker(language: OcrLanguage): Promise<Tesseract.Worker> {
    if (this.isTerminated) {
      throw new Error('OCR engine is terminated');
    }
    const worker = this.workers.get(language) ?? startWorker(language);
    this.workers.set(language, worker);
    return worker;
  }
}
