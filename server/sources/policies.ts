import { DAY_MS, MINUTE_MS } from '@/src/domain';

export interface SourcePolicy {
  /** The minimum time between two requests to any of the provider's hosts, retries included. */
  requestIntervalMs: number;
  timeoutMs: number;
  /** Retries after a timeout, a connection error or a 5xx status. */
  retryCount: number;
  /** The delay before the first retry; it doubles for each later one. */
  retryDelayMs: number;
  /** How long a host is not called after it blocked a request. */
  cooldownMs: number;
  /** Whether every request that fails after its retries starts the cooldown. */
  treatsFailureAsBlock: boolean;
}

const BASE_POLICY: SourcePolicy = {
  requestIntervalMs: 1000,
  timeoutMs: 15_000,
  retryCount: 2,
  retryDelayMs: 1000,
  cooldownMs: 15 * MINUTE_MS,
  treatsFailureAsBlock: false,
};

export const DEFAULT_POLICIES = {
  naver: { ...BASE_POLICY, requestIntervalMs: 250 },
  yahoo: BASE_POLICY,
  // KRX must get under 10 requests a day, which a job that repeats a failed fetch would exceed.
  krx: { ...BASE_POLICY, cooldownMs: DAY_MS, treatsFailureAsBlock: true },
};

export type Provider = keyof typeof DEFAULT_POLICIES;
export type PolicyOverrides = Partial<Record<Provider, Partial<SourcePolicy>>>;
