import { z } from 'zod';
import type { SourceClient } from '../http/sourceClient';

/** In the order of `etfTabCode`, which starts at 1. */
export const ETF_CATEGORIES = [
  '국내 시장지수',
  '국내 업종/테마',
  '국내 파생',
  '해외 주식',
  '원자재',
  '채권',
  '기타',
];

const bodySchema = z.object({
  resultCode: z.literal('success'),
  result: z.object({
    etfItemList: z.array(z.object({ itemcode: z.string(), etfTabCode: z.int() })),
  }),
});

export async function fetchEtfCategories(client: SourceClient): Promise<Map<string, string>> {
  const { result } = await client.fetchJson({
    path: '/api/sise/etfItemList.nhn',
    encoding: 'euc-kr',
    schemas: { 200: bodySchema },
    priority: 'job',
  });
  return new Map(
    result.etfItemList.flatMap(({ itemcode, etfTabCode }) => {
      const category = ETF_CATEGORIES[etfTabCode - 1];
      return category ? [[itemcode, category]] : [];
    }),
  );
}
