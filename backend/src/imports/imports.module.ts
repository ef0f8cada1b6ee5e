import { Module } from '@nestjs/common';
import { UsageModule } from '../usage/usage.module.js';
import { ImportsController } from './imports.controller.js';
import { ImportsRepository } from './imports.repository.js';
import { ImportsService } from './imports.service.js';
import { ScreenshotReader } from './screenshot-reader.js';

@Module({
  imports: [UsageModule],
  controllers: [ImportsController],
  providers: [ImportsService, ImportsRepository, ScreenshotReader],
})
export class ImportsModule {}
