import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AuthModule } from '../auth/auth.module.js';
import { RatesModule } from '../rates/rates.module.js';
import { RecurringModule } from '../recurring/recurring.module.js';
import { HourlyJobs } from './hourly-jobs.js';

@Module({
  imports: [ScheduleModule.forRoot(), AuthModule, RatesModule, RecurringModule],
  providers: [HourlyJobs],
})
export class JobsModule {}
