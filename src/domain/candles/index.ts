export * from './candle';
