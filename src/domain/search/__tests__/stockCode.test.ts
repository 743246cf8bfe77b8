import { parseStockCode } from '..';

test.each([
  ['005930', '005930'],
  [' 005 930 ', '005930'],
  ['００５９３０', '005930'],
  ['0126z0', '0126Z0'],
  ['00088k.ks', '00088K'],
  ['A005930', '005930'],
  ['005930.KS', '005930'],
  ['247540.KQ', '247540'],
  ['KRX:005930', '005930'],
  ['kosdaq: 247540', '247540'],
])('%j is the code %s', (text, expectedCode) => {
  expect(parseStockCode(text)).toBe(expectedCode);
});

test.each(['', '00593', '0059300', 'A00593', 'B005930', 'KRX300', '005930.US', '삼성전자'])(
  '%j is no code',
  (text) => {
    expect(parseStockCode(text)).toBeNull();
  },
);
