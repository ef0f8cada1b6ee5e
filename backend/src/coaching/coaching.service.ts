import { Injectable, NotImplementedException } from '@nestjs/common';
import type { Answer, AnswerOptions } from '../answers/answer.js';
import type { OperationOf } from '../assistant/operations.js';
import type { Database } from '../database/database.js';

@Injectable()
export class CoachingService {
  giveCoaching(
    _database: Database,
    _userId: string,
    _topic: OperationOf<'give_coaching'>['topic'],
    _options: AnswerOptions,
  ): Promise<Pick<Answer, 'text' | 'card'>> {
    throw new NotImplementedException();
  }
}
