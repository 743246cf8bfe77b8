import { listSpecialListings, type Analysis, type SpecialListing, type Stock } from '@/src/domain';

type StalenessCause = 'delisted' | 'failed' | 'halted' | 'lagging' | 'notTraded';

/** A reason to read the badge with care. */
type Caution = StalenessCause | SpecialListing | 'lowVolatility';

interface CautionSource {
  stock: Stock;
  analysis: Analysis;
  latestTradingDay: string | null;
  hasFailed: boolean;
}

function findStalenessCause(source: CautionSource): StalenessCause | null {
  const { stock, analysis, latestTradingDay, hasFailed } = source;
  if (!stock.listed) return 'delisted';
  if (hasFailed) return 'failed';
  if (stock.halted) return 'halted';
  if (latestTradingDay === null || analysis.asOf >= latestTradingDay) return null;
  return stock.quote?.date === analysis.asOf ? 'notTraded' : 'lagging';
}

export function listCautions(source: CautionSource): Caution[] {
  const cautions: Caution[] = listSpecialListings(source.stock);
  const isLowVolatility = source.analysis.votes.some(
    (vote) => vote.timeframe === 'D' && vote.rationaleKey === 'lowVolatility',
  );
  if (isLowVolatility && cautions.length === 0) cautions.push('lowVolatility');
  const stalenessCause = findStalenessCause(source);
  return stalenessCause ? [stalenessCause, ...cautions] : cautions;
}
