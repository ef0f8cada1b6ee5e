import { Module, type DynamicModule, type Type, type ValueProvider } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { AccountModule } from './account/account.module.js';
import { AnswersModule } from './answers/answers.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CategoriesModule } from './categories/categories.module.js';
import { CoachingModule } from './coaching/coaching.module.js';
import { MINUTE_MS } from './common/durations.js';
import type { Environment } from './config/environment.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { MemoryModule } from './memory/memory.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { RatesModule } from './rates/rates.module.js';
import { RecurringModule } from './recurring/recurring.module.js';
import { ReferralsModule } from './referrals/referrals.module.js';
import { ReplaceableServicesModule } from './replaceable-services.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SubscriptionsModule } from './subscriptions/subscriptions.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TranscriptionModule } from './transcription/transcription.module.js';
import { UsageModule } from './usage/usage.module.js';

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
    AccountModule,
    AnswersModule,
    AuthModule,
    CategoriesModule,
    CoachingModule,
    HealthModule,
    ImportsModule,
    InsightsModule,
    MemoryModule,
    MessagesModule,
    RatesModule,
    RecurringModule,
    ReferralsModule,
    ReportsModule,
    SubscriptionsModule,
    SyncModule,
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
