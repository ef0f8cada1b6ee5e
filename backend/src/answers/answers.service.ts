import { Injectable, NotImplementedException } from '@nestjs/common';
import type { Query } from '../assistant/query.js';
import type { Answer, AnswerOptions } from './answer.js';

@Injectable()
export class AnswersService {
  answerQuery(_userId: string, _query: Query, _options: AnswerOptions): Promise<Answer> {
    throw new NotImplementedException();
  }
}
