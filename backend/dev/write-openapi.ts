import { writeFile } from 'node:fs/promises';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { apiErrorSchema } from '../src/common/api-error.js';
import { environmentSchema, parseEnvironment } from '../src/config/environment.js';
import { createApplication } from '../src/create-application.js';

// Preview mode creates no provider, so nothing connects to these addresses.
const environment = parseEnvironment(environmentSchema, {
  DATABASE_URL: 'postgres://database.invalid',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'no-reply@deftera.test',
});
const application = await createApplication({ environment, preview: true, logger: ['error'] });

const configuration = new DocumentBuilder()
  .setTitle('Deftera API')
  .setVersion('1')
  .setOpenAPIVersion('3.1.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'An error.',
    standardSchema: apiErrorSchema,
  })
  .build();
const document = SwaggerModule.createDocument(application, configuration);

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
await application.close();
