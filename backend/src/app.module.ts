import { Module, type DynamicModule, type Type, type ValueProvider } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { AuthModule } from './auth/auth.module.js';
import { MINUTE_MS } from './common/durations.js';
import type { Environment } from './config/environment.js';
import { DatabaseModule } from './database/database.module.js';
import { AnswersModule } from './answers/answers.module.js';
import { CoachingModule } from './coaching/coaching.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { LedgerModule } from './ledger/ledger.module.js';
import { MemoryModule } from './memory/memory.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { TranscriptionModule } from './transcription/transcription.module.js';
import { UsageModule } from './usage/usage.module.js';
import { ReplaceableServicesModule } from './replaceable-services.module.js';
import { SyncModule } from './sync/sync.module.js';

export interface AppModuleOptions {
  environment: Environment;
  /** Replacements for the providers of `ReplaceableServicesModule`. */
  overrides?: ValueProvider[];
  /** Modules that only some entry points run, such as the job scheduler. */
  extraModules?: Type[];
}

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    SyncModule,
    AnswersModule,
    CoachingModule,
    ImportsModule,
    InsightsModule,
    LedgerModule,
    MemoryModule,
    MessagesModule,
    ReportsModule,
    TranscriptionModule,
    UsageModule,
  ],
})
export class AppModule {
  static register({
    environment,
    overrides = [],
    extraModules = [],
  }: AppModuleOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ReplaceableServicesModule.register(environment, overrides),
        ThrottlerModule.forRoot([{ ttl: MINUTE_MS, limit: environment.RATE_LIMIT_PER_MINUTE }]),
        ...extraModules,
      ],
    };
  }
}
