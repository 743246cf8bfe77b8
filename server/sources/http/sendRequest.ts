import packageJson from '@/package.json';
import { SourceError } from '../SourceError';

const USER_AGENT = `Mozilla/5.0 (compatible; ${packageJson.name}/${packageJson.version})`;

export interface SourceHost {
  /** Identifies the host in error messages and in the `CooldownStore`. */
  name: string;
  baseUrl: string;
}

export interface HttpRequest {
  path: string;
  query?: Record<string, string>;
  /** The body of a POST; without it the request is a GET. */
  form?: Record<string, string>;
  headers?: Record<string, string>;
  /** The encoding of the response body; the default is UTF-8. */
  encoding?: string;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Sends `request` once and follows no redirect. Rejects only when no whole response arrived. */
export async function sendRequest(
  host: SourceHost,
  request: HttpRequest,
  timeoutMs: number,
): Promise<HttpResponse> {
  const url = new URL(host.baseUrl + request.path);
  url.search = new URLSearchParams(request.query).toString();
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method: request.form ? 'POST' : 'GET',
      body: request.form && new URLSearchParams(request.form),
      headers: { 'User-Agent': USER_AGENT, ...request.headers },
      redirect: 'manual',
      signal,
    });
    const body = new TextDecoder(request.encoding).decode(await response.arrayBuffer());
    return { status: response.status, body };
  } catch (error) {
    if (signal.aborted) throw new SourceError(host.name, null, `timeout after ${timeoutMs} ms`);
    const errorCode = (error as { cause?: { code?: string } }).cause?.code ?? 'unknown';
    throw new SourceError(host.name, null, `connection error (${errorCode})`);
  }
}
