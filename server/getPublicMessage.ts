import { SourceError } from './sources/SourceError';

/** Returns a message that is safe in a response: other errors can name the database's address. */
export function getPublicMessage(error: unknown): string {
  return error instanceof SourceError ? error.message : 'Internal server error';
}
