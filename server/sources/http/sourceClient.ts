import pRetry, { AbortError } from 'p-retry';
import type { SourcePolicy } from '../policies';
import { SourceError } from '../SourceError';
import type { Cooldown } from './cooldown';
import { getBlockReason, parseResponse, type ResponseSchemas } from './parseResponse';
import type { RateLimiter, RequestPriority } from './rateLimiter';
import { sendRequest, type HttpRequest, type SourceHost } from './sendRequest';

interface JsonRequest<Body> extends HttpRequest {
  schemas: ResponseSchemas<Body>;
  priority: RequestPriority;
}

/** Calls one host within its provider's policy. */
export interface SourceClient extends SourceHost {
  fetchJson<Body>(request: JsonRequest<Body>): Promise<Body>;
}

interface SourceClientOptions {
  host: SourceHost;
  policy: SourcePolicy;
  rateLimiter: RateLimiter;
  cooldown: Cooldown;
}

function isTransient(error: unknown): boolean {
  return error instanceof SourceError && (error.status === null || error.status >= 500);
}

export function createSourceClient(options: SourceClientOptions): SourceClient {
  const { host, policy, rateLimiter, cooldown } = options;

  async function acquirePermit(priority: RequestPriority): Promise<void> {
    if (rateLimiter.isQueueFull(priority)) {
      throw new SourceError(host.name, null, `the ${priority} request queue is full`);
    }
    await rateLimiter.acquirePermit(priority, async () => {
      await cooldown.loadEndTime();
      cooldown.assertInactive();
    });
    // Another request can be blocked while this one waits for its permit.
    cooldown.assertInactive();
  }

  /** Wraps every error that must not be retried in an `AbortError`, which p-retry unwraps. */
  async function runAttempt<Body>(
    request: JsonRequest<Body>,
    attemptNumber: number,
  ): Promise<Body> {
    await acquirePermit(request.priority).catch((error: Error) => {
      throw new AbortError(error);
    });
    let blockReason: string | null = null;
    try {
      const response = await sendRequest(host, request, policy.timeoutMs);
      blockReason = getBlockReason(response);
      if (blockReason) throw new SourceError(host.name, response.status, blockReason);
      return parseResponse(host.name, response, request.schemas);
    } catch (error) {
      if (isTransient(error) && attemptNumber <= policy.retryCount) throw error;
      if (blockReason || policy.treatsFailureAsBlock) await cooldown.startPeriod(policy.cooldownMs);
      throw new AbortError(error as Error);
    }
  }

  return {
    ...host,
    fetchJson: (request) =>
      pRetry((attemptNumber) => runAttempt(request, attemptNumber), {
        retries: policy.retryCount,
        minTimeout: policy.retryDelayMs,
      }),
  };
}
