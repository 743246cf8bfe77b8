import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { parseField, type FieldType } from './fieldTypes';

const DELIMITER_PATTERN = /[,;\t]/;
const EMPTY_ROW_PATTERN = /^[\s,;]*$/;
/** Locales that separate fields with semicolons swap the decimal and grouping separators. */
const AMBIGUOUS_NUMBER_PATTERN = /^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/;

export type FieldReader = <Value>(column: string, type: FieldType<Value>) => Value;

function createLocatedError(location: string, cause: unknown): Error {
  return new Error(`${location}: ${(cause as Error).message}`, { cause });
}

function readLines(filePath: string): string[] {
  try {
    const content = readFileSync(filePath);
    const bytes = filePath.endsWith('.gz') ? gunzipSync(content) : content;
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).split(/\r\n?|\n/);
  } catch (error) {
    throw createLocatedError(filePath, error);
  }
}

function splitFields(line: string, delimiter: string): string[] {
  // csv-parse is several times slower than split, and only a line with quotes needs it.
  return line.includes('"') ? parse(line, { delimiter, trim: true })[0] : line.split(delimiter);
}

/** Skips title rows. Returns 0 when no line names every column, so that line 1 is reported. */
function findHeaderIndex(lines: string[], columns: string[]): number {
  const headerIndex = lines.findIndex((line) =>
    columns.every((column) => line.toLowerCase().includes(column.toLowerCase())),
  );
  return Math.max(0, headerIndex);
}

/** Returns a function that gives access to the fields of a line by their names in `header`. */
function createLineParser(header: string, columns: string[]): (line: string) => FieldReader {
  const delimiter = DELIMITER_PATTERN.exec(header)?.[0] ?? ',';
  const names = splitFields(header, delimiter).map((name) => name.trim().toLowerCase());
  const indexByColumn: Record<string, number> = {};
  for (const column of columns) {
    if (names.filter((name) => name === column.toLowerCase()).length !== 1) {
      throw new Error(
        `the header must have one ${column} column, but is ${JSON.stringify(header)}`,
      );
    }
    indexByColumn[column] = names.indexOf(column.toLowerCase());
  }

  return (line) => {
    const fields = splitFields(line, delimiter);
    if (fields.length !== names.length) {
      throw new Error(`the row must have ${names.length} fields, but is ${JSON.stringify(line)}`);
    }
    const ambiguousNumber =
      delimiter === ';' && fields.find((text) => AMBIGUOUS_NUMBER_PATTERN.test(text));
    if (ambiguousNumber) {
      throw new Error(
        `${ambiguousNumber} is ambiguous between semicolons; save the file with commas`,
      );
    }
    return (column, type) => parseField(column, fields[indexByColumn[column]], type);
  };
}

/**
 * Yields the rows of a UTF-8 CSV file from the last to the first, so that a caller that needs only
 * the latest rows parses no others. An error, also one from `parseRow`, names the file and line.
 */
export function* readRowsInReverse<Row>(
  filePath: string,
  columns: string[],
  parseRow: (readField: FieldReader) => Row,
): Generator<Row> {
  const lines = readLines(filePath);
  const headerIndex = findHeaderIndex(lines, columns);
  let lineIndex = headerIndex;
  try {
    const parseLine = createLineParser(lines[headerIndex], columns);
    for (lineIndex = lines.length - 1; lineIndex > headerIndex; lineIndex--) {
      if (!EMPTY_ROW_PATTERN.test(lines[lineIndex])) yield parseRow(parseLine(lines[lineIndex]));
    }
  } catch (error) {
    throw createLocatedError(`${filePath}, line ${lineIndex + 1}`, error);
  }
}
