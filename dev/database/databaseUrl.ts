const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pyojeong';

/** Returns `DATABASE_URL`, or the default of development and tests. */
export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURI(databaseName);
  return url.href;
}

/** Returns `HOST:PORT/DATABASE`, without credentials or parameters. */
export function formatDatabaseAddress(databaseUrl: string): string {
  const { host, pathname } = new URL(databaseUrl);
  return host + pathname;
}
