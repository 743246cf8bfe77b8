import { z } from 'zod';

const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** Returns the stored text of `data`, tagged with the schema version. */
export function serializeEnvelope(data: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

/** Returns the unvalidated data in `text`. Throws on invalid JSON or an unknown schema version. */
export function parseEnvelope(text: string): unknown {
  return envelopeSchema.parse(JSON.parse(text)).data;
}
