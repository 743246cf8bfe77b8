/** A failed fetch. `message` names the source and the cause, and is safe to send to a client. */
export class SourceError extends Error {
  constructor(
    readonly source: string,
    /** The HTTP status; null when no response arrived. */
    readonly status: number | null,
    reason: string,
  ) {
    super(`${source} failed${status === null ? '' : ` with HTTP ${status}`}: ${reason}`);
    this.name = 'SourceError';
  }
}
