import type { UpstreamMarket } from './market';

export interface RouteInput {
  /** The variable part of the path: a code, comma-separated codes, an exchange or an industry. */
  target: string;
  /** The query string's parameters and the form's fields. */
  parameters: Record<string, string>;
}

export interface UpstreamResponse {
  /** The default is 200. */
  status?: number;
  headers?: Record<string, string>;
  /** A string or a Buffer is sent unchanged, any other value as JSON. */
  body?: unknown;
}

export interface Route {
  method?: 'post';
  /** An Express path that begins with the host's key in `SourceEndpoints`. */
  path: string;
  buildResponse(market: UpstreamMarket, input: RouteInput): UpstreamResponse;
}
