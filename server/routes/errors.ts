import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { getPublicMessage } from '../getPublicMessage';
import { SourceError } from '../sources/SourceError';

const RETRY_AFTER_SECONDS = 1;

/** A refused request. `message` names the cause and is sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  return new HttpError(error instanceof SourceError ? 502 : 500, getPublicMessage(error));
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { status, message } = convertToHttpError(error);
    if (status === 500) logger.error({ err: error, path: request.path }, 'Request failed');
    if (status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
    response.status(status).set('Cache-Control', 'no-store').json({ error: message });
  };
}
