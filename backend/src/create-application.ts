import { StandardSchemaSerializerInterceptor, type NestApplicationOptions } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { AppModule, type AppModuleOptions } from './app.module.js';
import { ApiErrorFilter } from './common/api-error.filter.js';
import { createValidationPipe } from './common/validation.pipe.js';

const MAX_JSON_BODY_SIZE = '2mb';

export type ApplicationOptions = AppModuleOptions &
  Pick<NestApplicationOptions, 'logger' | 'cors' | 'preview'>;

/** The release server, the dev server and the tests all run the application that this returns. */
export async function createApplication(
  options: ApplicationOptions,
): Promise<NestExpressApplication> {
  const { environment, logger, cors, preview } = options;
  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.register(options),
    { logger, cors, preview, bodyParser: false, abortOnError: false },
  );
  application.set('trust proxy', environment.TRUST_PROXY);
  application.set('etag', false);
  application.use(helmet(), compression());
  application.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  application.useGlobalFilters(new ApiErrorFilter());
  application.useGlobalPipes(createValidationPipe());
  application.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(new Reflector()));
  return application;
}
