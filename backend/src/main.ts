import { ConsoleLogger } from '@nestjs/common';
import { environmentSchema, parseEnvironment } from './config/environment.js';
import { readEnvironmentVariables } from './config/read-environment-variables.js';
import { runEntryPoint } from './config/run-entry-point.js';
import { createApplication } from './create-application.js';
import { JobsModule } from './jobs/jobs.module.js';

await runEntryPoint(async () => {
  const environment = parseEnvironment(environmentSchema, readEnvironmentVariables());
  const application = await createApplication({
    environment,
    extraModules: [JobsModule],
    logger: new ConsoleLogger({ json: true }),
  });
  await application.enableShutdownHooks().listen(environment.PORT);
});
