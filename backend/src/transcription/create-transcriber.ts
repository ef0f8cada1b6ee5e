import { MINUTE_MS } from '../common/durations.js';
import type { Environment } from '../config/environment.js';
import { HttpTranscriber } from './http-transcriber.js';
import { UnavailableTranscriber, type Transcriber } from './transcriber.js';

export function createTranscriber(environment: Environment): Transcriber {
  if (!environment.TRANSCRIPTION_BASE_URL) {
    return new UnavailableTranscriber();
  }
  return new HttpTranscriber({
    baseUrl: environment.TRANSCRIPTION_BASE_URL,
    model: environment.TRANSCRIPTION_MODEL,
    timeoutMs: MINUTE_MS,
  });
}
