import { databaseEnvironmentSchema, parseEnvironment } from './config/environment.js';
import { readEnvironmentVariables } from './config/read-environment-variables.js';
import { runEntryPoint } from './config/run-entry-point.js';
import { migrateDatabase } from './database/migrations.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, readEnvironmentVariables());
  await migrateDatabase(DATABASE_URL);
  process.stdout.write('The database schema is up to date.\n');
});
