import { Injectable } from '@nestjs/common';
import { parseBuffer } from 'music-metadata';
import { ApiError } from '../common/api-error.js';
import type { Locale } from '../common/enums.js';
import { extractSpeech } from './extract-speech.js';
import { Transcriber } from './transcriber.js';
import type { Transcription } from './transcription.dto.js';

/** Two minutes, plus the time that a recorder takes to stop. */
const MAX_DURATION_SECONDS = 122;

/** A streamed container such as WebM states no duration, so only the size limit applies to it. */
async function readDurationSeconds(data: Buffer): Promise<number | undefined> {
  const metadata = await parseBuffer(data, undefined, { duration: true }).catch(() => null);
  if (!metadata) {
    throw new ApiError('invalid_audio', 'The part "audio" is not in a known audio format');
  }
  return metadata.format.duration;
}

@Injectable()
export class TranscriptionService {
  constructor(private readonly transcriber: Transcriber) {}

  async transcribeUpload(
    upload: Express.Multer.File | undefined,
    locale: Locale,
  ): Promise<Transcription> {
    if (!upload) {
      throw new ApiError('invalid_upload', 'The multipart body has no file part "audio"');
    }
    const durationSeconds = await readDurationSeconds(upload.buffer);
    if (durationSeconds !== undefined && durationSeconds > MAX_DURATION_SECONDS) {
      throw new ApiError('audio_too_long', 'The audio is longer than 2 minutes');
    }

    const audio = new File([new Uint8Array(upload.buffer)], upload.originalname, {
      type: upload.mimetype,
    });
    const text = extractSpeech(await this.transcriber.transcribeAudio(audio, locale));
    if (text === null) {
      throw new ApiError('no_speech', 'The audio holds no speech');
    }
    return { text };
  }
}
