import { Module } from '@nestjs/common';
import { MemoryEditorService } from './memory-editor.service.js';
import { MemoryController } from './memory.controller.js';
import { MemoryService } from './memory.service.js';

@Module({
  controllers: [MemoryController],
  providers: [MemoryService, MemoryEditorService],
  exports: [MemoryService],
})
export class MemoryModule {}
