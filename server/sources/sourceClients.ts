import type { Clock } from '../clock';
import type { CooldownStore } from './CooldownStore';
import type { SourceEndpoints } from './endpoints';
import { createCooldown } from './http/cooldown';
import { createRateLimiter } from './http/rateLimiter';
import { createSourceClient, type SourceClient } from './http/sourceClient';
import { DEFAULT_POLICIES, type PolicyOverrides, type Provider } from './policies';

export interface LiveSourceOptions {
  endpoints: SourceEndpoints;
  cooldownStore: CooldownStore;
  /** Keeps the processes that share it within one rate. Without it, the rate is per process. */
  acquireSharedPermit?(provider: Provider, intervalMs: number): Promise<void>;
  clock: Clock;
  policies?: PolicyOverrides;
}

export type SourceClients = Record<keyof SourceEndpoints, SourceClient>;

/**
 * A provider's hosts share its rate, but each has its own cooldown: a user's query that the search
 * host answers with 403 must not stop ingestion.
 */
function createClientFactory(
  provider: Provider,
  { cooldownStore, acquireSharedPermit, clock, policies }: LiveSourceOptions,
): (name: string, baseUrl: string) => SourceClient {
  const policy = { ...DEFAULT_POLICIES[provider], ...policies?.[provider] };
  const rateLimiter = createRateLimiter(policy.requestIntervalMs, async () =>
    acquireSharedPermit?.(provider, policy.requestIntervalMs),
  );
  return (name, baseUrl) =>
    createSourceClient({
      host: { name, baseUrl },
      policy,
      rateLimiter,
      cooldown: createCooldown(name, cooldownStore, clock),
    });
}

export function createSourceClients(options: LiveSourceOptions): SourceClients {
  const { endpoints } = options;
  const createNaverClient = createClientFactory('naver', options);
  const createYahooClient = createClientFactory('yahoo', options);
  const createKrxClient = createClientFactory('krx', options);
  return {
    naverStocks: createNaverClient('Naver stocks', endpoints.naverStocks),
    naverChart: createNaverClient('Naver chart', endpoints.naverChart),
    naverPolling: createNaverClient('Naver polling', endpoints.naverPolling),
    naverFinance: createNaverClient('Naver finance', endpoints.naverFinance),
    naverSearch: createNaverClient('Naver search', endpoints.naverSearch),
    yahoo: createYahooClient('Yahoo', endpoints.yahoo),
    krx: createKrxClient('KRX', endpoints.krx),
  };
}
