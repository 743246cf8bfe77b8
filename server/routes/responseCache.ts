import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';

const MAX_CACHE_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_CACHED_RESPONSE_COUNT = 5_000;

interface EncodedBody {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

type BodyBuilder = () => Promise<unknown>;

/** Sends the JSON of `buildBody()`, which must be determined by the JSON of `inputs`. */
type CachedResponseSender = (
  response: Response,
  inputs: unknown,
  buildBody: BodyBuilder,
) => Promise<void>;

function computeDigest(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url');
}

/** Serializing and compressing are most of a large response's cost, so their result is cached. */
export function createResponseCache(): CachedResponseSender {
  const cache = new LRUCache<string, EncodedBody, BodyBuilder>({
    max: MAX_CACHED_RESPONSE_COUNT,
    maxSize: MAX_CACHE_BYTE_COUNT,
    sizeCalculation: ({ json, gzippedJson }) => json.length + gzippedJson.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: buildBody }) => {
      const json = Buffer.from(JSON.stringify(await buildBody()));
      return { json, gzippedJson: await promisify(gzip)(json), etag: `W/"${computeDigest(json)}"` };
    },
  });

  return async (response, inputs, buildBody) => {
    const key = computeDigest(JSON.stringify(inputs));
    const { json, gzippedJson, etag } = await cache.forceFetch(key, { context: buildBody });
    response.type('json').vary('Accept-Encoding').set('ETag', etag);
    if (response.req.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzippedJson);
    } else {
      response.send(json);
    }
  };
}
