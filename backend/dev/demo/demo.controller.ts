import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { z } from 'zod';
import { emailSchema } from '../../src/auth/auth.dto.js';
import { Public } from '../../src/auth/public.decorator.js';
import { LOCALES } from '../../src/common/enums.js';
import { timeZoneSchema } from '../../src/common/field-schemas.js';
import { DemoService, type DemoAccount } from './demo.service.js';

const demoAccountSchema = z.object({
  email: emailSchema,
  locale: z.enum(LOCALES).default('en'),
  timeZone: timeZoneSchema.optional(),
});

@Controller('dev/demo')
export class DemoController {
  constructor(private readonly demoService: DemoService) {}

  @Post()
  @Public()
  @HttpCode(HttpStatus.NO_CONTENT)
  seedAccount(@Body({ schema: demoAccountSchema }) account: DemoAccount): Promise<void> {
    return this.demoService.seedAccount(account);
  }
}
