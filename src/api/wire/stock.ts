import { z } from 'zod';
import {
  MARKETS,
  QUOTE_SESSIONS,
  STOCK_CODE_PATTERN,
  type SectorSummary,
  type Stock,
} from '@/src/domain';

export const MAX_SEARCH_QUERY_LENGTH = 100;

const quoteTimeShape = {
  date: z.iso.date(),
  time: z.string().nullable(),
  session: z.enum(QUOTE_SESSIONS),
};

export const stockSchema: z.ZodType<Stock> = z.object({
  code: z.string().regex(STOCK_CODE_PATTERN),
  nameKo: z.string(),
  nameEn: z.string().nullable(),
  market: z.enum(MARKETS),
  sector: z.string().nullable(),
  marketCap: z.number().nullable(),
  listed: z.boolean(),
  halted: z.boolean(),
  quote: z
    .object({ close: z.number(), changePct: z.number().nullable(), ...quoteTimeShape })
    .nullable(),
});

/** The body of `GET /stocks` and `GET /search`. */
export const stockListSchema = z.array(stockSchema);

const sectorSummarySchema: z.ZodType<SectorSummary> = z.object({
  sector: z.string(),
  stockCount: z.number(),
  marketCap: z.number(),
  averageChangePct: z.number().nullable(),
  averageScore: z.number().nullable(),
});

/** The body of `GET /sectors`. `asOf` is the time of the newest quote, if there is one. */
export const sectorsResponseSchema = z.object({
  asOf: z.object(quoteTimeShape).nullable(),
  sectors: z.array(sectorSummarySchema),
});
export type SectorsResponse = z.infer<typeof sectorsResponseSchema>;
