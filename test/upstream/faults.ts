import type { UpstreamResponse } from './route';

/** A response that replaces the route's own, no response at all, or a destroyed connection. */
export type Fault = UpstreamResponse | 'timeout' | 'disconnect';

/** Synthetic versions of the failures that the real hosts are reported to produce. */
export const FAULTS = {
  logout: { status: 400, body: 'LOGOUT' },
  redirect: { status: 302, headers: { Location: '/naverSearch/ac?q=redirected' } },
  blockPage: { status: 200, body: '<!DOCTYPE html><html><body>KDM 이용 제한 안내</body></html>' },
  forbidden: { status: 403, body: 'Access Denied' },
  tooManyRequests: { status: 429, body: 'Edge: Too Many Requests' },
  serverError: { status: 500, body: 'Internal Server Error' },
} satisfies Record<string, Fault>;
