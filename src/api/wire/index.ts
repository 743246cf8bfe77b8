export * from './batch';
export * from './candleColumns';
export * from './stock';
