import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { emailSchema } from '../src/auth/auth.dto.js';
import { Public } from '../src/auth/public.decorator.js';
import { ApiError } from '../src/common/api-error.js';
import { Clock } from '../src/common/clock.js';
import { addMilliseconds, DAY_MS } from '../src/common/durations.js';
import { InjectDatabase, type Database } from '../src/database/database.js';
import { users } from '../src/database/schema/users.js';
import { rateListSchema, type RateList } from '../src/rates/rates.dto.js';
import { RatesService } from '../src/rates/rates.service.js';
import { RecurringService } from '../src/recurring/recurring.service.js';
import { SmtpSink } from './smtp-sink.js';

const proRequestSchema = z.object({ email: emailSchema, dayCount: z.int().min(0).max(36_500) });

/** Lets end-to-end tests read the mail and arrange what only the server writes. */
@Controller('dev')
@Public()
export class DevController {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly clock: Clock,
    private readonly smtpSink: SmtpSink,
    private readonly ratesService: RatesService,
    private readonly recurringService: RecurringService,
  ) {}

  @Get('sign-in-code')
  getSignInCode(@Query('email', { schema: emailSchema }) email: string): { code: string } {
    const code = this.smtpSink.findLastMail(email)?.code;
    if (code === undefined) {
      throw new ApiError('not_found', 'No code was sent to this email');
    }
    return { code };
  }

  /** A `dayCount` of 0 ends Pro. */
  @Post('pro')
  @HttpCode(HttpStatus.NO_CONTENT)
  async setPro(
    @Body({ schema: proRequestSchema }) { email, dayCount }: z.infer<typeof proRequestSchema>,
  ): Promise<void> {
    const { rowCount } = await this.database
      .update(users)
      .set({ proUntil: addMilliseconds(this.clock.now(), dayCount * DAY_MS) })
      .where(eq(users.email, email));
    if (rowCount === 0) {
      throw new ApiError('not_found', 'No user has this email');
    }
  }

  @Post('rates')
  @HttpCode(HttpStatus.NO_CONTENT)
  storeRates(@Body({ schema: rateListSchema }) { rates }: RateList): Promise<void> {
    return this.ratesService.storeRates(rates);
  }

  @Post('jobs/recurring')
  @HttpCode(HttpStatus.OK)
  async postDuePayments(): Promise<{ postedCount: number }> {
    return { postedCount: await this.recurringService.postDuePayments() };
  }
}
