import { Controller, Post, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { CurrentUser, type AuthenticatedUser } from '../auth/authenticated-user.js';
import { RateLimited } from '../auth/rate-limited.decorator.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { transcriptionSchema, type Transcription } from './transcription.dto.js';
import { TranscriptionService } from './transcription.service.js';

const MAX_AUDIO_BYTES = 10 * 1024 * 1024;

@Controller('transcriptions')
export class TranscriptionController {
  constructor(private readonly transcriptionService: TranscriptionService) {}

  @Post()
  @RateLimited()
  @UseInterceptors(FileInterceptor('audio', { limits: { fileSize: MAX_AUDIO_BYTES, fields: 0 } }))
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['audio'],
      properties: { audio: { type: 'string', format: 'binary' } },
    },
  })
  @JsonResponse(transcriptionSchema)
  transcribeAudio(
    @CurrentUser() user: AuthenticatedUser,
    @UploadedFile() upload: Express.Multer.File | undefined,
  ): Promise<Transcription> {
    return this.transcriptionService.transcribeUpload(upload, user.locale);
  }
}
