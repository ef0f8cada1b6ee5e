import { Global, Module } from '@nestjs/common';
import { PullService } from './pull.service.js';
import { PushService } from './push/push.service.js';
import { RecordWriter } from './record-writer.js';
import { SyncController } from './sync.controller.js';

@Global()
@Module({
  controllers: [SyncController],
  providers: [RecordWriter, PushService, PullService],
  exports: [RecordWriter],
})
export class SyncModule {}
