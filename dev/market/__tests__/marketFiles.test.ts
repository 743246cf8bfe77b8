import { readCandleFile, readStockFile } from '../marketFiles';
import { CANDLE_HEADER, setUpDataDirectory, STOCK_HEADER } from './dataDirectory';

const directory = setUpDataDirectory();

describe('readStockFile', () => {
  const STOCK_LINE = '001230,가람전자,Garam,KOSPI,,1500000,true';
  const CONTENT = `${STOCK_HEADER}\n${STOCK_LINE}\n`;

  test.each([
    ['no deviation', CONTENT],
    ['a BOM and CRLF', `\uFEFF${CONTENT.replaceAll('\n', '\r\n')}`],
    ['empty rows', `\n${CONTENT},,,,,,\n\n`],
    ['spaces around fields', CONTENT.replaceAll(',', ' , ')],
    ['a title row', `종목 목록,,,,,,\n${CONTENT}`],
    ['semicolons', CONTENT.replaceAll(',', ';')],
    ['tabs', CONTENT.replaceAll(',', '\t')],
    [
      'other letter case',
      CONTENT.replace('nameKo', 'NAMEKO').replace('KOSPI', 'kospi').replace('true', 'TRUE'),
    ],
    ['a code without leading zeros', CONTENT.replace('001230', '1230')],
    ['a grouped number', CONTENT.replace('1500000', '"1,500,000"')],
    ['decomposed Hangul', CONTENT.normalize('NFD')],
    ['another column order', CONTENT.replace(/^(\w+),(.*)$/gm, '$2,$1')],
  ])('reads a file with %s', (_description, content) => {
    directory.writeStocks(content);
    expect(readStockFile(directory.path)).toEqual([
      {
        code: '001230',
        nameKo: '가람전자',
        nameEn: 'Garam',
        market: 'KOSPI',
        sector: null,
        marketCap: 1_500_000,
        listed: true,
      },
    ]);
  });

  test.each([
    ['code', '001230', '../etc'],
    ['nameKo', '가람전자', ''],
    ['market', 'KOSPI', 'KONEX'],
    ['marketCap', '1500000', '150만'],
    ['listed', 'true', 'maybe'],
  ])('names the file, line and value of an invalid %s', (column, validText, invalidText) => {
    directory.writeStocks(CONTENT.replace(validText, invalidText));
    expect(() => readStockFile(directory.path)).toThrow(
      new RegExp(`stocks.csv, line 2: ${column} must be .*, but is "${invalidText}"`),
    );
  });

  test.each([
    ['line 1: the header must have one listed column', CONTENT.replace('listed', 'active')],
    ['line 1: the header must have one code column', ''],
    ['line 2: the row must have 7 fields', CONTENT.replace('Garam', 'Garam Co.,Ltd.')],
    ['line 2: code 001230 is repeated', CONTENT + STOCK_LINE],
    ['stocks.csv has no stock rows', STOCK_HEADER],
    ['not valid for encoding utf-8', Buffer.from([0xb0, 0xa1])],
  ])('reports "%s"', (expectedMessage, content) => {
    directory.writeStocks(content);
    expect(() => readStockFile(directory.path)).toThrow(expectedMessage);
  });
});

describe('readCandleFile', () => {
  function readLines(...lines) {
    directory.writeCandles('001230', [CANDLE_HEADER, ...lines].join('\n'));
    return readCandleFile(directory.path, '001230');
  }

  test('returns candles oldest first, not normalized, with ISO dates', () => {
    expect(readLines('2026/11/5,10,12.5,9,11,300', '2026-11-06,0,0,0,11,0')).toEqual([
      { date: '2026-11-05', open: 10, high: 12.5, low: 9, close: 11, volume: 300 },
      { date: '2026-11-06', open: 0, high: 0, low: 0, close: 11, volume: 0 },
    ]);
  });

  test.each(['', '-', 'N/A', '-5', '0x10', 'Infinity', '1e999'])(
    'rejects a close of %j',
    (text) => {
      expect(() => readLines('2026-11-05,1,1,1,1,1', `2026-11-06,1,1,1,${text},1`)).toThrow(
        new RegExp(`001230.csv.gz, line 3: close must be .*, but is "${text}"`),
      );
    },
  );

  test.each(['2026-11-05', '2026-11-06'])('rejects %s after 2026-11-06', (date) => {
    expect(() => readLines('2026-11-06,1,1,1,1,1', `${date},1,1,1,1,1`)).toThrow(
      'line 2: dates must be in ascending order',
    );
  });

  test.each(['1.234', '1,234'])('rejects the ambiguous %s between semicolons', (text) => {
    directory.writeCandles(
      '001230',
      `${CANDLE_HEADER.replaceAll(',', ';')}\n2026-11-06;1;1;1;${text};1`,
    );
    expect(() => readCandleFile(directory.path, '001230')).toThrow(`line 2: ${text} is ambiguous`);
  });
});
