import { ConsoleLogger, type INestApplication } from '@nestjs/common';
import supertest from 'supertest';
import { Clock } from '../../src/common/clock.js';
import {
  environmentSchema,
  parseEnvironment,
  type EnvironmentVariables,
} from '../../src/config/environment.js';
import { createApplication, type ApplicationOptions } from '../../src/create-application.js';
import { DATABASE, type Database } from '../../src/database/database.js';
import { TestClock } from './test-clock.js';
import { createTestDatabase } from './test-database.js';

export interface TestApplication {
  /** `nest.get(SomeService)` returns a provider. */
  nest: INestApplication;
  url: string;
  /** Sends requests with no token. */
  api: supertest.Agent;
  database: Database;
  databaseUrl: string;
  clock: TestClock;
  close(): Promise<void>;
}

interface TestApplicationOptions extends Pick<
  ApplicationOptions,
  'overrides' | 'extraModules' | 'logger'
> {
  environment?: EnvironmentVariables;
}

/** Starts the application on a database of its own. Scheduled jobs do not run. */
export async function createTestApplication({
  environment,
  overrides = [],
  extraModules,
  logger = new ConsoleLogger({ logLevels: ['error'] }),
}: TestApplicationOptions = {}): Promise<TestApplication> {
  const testDatabase = await createTestDatabase();
  const clock = new TestClock();
  try {
    const nest = await createApplication({
      environment: parseEnvironment(environmentSchema, {
        DATABASE_URL: testDatabase.url,
        DATABASE_POOL_SIZE: '5',
        SMTP_URL: 'smtp://smtp.invalid',
        MAIL_FROM: 'Deftera <no-reply@deftera.test>',
        RATE_LIMIT_PER_MINUTE: '100000',
        ...environment,
      }),
      overrides: [{ provide: Clock, useValue: clock }, ...overrides],
      extraModules,
      logger,
    });
    await nest.listen(0, '127.0.0.1');
    const url = await nest.getUrl();
    return {
      nest,
      url,
      api: supertest.agent(url),
      database: nest.get<Database>(DATABASE),
      databaseUrl: testDatabase.url,
      clock,
      close: async () => {
        await nest.close();
        await testDatabase.drop();
      },
    };
  } catch (error) {
    await testDatabase.drop();
    throw error;
  }
}
