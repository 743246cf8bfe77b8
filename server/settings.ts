import { z } from 'zod';

export interface RequestLimits {
  /** For each client address. Korean mobile carriers put many users behind one address. */
  requestsPerMinute: number;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are believed. */
  trustedProxyCount: number;
}

export interface ServerSettings {
  databaseUrl: string;
  port: number;
  limits: RequestLimits;
  /** The pause between two checks for due ingestion work. */
  ingestionIntervalMs: number;
}

export const DEFAULT_LIMITS: RequestLimits = { requestsPerMinute: 6_000, trustedProxyCount: 0 };
const DEFAULT_PORT = 4100;
const INGESTION_INTERVAL_MS = 15_000;

const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  PORT: integerSchema.min(0).max(65_535).default(DEFAULT_PORT),
  REQUESTS_PER_MINUTE: integerSchema.min(1).default(DEFAULT_LIMITS.requestsPerMinute),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(DEFAULT_LIMITS.trustedProxyCount),
});

/** A blank variable counts as unset. Throws an error that names each invalid variable. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
  );
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    limits: {
      requestsPerMinute: data.REQUESTS_PER_MINUTE,
      trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    },
    ingestionIntervalMs: INGESTION_INTERVAL_MS,
  };
}
