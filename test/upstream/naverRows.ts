import { isFund, type UpstreamMarket, type UpstreamStock } from './market';

export function getExchange(stock: UpstreamStock): string {
  return isFund(stock) ? 'KOSPI' : stock.market;
}

export function buildIdentityRow(stock: UpstreamStock) {
  return {
    itemCode: stock.code,
    stockName: stock.nameKo,
    stockEndType: isFund(stock) ? stock.market.toLowerCase() : 'stock',
  };
}

function formatNumber(value: number | null | undefined): string {
  return String(value ?? '');
}

function buildQuoteFields(market: UpstreamMarket, stock: UpstreamStock) {
  const candle = stock.candles.at(-1);
  const close = candle?.close ?? 0;
  const basePrice = stock.basePrice ?? stock.candles.at(-2)?.close ?? close;
  const change = market.status === 'PREOPEN' ? 0 : close - basePrice;
  return {
    tradableStatus: stock.status === 'halted' ? 'halt' : 'tradable',
    marketStatus: market.status,
    localTradedAt: candle && `${candle.date}T${market.quoteTime}:00+09:00`,
    closePriceRaw: formatNumber(candle?.close),
    compareToPreviousClosePriceRaw: formatNumber(candle && change),
    fluctuationsRatio: candle ? ((100 * change) / basePrice).toFixed(2) : '-',
    accumulatedTradingVolumeRaw: formatNumber(candle?.volume),
  };
}

export function buildDirectoryRow(market: UpstreamMarket, stock: UpstreamStock) {
  return {
    ...buildIdentityRow(stock),
    ...buildQuoteFields(market, stock),
    marketValueRaw: formatNumber(stock.marketCap),
    ...stock.rowOverrides,
  };
}

export function buildPollingRow(market: UpstreamMarket, stock: UpstreamStock) {
  const candle = stock.candles.at(-1);
  const quoteFields = buildQuoteFields(market, stock);
  return {
    itemCode: stock.code,
    ...quoteFields,
    fluctuationsRatioRaw: quoteFields.fluctuationsRatio,
    openPriceRaw: formatNumber(candle?.open),
    highPriceRaw: formatNumber(candle?.high),
    lowPriceRaw: formatNumber(candle?.low),
    marketValueFullRaw: formatNumber(stock.marketCap),
    ...stock.rowOverrides,
  };
}
