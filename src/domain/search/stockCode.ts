import { STOCK_CODE_PATTERN } from '../stocks/stock';

const EXCHANGE_PREFIX = /^(?:(?:KRX|KOSPI|KOSDAQ):)?A?/;
/** Also matches the partly typed `.` and `.K`. */
const EXCHANGE_SUFFIX = /\.(?:K[SQ]?)?$/;

/** Returns `text` in the canonical spelling of a code. The result may be no code, or part of one. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(EXCHANGE_PREFIX, '')
    .replace(EXCHANGE_SUFFIX, '');
}

/** Returns `005930` for `A005930`, `005930.KS` or `KRX:005930`; null if `text` is no whole code. */
export function parseStockCode(text: string): string | null {
  const code = normalizeCode(text);
  return STOCK_CODE_PATTERN.test(code) ? code : null;
}

/** Returns the first word of `text` that is a code, as in `삼성전자(005930)`; '' if none is. */
export function extractStockCode(text: string): string {
  const words = text.normalize('NFKC').split(/[\s()[\]]+/);
  return words.map(parseStockCode).find((code) => code !== null) ?? '';
}
