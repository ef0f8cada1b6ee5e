import { Body, Controller, Post, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../auth/authenticated-user.js';
import { RateLimited } from '../auth/rate-limited.decorator.js';
import { dateSchema, idSchema } from '../common/field-schemas.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { type ImportResponse, importResponseSchema, MAX_IMAGE_BYTES } from './imports.dto.js';
import { ImportsService } from './imports.service.js';

@Controller('imports')
export class ImportsController {
  constructor(private readonly importsService: ImportsService) {}

  @Post()
  @RateLimited()
  // Multer's default storage is memory, so the image never reaches the disk.
  @UseInterceptors(
    FileInterceptor('image', { limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 4 } }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {
      type: 'object',
      required: ['image', 'accountId', 'localDate'],
      properties: {
        image: { type: 'string', format: 'binary' },
        accountId: { type: 'string', format: 'uuid' },
        localDate: { type: 'string', format: 'date' },
      },
    },
  })
  @JsonResponse(importResponseSchema)
  importScreenshot(
    @CurrentUser() user: AuthenticatedUser,
    // One schema for the whole body would replace the multipart description above in OpenAPI.
    @Body('accountId', { schema: idSchema }) accountId: string,
    @Body('localDate', { schema: dateSchema }) localDate: string,
    @UploadedFile() image: Express.Multer.File | undefined,
  ): Promise<ImportResponse> {
    return this.importsService.importScreenshot(user, {
      accountId,
      localDate,
      image: image?.buffer,
    });
  }
}
