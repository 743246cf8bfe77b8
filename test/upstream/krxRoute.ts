import { isFund, type UpstreamStock } from './market';
import type { Route } from './route';

function buildRow({ code, nameKo, nameEn }: UpstreamStock) {
  return { ISU_SRT_CD: code, ISU_ABBRV: nameKo, ISU_ENG_NM: nameEn ?? '' };
}

export const KRX_ROUTE: Route = {
  method: 'post',
  path: '/krx/comm/bldAttendant/getJsonData.cmd',
  buildResponse(market, { parameters }) {
    const stocks = market.getListedStocks();
    const body = {
      'dbms/MDC/STAT/standard/MDCSTAT01901': {
        OutBlock_1: stocks.filter((stock) => !isFund(stock)).map(buildRow),
      },
      'dbms/MDC/STAT/standard/MDCSTAT04601': {
        output: stocks.filter((stock) => stock.market === 'ETF').map(buildRow),
      },
    }[parameters.bld];
    return { status: body ? 200 : 400, headers: { 'Content-Type': 'text/html' }, body };
  },
};
