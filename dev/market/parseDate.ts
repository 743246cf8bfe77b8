const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** `01/02/2026` and two-digit years are absent because their field order is ambiguous. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.년 ]+(?<month>\d\d?)[-/.월 ]+(?<day>\d\d?)[.일]?(?:[T ]0?0:00(?::00)?)?$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>[a-z]{3})[a-z]*\.? +(?<day>\d\d?),? +(?<year>\d{4})$/i,
  /^(?<day>\d\d?)[- ]+(?<month>[a-z]{3})[a-z]*[-., ]+(?<year>\d{4})$/i,
];

/** Millions of candles share a few thousand dates. */
const isoDateByText = new Map<string, string>();

function formatIsoDate({ year, month, day }: Record<string, string>): string | undefined {
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
  // Date.UTC carries an out-of-range day or month over into another month.
  const date = new Date(Date.UTC(Number(year), monthNumber - 1, Number(day)));
  if (date.getUTCMonth() !== monthNumber - 1) return undefined;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns `text` as `YYYY-MM-DD`, or undefined when it is not an unambiguous calendar date. */
export function parseDate(text: string): string | undefined {
  const cachedDate = isoDateByText.get(text);
  if (cachedDate) return cachedDate;
  const fields = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  const isoDate = fields && formatIsoDate(fields);
  if (isoDate) isoDateByText.set(text, isoDate);
  return isoDate;
}
