export { LIVE_ENDPOINTS, type SourceEndpoints } from './endpoints';
export { createLiveQuoteSource } from './liveQuoteSource';
export type { PolicyOverrides } from './policies';
export type { LiveSourceOptions } from './sourceClients';
