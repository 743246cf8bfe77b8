import { ETF_CATEGORIES } from '@/server/sources/naver/etfCategories';
import { isFund, type UpstreamMarket, type UpstreamStock } from './market';
import { buildDirectoryRow, buildIdentityRow, buildPollingRow, getExchange } from './naverRows';
import type { Route, RouteInput, UpstreamResponse } from './route';

const MAX_PAGE_SIZE = 100;
const MAX_POLLING_CODE_COUNT = 1000;
const MAX_SUGGESTION_COUNT = 10;
const FUND_GROUP_NUMBER = 25;
const FIRST_INDUSTRY_NUMBER = 261;

function buildPage(
  market: UpstreamMarket,
  stocks: UpstreamStock[],
  { parameters }: RouteInput,
): UpstreamResponse {
  const page = Number(parameters.page);
  const pageSize = Number(parameters.pageSize);
  if (pageSize > MAX_PAGE_SIZE) return { status: 400 };
  const rows = stocks
    .slice((page - 1) * pageSize, page * pageSize)
    .map((stock) => buildDirectoryRow(market, stock));
  return {
    body: { stocks: rows, totalCount: stocks.length, page, pageSize, marketStatus: market.status },
  };
}

function listIndustries(market: UpstreamMarket) {
  const stocks = market.getListedStocks();
  const companies = stocks.filter((stock) => !isFund(stock));
  const names = [...new Set(companies.flatMap((stock) => stock.sector ?? []))];
  return [
    ...names.map((name, index) => ({
      no: FIRST_INDUSTRY_NUMBER + index,
      name,
      members: companies.filter((stock) => stock.sector === name),
    })),
    { no: FUND_GROUP_NUMBER, name: '기타', members: stocks.filter(isFund) },
  ];
}

export const NAVER_ROUTES = {
  directory: {
    path: '/naverStocks/api/stocks/marketValue/:target',
    buildResponse(market, input) {
      const stocks = market
        .getListedStocks()
        .filter((stock) => getExchange(stock) === input.target);
      return buildPage(market, stocks, input);
    },
  },
  industries: {
    path: '/naverStocks/api/stocks/industry',
    buildResponse: (market) => ({
      body: { groups: listIndustries(market).map(({ no, name }) => ({ no, name })) },
    }),
  },
  industryMembers: {
    path: '/naverStocks/api/stocks/industry/:target',
    buildResponse(market, input) {
      const industry = listIndustries(market).find(({ no }) => no === Number(input.target));
      return buildPage(market, industry?.members ?? [], input);
    },
  },
  integration: {
    path: '/naverStocks/api/stock/:target/integration',
    buildResponse(market, { target }) {
      const stock = market.findListedStock(target);
      return stock
        ? { body: buildIdentityRow(stock) }
        : { status: 409, body: { code: 'StockConflict' } };
    },
  },
  etfList: {
    path: '/naverFinance/api/sise/etfItemList.nhn',
    buildResponse(market) {
      // Without names the body is ASCII, and so also valid EUC-KR.
      const etfItemList = market
        .getListedStocks()
        .filter((stock) => stock.market === 'ETF')
        .map(({ code, sector }) => ({
          itemcode: code,
          etfTabCode: ETF_CATEGORIES.indexOf(sector ?? '') + 1,
        }));
      return { body: { resultCode: 'success', result: { etfItemList } } };
    },
  },
  dayChart: {
    path: '/naverChart/chart/domestic/item/:target/day',
    buildResponse(market, { target, parameters }) {
      const startDate = parameters.startDateTime.slice(0, 8);
      const endDate = parameters.endDateTime.slice(0, 8);
      const bars = (market.findStock(target)?.candles ?? []).map((candle) => ({
        localDate: candle.date.replaceAll('-', ''),
        openPrice: candle.open,
        highPrice: candle.high,
        lowPrice: candle.low,
        closePrice: candle.close,
        accumulatedTradingVolume: candle.volume,
      }));
      return {
        body: bars.filter(({ localDate }) => localDate >= startDate && localDate <= endDate),
      };
    },
  },
  polling: {
    path: '/naverPolling/api/realtime/domestic/stock/:target',
    buildResponse(market, { target }) {
      const codes = target.split(',');
      if (codes.length > MAX_POLLING_CODE_COUNT) return { status: 400 };
      const stocks = codes.flatMap((code) => market.findListedStock(code) ?? []);
      return { body: { datas: stocks.map((stock) => buildPollingRow(market, stock)) } };
    },
  },
  autocomplete: {
    path: '/naverSearch/ac',
    buildResponse(market, { parameters: { q: query } }) {
      const items = market
        .getListedStocks()
        .filter(({ code, nameKo }) => code === query || nameKo.includes(query))
        .slice(0, MAX_SUGGESTION_COUNT)
        .map((stock) => ({
          code: stock.code,
          name: stock.nameKo,
          typeCode: getExchange(stock),
          nationCode: 'KOR',
        }));
      return { body: { query, items } };
    },
  },
} satisfies Record<string, Route>;
