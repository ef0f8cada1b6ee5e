import { createHash, randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import {
  DEFAULT_DATABASE_URL,
  hasDatabase,
  replaceDatabaseName,
  withAdminConnection,
} from '../../dev/database.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrations.js';

const SERVER_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function createDatabaseName(): string {
  return `deftera_test_${randomUUID().replaceAll('-', '')}`;
}

function getTemplateName(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const digest = createHash('sha256').update(migrations.map(({ hash }) => hash).join());
  return `deftera_template_${digest.digest('hex').slice(0, 16)}`;
}

/** Migrates under another name first, so that an interrupted run leaves no partial template. */
async function createTemplate(client: pg.Client, templateName: string): Promise<void> {
  const name = createDatabaseName();
  await client.query(`create database ${name}`);
  await migrateDatabase(replaceDatabaseName(SERVER_URL, name));
  await client.query(`alter database ${name} rename to ${templateName}`);
}

/** Takes no lock: a drop waits for a checkpoint, and every other test file would wait behind it. */
async function dropDatabase(name: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(SERVER_URL, 'postgres'));
  await client.connect();
  try {
    await client.query(`drop database ${name} with (force)`);
  } finally {
    await client.end();
  }
}

/** Clones a migrated template. The admin connection's lock makes concurrent test runs safe. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const templateName = getTemplateName();
  const name = createDatabaseName();
  await withAdminConnection(SERVER_URL, async (client) => {
    if (!(await hasDatabase(client, templateName))) {
      await createTemplate(client, templateName);
    }
    await client.query(`create database ${name} template ${templateName}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  return { url: replaceDatabaseName(SERVER_URL, name), drop: () => dropDatabase(name) };
}
