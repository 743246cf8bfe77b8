import { MARKETS, STOCK_CODE_PATTERN, type Market } from '@/src/domain';
import { parseDate } from './parseDate';

export interface FieldType<Value> {
  /** Completes "must be …" in an error message. */
  description: string;
  /** Returns undefined when `text` is invalid. */
  parseText(text: string): Value | undefined;
}

const PLAIN_NUMBER_PATTERN = /^\d+(?:\.\d+)?(?:e[+-]?\d\d?)?$/i;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;

export const numberField: FieldType<number> = {
  description: 'a non-negative number such as 71500 or 71500.5',
  parseText(text) {
    if (PLAIN_NUMBER_PATTERN.test(text)) return +text;
    return GROUPED_NUMBER_PATTERN.test(text) ? +text.replaceAll(',', '') : undefined;
  },
};

export const dateField: FieldType<string> = {
  description: 'a calendar date in an unambiguous form such as 2026-11-06',
  parseText: parseDate,
};

export const textField: FieldType<string> = {
  description: 'non-empty text',
  parseText: (text) => text.normalize() || undefined,
};

export const codeField: FieldType<string> = {
  description: 'a stock code such as 005930 or 0126Z0',
  parseText(text) {
    // Spreadsheets drop the leading zeros of a numeric code.
    const code = /^\d+$/.test(text) ? text.padStart(6, '0') : text.toUpperCase();
    return STOCK_CODE_PATTERN.test(code) ? code : undefined;
  },
};

export const marketField: FieldType<Market> = {
  description: `one of ${MARKETS.join(', ')}`,
  parseText: (text) => MARKETS.find((market) => market === text.toUpperCase()),
};

export const booleanField: FieldType<boolean> = {
  description: 'true or false',
  parseText: (text) => [true, false].find((value) => String(value) === text.toLowerCase()),
};

/** Returns a field type that also accepts an empty field, as null. */
export function allowEmpty<Value>(type: FieldType<Value>): FieldType<Value | null> {
  return {
    description: `empty or ${type.description}`,
    parseText: (text) => (text === '' ? null : type.parseText(text)),
  };
}

/** Returns the value of `text`, or throws an error that names the field and quotes `text`. */
export function parseField<Value>(name: string, text: string, type: FieldType<Value>): Value {
  const value = type.parseText(text.trim());
  if (value === undefined) {
    throw new Error(`${name} must be ${type.description}, but is ${JSON.stringify(text)}`);
  }
  return value;
}
