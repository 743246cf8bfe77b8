import type { ZodType } from 'zod';
import { SourceError } from '../SourceError';
import type { HttpResponse } from './sendRequest';

/** The schema of the body for each expected HTTP status. */
export type ResponseSchemas<Body> = Partial<Record<number, ZodType<Body>>>;

/** Returns null unless `response` shows that the host refuses this server's requests. */
export function getBlockReason({ status, body }: HttpResponse): string | null {
  if (status === 403) return 'access denied';
  if (status === 429) return 'too many requests';
  if (status === 400 && body.trim() === 'LOGOUT') return 'login required (LOGOUT)';
  // The content type is no evidence: KRX serves its JSON as text/html.
  if (status === 200 && body.trimStart().startsWith('<')) return 'HTML page instead of JSON';
  return null;
}

function parseJson(source: string, { status, body }: HttpResponse): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new SourceError(source, status, 'the body is not JSON');
  }
}

export function parseResponse<Body>(
  source: string,
  response: HttpResponse,
  schemas: ResponseSchemas<Body>,
): Body {
  const { status } = response;
  const schema = schemas[status];
  if (!schema) {
    const isRedirect = status >= 300 && status < 400;
    throw new SourceError(source, status, isRedirect ? 'unexpected redirect' : 'unexpected status');
  }
  const result = schema.safeParse(parseJson(source, response));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new SourceError(source, status, `${['body', ...path].join('.')}: ${message}`);
  }
  return result.data;
}
