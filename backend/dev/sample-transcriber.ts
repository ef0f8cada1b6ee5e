import type { Locale } from '../src/common/enums.js';
import { Transcriber } from '../src/transcription/transcriber.js';

const SAMPLE_TRANSCRIPTS: Record<Locale, string> = {
  en: 'Ran 5 km, coffee with Sam was $6',
  fr: 'Couru 5 km, café avec Sam 6 €',
  tr: '5 km koştum, Ayşe’yle kahve 120 TL',
};

/** Stands in for a speech server. It ignores the audio and returns a sample sentence. */
export class SampleTranscriber extends Transcriber {
  readonly isAvailable = true;

  transcribeAudio(_audio: File, locale: Locale): Promise<string> {
    return Promise.resolve(SAMPLE_TRANSCRIPTS[locale]);
  }
}
