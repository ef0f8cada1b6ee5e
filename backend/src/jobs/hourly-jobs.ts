import {
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { SessionsService } from '../auth/sessions.service.js';
import { SignInCodesService } from '../auth/sign-in-codes.service.js';
import { describeError } from '../common/describe-error.js';
import { RatesService } from '../rates/rates.service.js';
import { RecurringService } from '../recurring/recurring.service.js';

/** Hourly, since local midnight differs by user. Every job is idempotent and safe on any replica. */
@Injectable()
export class HourlyJobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(HourlyJobs.name);
  private currentRun = Promise.resolve();

  constructor(
    private readonly ratesService: RatesService,
    private readonly recurringService: RecurringService,
    private readonly sessions: SessionsService,
    private readonly signInCodes: SignInCodesService,
  ) {}

  onApplicationBootstrap(): void {
    this.enqueueRun();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.currentRun;
  }

  @Cron(CronExpression.EVERY_HOUR)
  enqueueRun(): void {
    this.currentRun = this.currentRun.then(() => this.runJobs());
  }

  private async runJobs(): Promise<void> {
    // Rates come first, because a payment in a foreign currency needs one.
    await this.runJob('rates', () => this.ratesService.refreshRates());
    await this.runJob('recurring payments', () => this.recurringService.postDuePayments());
    await this.runJob('expired tokens', () => this.sessions.deleteExpiredTokens());
    await this.runJob('expired codes', () => this.signInCodes.deleteExpiredCodes());
  }

  private async runJob(name: string, job: () => Promise<unknown>): Promise<void> {
    try {
      await job();
    } catch (error) {
      this.logger.error(`Job "${name}" failed: ${describeError(error)}`);
    }
  }
}
