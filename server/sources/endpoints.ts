/** The base URL of each host, without a trailing slash. */
export const LIVE_ENDPOINTS = {
  naverStocks: 'https://m.stock.naver.com',
  naverChart: 'https://api.stock.naver.com',
  naverPolling: 'https://polling.finance.naver.com',
  naverFinance: 'https://finance.naver.com',
  naverSearch: 'https://ac.stock.naver.com',
  yahoo: 'https://query1.finance.yahoo.com',
  krx: 'https://data.krx.co.kr',
};

export type SourceEndpoints = typeof LIVE_ENDPOINTS;
