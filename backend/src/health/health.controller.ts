import { Controller, Get, Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../auth/public.decorator.js';
import { ApiError } from '../common/api-error.js';
import { describeError } from '../common/describe-error.js';
import { JsonResponse } from '../common/json-response.decorator.js';
import { InjectDatabase, type Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  private readonly logger = new Logger(HealthController.name);

  constructor(@InjectDatabase() private readonly database: Database) {}

  @Get()
  @Public()
  @JsonResponse(healthSchema)
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.database.execute(sql`select 1`);
    } catch (error) {
      this.logger.error(describeError(error));
      throw new ApiError('database_unavailable', 'PostgreSQL does not answer');
    }
    return { status: 'ok' };
  }
}
