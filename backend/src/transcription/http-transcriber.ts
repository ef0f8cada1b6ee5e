import { Logger } from '@nestjs/common';
import type OpenAI from 'openai';
import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import type { Locale } from '../common/enums.js';
import {
  createModelServerClient,
  DEFAULT_MODEL,
  describeRequestFailure,
  type ModelServerOptions,
} from '../common/model-server-client.js';
import { Transcriber } from './transcriber.js';

const responseSchema = z.object({ text: z.string() });

/** Forwards audio to the operator's speech server over the OpenAI-compatible protocol. */
export class HttpTranscriber extends Transcriber {
  readonly isAvailable = true;
  private readonly logger = new Logger(HttpTranscriber.name);
  private readonly client: OpenAI;

  constructor(private readonly options: ModelServerOptions) {
    super();
    this.client = createModelServerClient(options);
  }

  async transcribeAudio(audio: File, locale: Locale): Promise<string> {
    const signal = AbortSignal.timeout(this.options.timeoutMs);
    try {
      const response = await this.client.audio.transcriptions.create(
        {
          file: audio,
          model: this.options.model ?? DEFAULT_MODEL,
          language: locale,
          response_format: 'json',
        },
        { signal },
      );
      return responseSchema.parse(response).text;
    } catch (error) {
      const message = `Transcription failed: ${describeRequestFailure(error, signal)}`;
      this.logger.warn(message);
      throw new ApiError('transcription_failed', message);
    }
  }
}
