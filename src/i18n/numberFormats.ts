// Hermes on iOS lacks Intl's compact notation and sign display, so these formats are written out.
import type { Language } from '@/src/domain';

/** Stands for a value that is not known. */
export const UNKNOWN_VALUE = '—';

interface AmountUnit {
  size: number;
  suffix: string;
}

function createUnits(step: number, suffixes: string[]): AmountUnit[] {
  return suffixes.map((suffix, index) => ({ size: step ** index, suffix }));
}

/** From smallest to largest. */
const AMOUNT_UNITS: Record<Language, AmountUnit[]> = {
  ko: createUnits(1e4, ['', '만', '억', '조']),
  en: createUnits(1e3, ['', 'K', 'M', 'B', 'T']),
  ja: createUnits(1e4, ['', '万', '億', '兆']),
  zh: createUnits(1e4, ['', '万', '亿', '万亿']),
};
const WON_SUFFIXES = { ko: '원', ja: 'ウォン', zh: '韩元' };
const SHARE_SUFFIXES: Record<Language, string> = { ko: '주', en: ' shares', ja: '株', zh: '股' };

/** Rounds half away from zero on the decimal value: `toFixed` alone turns 1.005 into 1.00. */
export function roundNumber(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(15));
  return (Math.sign(value) * Math.round(scaledMagnitude)) / scale;
}

export function formatNumber(value: number, decimalCount = 0): string {
  const rounded = roundNumber(value, decimalCount);
  const [integerDigits, fractionDigits] = Math.abs(rounded).toFixed(decimalCount).split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${rounded < 0 ? '-' : ''}${groupedDigits}${fractionDigits ? `.${fractionDigits}` : ''}`;
}

/** A value that rounds to zero has no sign. */
export function formatSignedNumber(value: number, decimalCount = 0): string {
  return `${roundNumber(value, decimalCount) > 0 ? '+' : ''}${formatNumber(value, decimalCount)}`;
}

export function formatPercentChange(percent: number): string {
  return `${formatSignedNumber(percent, 2)}%`;
}

/** MACD is in won, so a low-priced stock needs decimals. */
export function formatMacd(value: number): string {
  return formatSignedNumber(value, value !== 0 && Math.abs(value) < 10 ? 2 : 0);
}

function addWonUnit(amount: string, language: Language): string {
  return language === 'en' ? `₩${amount}` : `${amount}${WON_SUFFIXES[language]}`;
}

export function formatPrice(price: number, language: Language): string {
  return addWonUnit(formatNumber(price), language);
}

/** Formats `amount` in the largest unit that it reaches, without trailing decimal zeros. */
function formatInLargestUnit(amount: number, digitCount: number, language: Language): string {
  const rounded = Number(amount.toPrecision(digitCount));
  const units = AMOUNT_UNITS[language];
  const { size, suffix } = units.findLast((unit) => rounded >= unit.size) ?? units[0];
  return formatNumber(rounded / size, 2).replace(/\.?0+$/, '') + suffix;
}

export function formatVolume(shareCount: number, language: Language): string {
  return formatInLargestUnit(Math.round(shareCount), 4, language) + SHARE_SUFFIXES[language];
}

/** Korean and Japanese spell out two units: `1,227조 7,190억원`. */
export function formatMarketCap(marketCap: number, language: Language): string {
  if (language === 'en' || language === 'zh' || marketCap < 1e8) {
    return addWonUnit(formatInLargestUnit(marketCap, 5, language), language);
  }
  const [, , hundredMillion, trillion] = AMOUNT_UNITS[language];
  const hundredMillionCount = Math.round(marketCap / hundredMillion.size);
  const parts = [
    { count: Math.floor(hundredMillionCount / 1e4), suffix: trillion.suffix },
    { count: hundredMillionCount % 1e4, suffix: hundredMillion.suffix },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, suffix }) => formatNumber(count) + suffix);
  return addWonUnit(parts.join(language === 'ko' ? ' ' : ''), language);
}
