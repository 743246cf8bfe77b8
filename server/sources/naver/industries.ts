import { z } from 'zod';
import type { SourceClient } from '../http/sourceClient';
import { SourceError } from '../SourceError';
import { fetchStockList, PAGE_SIZE } from './stockList';

/** The group 기타, which holds the ETFs and ETNs. */
const FUND_GROUP_NUMBER = 25;

const industrySchema = z.object({ no: z.int(), name: z.string().trim().min(1) });
const listSchema = z.object({ groups: z.array(industrySchema).min(1) });
const memberSchema = z.object({ itemCode: z.string(), stockEndType: z.string() });

type Industry = z.infer<typeof industrySchema>;

export async function fetchIndustries(client: SourceClient): Promise<Industry[]> {
  const { groups } = await client.fetchJson({
    path: '/api/stocks/industry',
    query: { page: '1', pageSize: String(PAGE_SIZE) },
    schemas: { 200: listSchema },
    priority: 'job',
  });
  return groups.filter((group) => group.no !== FUND_GROUP_NUMBER);
}

export async function fetchIndustryCodes(
  client: SourceClient,
  industry: Industry,
): Promise<string[]> {
  const { rows } = await fetchStockList(
    client,
    `/api/stocks/industry/${industry.no}`,
    memberSchema,
  );
  return rows.filter((row) => row.stockEndType === 'stock').map((row) => row.itemCode);
}

export async function fetchStockSectors(client: SourceClient): Promise<Map<string, string>> {
  const sectorsByCode = new Map<string, string>();
  for (const industry of await fetchIndustries(client)) {
    const codes = await fetchIndustryCodes(client, industry);
    for (const code of codes) sectorsByCode.set(code, industry.name);
  }
  if (sectorsByCode.size === 0) throw new SourceError(client.name, 200, 'every industry is empty');
  return sectorsByCode;
}
