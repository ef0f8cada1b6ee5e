import { Module } from '@nestjs/common';
import { AnswersModule } from '../../src/answers/answers.module.js';
import { DemoController } from './demo.controller.js';
import { DemoService } from './demo.service.js';

@Module({ imports: [AnswersModule], controllers: [DemoController], providers: [DemoService] })
export class DemoModule {}
