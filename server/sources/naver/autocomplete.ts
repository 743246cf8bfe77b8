import { z } from 'zod';
import { STOCK_CODE_PATTERN } from '@/src/domain';
import type { SourceClient } from '../http/sourceClient';
import { EXCHANGES, type Exchange } from './market';

const bodySchema = z.object({
  items: z.array(
    z.object({
      code: z.string(),
      name: z.string().trim().min(1),
      typeCode: z.string().nullish(),
      nationCode: z.string().nullish(),
    }),
  ),
});

/** A stock, an ETF or an ETN: the response does not tell them apart. */
interface Suggestion {
  code: string;
  nameKo: string;
  exchange: Exchange;
}

export async function fetchSuggestions(client: SourceClient, query: string): Promise<Suggestion[]> {
  const { items } = await client.fetchJson({
    path: '/ac',
    query: { q: query, target: 'stock' },
    schemas: { 200: bodySchema },
    priority: 'search',
  });
  return items.flatMap(({ code, name, typeCode, nationCode }) => {
    const exchange = EXCHANGES.find((candidate) => candidate === typeCode);
    if (nationCode !== 'KOR' || !exchange || !STOCK_CODE_PATTERN.test(code)) return [];
    return { code, nameKo: name, exchange };
  });
}
