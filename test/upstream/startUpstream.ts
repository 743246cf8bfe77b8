import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { urlencoded, type Response } from 'express';
import type { PolicyOverrides, SourceEndpoints } from '@/server/sources';
import type { Fault } from './faults';
import { KRX_ROUTE } from './krxRoute';
import { UpstreamMarket } from './market';
import { NAVER_ROUTES } from './naverRoutes';
import type { Route, RouteInput } from './route';
import { YAHOO_ROUTE } from './yahooRoute';

const ROUTES = { ...NAVER_ROUTES, yahooChart: YAHOO_ROUTE, krxMaster: KRX_ROUTE };

const FAST_POLICY = { requestIntervalMs: 1, retryDelayMs: 1 };
/** For tests of the `timeout` fault only: on a slow machine it can repeat an answered request. */
export const SHORT_TIMEOUT_POLICY = { ...FAST_POLICY, timeoutMs: 3000 };

export type RouteName = keyof typeof ROUTES;

export interface UpstreamRequest extends RouteInput {
  route: RouteName;
  path: string;
  headers: IncomingHttpHeaders;
}

interface FaultScope {
  /** Limits the fault to requests with this `RouteInput.target`, such as a stock code. */
  target?: string;
  /** Limits the fault to this many requests. */
  count?: number;
}

export interface Upstream {
  endpoints: SourceEndpoints;
  /** Short request intervals and retry delays. Cooldowns keep their length and follow the `Clock`. */
  policies: PolicyOverrides;
  market: UpstreamMarket;
  /** Every request so far, in arrival order. */
  requests: UpstreamRequest[];
  getRequests(route: RouteName, target?: string): UpstreamRequest[];
  /** Of several faults that match a request, the earliest applies. */
  injectFault(route: RouteName, fault: Fault, scope?: FaultScope): void;
  clearFaults(): void;
  close(): Promise<void>;
}

function matchesRequest(request: UpstreamRequest, route: RouteName, target?: string): boolean {
  return request.route === route && (target === undefined || request.target === target);
}

function sendOutcome(response: Response, outcome: Fault): void {
  if (outcome === 'timeout') return;
  if (outcome === 'disconnect') response.destroy();
  else
    response
      .status(outcome.status ?? 200)
      .set(outcome.headers ?? {})
      .send(outcome.body);
}

function buildEndpoints(origin: string): SourceEndpoints {
  const hostKeys = Object.values(ROUTES).map(({ path }) => path.split('/')[1]);
  return Object.fromEntries(hostKeys.map((key) => [key, `${origin}/${key}`])) as SourceEndpoints;
}

/** Starts a loopback simulator of Naver, Yahoo and KRX. Its bodies are synthetic, not recorded. */
export async function startUpstream(): Promise<Upstream> {
  const market = new UpstreamMarket();
  const requests: UpstreamRequest[] = [];
  let injections: { route: RouteName; fault: Fault; target?: string; count: number }[] = [];

  function takeFault(request: UpstreamRequest): Fault | undefined {
    const injection = injections.find(
      ({ route, target, count }) => count > 0 && matchesRequest(request, route, target),
    );
    if (injection) injection.count--;
    return injection?.fault;
  }

  const app = express().use(urlencoded());
  for (const [name, route] of Object.entries(ROUTES) as [RouteName, Route][]) {
    app[route.method ?? 'get'](route.path, ({ params, query, body, path, headers }, response) => {
      const target = String(params.target ?? '');
      const request = { route: name, target, parameters: { ...query, ...body }, path, headers };
      requests.push(request);
      sendOutcome(response, takeFault(request) ?? route.buildResponse(market, request));
    });
  }
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    endpoints: buildEndpoints(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    policies: { naver: FAST_POLICY, yahoo: FAST_POLICY, krx: FAST_POLICY },
    market,
    requests,
    getRequests: (route, target) =>
      requests.filter((request) => matchesRequest(request, route, target)),
    injectFault(route, fault, { target, count = Infinity } = {}) {
      injections.push({ route, fault, target, count });
    },
    clearFaults() {
      injections = [];
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
