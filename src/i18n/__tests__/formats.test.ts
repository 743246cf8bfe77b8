import { formatDate, formatMonthDay, formatYearMonth } from '../dateFormats';
import { describeDrawdown } from '../drawdownText';
import { formatScore } from '../formatScore';
import { formatMarketCap, formatPercentChange, formatPrice, formatVolume } from '../numberFormats';
import { describeChange, formatQuoteTime } from '../quoteText';
import { createTranslator } from '../translator';

const korean = createTranslator('ko');

test.each([
  [formatPrice, 1_821_000, ['1,821,000원', '₩1,821,000', '1,821,000ウォン', '1,821,000韩元']],
  [
    formatMarketCap,
    1227.719e12,
    ['1,227조 7,190억원', '₩1,227.7T', '1,227兆7,190億ウォン', '1,227.7万亿韩元'],
  ],
  [formatMarketCap, 3500e8, ['3,500억원', '₩350B', '3,500億ウォン', '3,500亿韩元']],
  [formatMarketCap, 9999.99e8, ['1조원', '₩1T', '1兆ウォン', '1万亿韩元']],
  [formatVolume, 14_230_000, ['1,423만주', '14.23M shares', '1,423万株', '1,423万股']],
  [formatVolume, 99_999_999, ['1억주', '100M shares', '1億株', '1亿股']],
  [formatVolume, 100, ['100주', '100 shares', '100株', '100股']],
  [formatDate, '2027-01-07', ['2027.01.07', 'Jan 7, 2027', '2027年1月7日', '2027年1月7日']],
  [formatMonthDay, '2026-12-01', ['12월 1일', 'Dec 1', '12月1日', '12月1日']],
  [formatYearMonth, '2026-06', ['2026년 6월', 'Jun 2026', '2026年6月', '2026年6月']],
])('%p formats %p in ko, en, ja and zh', (format, value, expected) => {
  expect(['ko', 'en', 'ja', 'zh'].map((language) => format(value, language))).toEqual(expected);
});

test.each([
  [1.25, '+1.25%'],
  [-0.8, '-0.80%'],
  [0, '0.00%'],
  [-0.004, '0.00%'],
  [1.005, '+1.01%'],
  [-1.005, '-1.01%'],
  [1234.5, '+1,234.50%'],
])('a change of %p reads %s', (percent, expected) => {
  expect(formatPercentChange(percent)).toBe(expected);
});

test.each([
  [1.25, '1.25% 상승'],
  [-0.8, '0.80% 하락'],
  [0.001, '보합'],
])('a change of %p is spoken as %s', (percent, expected) => {
  expect(describeChange(percent, korean)).toBe(expected);
});

test.each([
  [-0.671, '-0.67'],
  [-0.4, '-0.40'],
  [-0.396, '-0.396'],
  [-0.002, '-0.002'],
  [1.1978, '+1.198'],
])('the score %p reads %s, inside its own band', (score, expected) => {
  expect(formatScore(score)).toBe(expected);
});

test.each([
  [{ date: '2027-01-07', time: '14:05', session: 'REGULAR' }, '장중 14:05 기준'],
  [{ date: '2027-01-07', time: '17:10', session: 'AFTER_MARKET' }, '애프터마켓 17:10 기준'],
  [{ date: '2027-01-07', time: null, session: 'FINAL' }, '1월 7일 최종가 기준'],
  [{ date: '2027-01-06', time: '14:05', session: 'REGULAR' }, '1월 6일 장중 14:05 기준'],
])('on 2027-01-07 the quote %j reads %s', (quote, expected) => {
  expect(formatQuoteTime(quote, '2027-01-07', korean)).toBe(expected);
});

test.each([
  [0, '지금까지의 최고가 수준이에요.'],
  [23.4, '고점 대비 23.4% 하락했어요.'],
  [100, '고점 대비 99.9% 넘게 하락했어요.'],
])('a drawdown of %p is spoken as %s', (drawdownPct, expected) => {
  expect(describeDrawdown(drawdownPct, 'voice', korean)).toBe(expected);
});
