import { Module } from '@nestjs/common';
import { AnswersModule } from '../answers/answers.module.js';
import { CoachingModule } from '../coaching/coaching.module.js';
import { MemoryModule } from '../memory/memory.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { MessagesController } from './messages.controller.js';
import { MessagesService } from './messages.service.js';
import { ReplyService } from './reply/reply.service.js';
import { UndoService } from './undo.service.js';

@Module({
  imports: [AnswersModule, CoachingModule, MemoryModule, UsageModule],
  controllers: [MessagesController],
  providers: [MessagesService, ReplyService, UndoService],
})
export class MessagesModule {}
