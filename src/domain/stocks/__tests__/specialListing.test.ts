import { listSpecialListings } from '../specialListing';

test.each([
  ['ETF', 'KODEX 200', []],
  ['ETF', 'KODEX 레버리지', ['leveraged']],
  ['ETF', 'KODEX 200선물인버스2X', ['inverse', 'leveraged']],
  ['ETF', 'KODEX CD금리액티브(합성)', ['moneyMarket']],
  ['ETF', 'TIGER CD1년금리액티브(합성)', ['moneyMarket']],
  ['ETF', 'KODEX 머니마켓액티브', ['moneyMarket']],
  ['ETF', 'KODEX 미국머니마켓액티브', []],
  ['ETF', 'ACE 미국달러SOFR금리(합성)', []],
  ['ETF', '마이티 바이오시밀러&CDMO액티브', []],
  ['KOSDAQ', '삼성스팩10호', ['spac']],
  ['KOSDAQ', '교보16호스팩', ['spac']],
  ['KOSDAQ', '에스케이증권제14호기업인수목적', ['spac']],
  ['KOSDAQ', '아스팩오일', []],
])('%s %s is %j', (market, nameKo, expected) => {
  expect(listSpecialListings({ market, nameKo })).toEqual(expected);
});
