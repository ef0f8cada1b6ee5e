import { Controller, Get, Query } from '@nestjs/common';
import { JsonResponse } from '../common/json-response.decorator.js';
import { rateListSchema, ratesQuerySchema, type RateList, type RatesQuery } from './rates.dto.js';
import { RatesService } from './rates.service.js';

@Controller('rates')
export class RatesController {
  constructor(private readonly ratesService: RatesService) {}

  @Get()
  @JsonResponse(rateListSchema)
  listRates(@Query({ schema: ratesQuerySchema }) { since }: RatesQuery): Promise<RateList> {
    return this.ratesService.listRates(since);
  }
}
