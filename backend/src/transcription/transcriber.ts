import { ApiError } from '../common/api-error.js';
import type { Locale } from '../common/enums.js';

export abstract class Transcriber {
  abstract readonly isAvailable: boolean;

  /** `locale` is the language that the user most likely speaks. */
  abstract transcribeAudio(audio: File, locale: Locale): Promise<string>;
}

/** Serves when `TRANSCRIPTION_BASE_URL` is unset. */
export class UnavailableTranscriber extends Transcriber {
  readonly isAvailable = false;

  transcribeAudio(): Promise<never> {
    return Promise.reject(
      new ApiError('transcription_unavailable', 'TRANSCRIPTION_BASE_URL is not set'),
    );
  }
}
