import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing, runAdminStatement } from '@/dev/database/createDatabase';
import { getDevDatabaseUrl, replaceDatabaseName } from '@/dev/database/databaseUrl';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns a unique database that does not exist yet, for a dev server to create. */
export function reserveTestDatabase(): TestDatabase {
  const name = `pyojeong_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  return {
    url,
    drop: () => runAdminStatement(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** Runs node-pg-migrate's command, since Jest cannot load that ES module. */
export async function migrateTestDatabase(url: string, migrationCount?: number): Promise<void> {
  const command = ['node_modules/node-pg-migrate/bin/node-pg-migrate.js', 'up'];
  if (migrationCount) command.push(String(migrationCount));
  await promisify(execFile)(process.execPath, [...command, '--migrations-dir=server/migrations'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, DATABASE_URL: url },
  });
}

/** Creates a temporary database with the first `migrationCount` migrations, or all of them. */
export async function createTestDatabase(migrationCount?: number): Promise<TestDatabase> {
  const database = reserveTestDatabase();
  await createDatabaseIfMissing(database.url);
  await migrateTestDatabase(database.url, migrationCount);
  return database;
}
