export * from './candle';
export { applyIncrement, buildCandleSet, selectIncrement, trimCandleSet } from './candleSet';
export { normalizeCandles } from './normalizeCandles';
export { resampleCandles } from './resampleCandles';
