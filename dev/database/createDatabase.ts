import { Client, escapeIdentifier } from 'pg';
import { formatDatabaseAddress, getDatabaseName, replaceDatabaseName } from './databaseUrl';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs `statement` on the `postgres` database of the server that `databaseUrl` names. */
export function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

/** Throws an error that names the address, without the password, if PostgreSQL is unusable. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const databaseName = escapeIdentifier(getDatabaseName(databaseUrl));
      return runAdminStatement(
        databaseUrl,
        `CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`,
      );
    });
  } catch (error) {
    // A refused connection to a host with several addresses has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${formatDatabaseAddress(databaseUrl)} (${message || code}). ` +
        'Start it, or set DATABASE_URL to a running server.',
    );
  }
}
