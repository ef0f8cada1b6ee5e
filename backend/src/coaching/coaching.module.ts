import { Module } from '@nestjs/common';
import { MemoryModule } from '../memory/memory.module.js';
import { CoachingService } from './coaching.service.js';

@Module({ imports: [MemoryModule], providers: [CoachingService], exports: [CoachingService] })
export class CoachingModule {}
