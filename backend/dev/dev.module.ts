import { Module, type OnApplicationShutdown } from '@nestjs/common';
import { RatesModule } from '../src/rates/rates.module.js';
import { RecurringModule } from '../src/recurring/recurring.module.js';
import { DevController } from './dev.controller.js';
import { SmtpSink } from './smtp-sink.js';

@Module({ imports: [RatesModule, RecurringModule], controllers: [DevController] })
export class DevModule implements OnApplicationShutdown {
  constructor(private readonly smtpSink: SmtpSink) {}

  onApplicationShutdown(): Promise<void> {
    return this.smtpSink.stop();
  }
}
