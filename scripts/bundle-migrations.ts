// A phone has no access to the migration files, so their statements ship as one JSON module.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'lib/database/migrations' });
const statementLists = migrations.map(({ sql }) => sql.map((statement) => statement.trim()));

writeFileSync(
  'lib/database/migrations.generated.json',
  `${JSON.stringify(statementLists, null, 2)}\n`,
);
