import type { Request } from 'express';
import { z } from 'zod';
import {
  MAX_BATCH_SIZE,
  MAX_SEARCH_QUERY_LENGTH,
  seriesCursorSchema,
  type BatchItem,
} from '@/src/api/wire';
import { parseStockCode } from '@/src/domain';
import { HttpError } from './errors';

const MAX_PARAMETER_LENGTH = MAX_SEARCH_QUERY_LENGTH;

/** A date starts with a four-digit year, since `01/02/2025` and `25.01.02` are ambiguous. */
const SEPARATED_DATE_PATTERN = /^(\d{4})[-./년 ]+(\d\d?)[-./월 ]+(\d\d?)[.일]?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const isoDateSchema = z.iso.date();

function createParameterError(name: string, requirement: string): HttpError {
  return new HttpError(400, `Parameter "${name}" ${requirement}`);
}

/** Returns the trimmed value of a query parameter; null when it is absent or blank. */
function readOptionalText(request: Request, name: string, maxLength: number): string | null {
  const value = request.query[name] ?? '';
  if (typeof value !== 'string') throw createParameterError(name, 'must be given once');
  if (value.includes('\0')) throw createParameterError(name, 'must not contain a NUL character');
  const text = value.trim();
  if (text.length > maxLength) {
    throw createParameterError(name, `must have at most ${maxLength} characters`);
  }
  return text || null;
}

export function readText(
  request: Request,
  name: string,
  maxLength: number = MAX_PARAMETER_LENGTH,
): string {
  const text = readOptionalText(request, name, maxLength);
  if (text === null) throw createParameterError(name, 'is required');
  return text;
}

/** Reads one of the upper-case `choices`, in any case or character width. */
export function readChoice<Choice extends string>(
  request: Request,
  name: string,
  choices: readonly Choice[],
  defaultChoice?: Choice,
): Choice {
  const text = readOptionalText(request, name, MAX_PARAMETER_LENGTH) ?? defaultChoice;
  const choice = choices.find((candidate) => candidate === text?.normalize('NFKC').toUpperCase());
  if (!choice) throw createParameterError(name, `must be one of ${choices.join(', ')}`);
  return choice;
}

export function readStockCode(request: Request, name: string): string {
  const code = parseStockCode(readText(request, name));
  if (!code) throw createParameterError(name, 'must be a six-character code, such as 005930');
  return code;
}

export function readOptionalDate(request: Request, name: string): string | null {
  const text = readOptionalText(request, name, MAX_PARAMETER_LENGTH)?.normalize('NFKC');
  if (!text) return null;
  const match = SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
  if (!match) {
    throw createParameterError(name, 'must be a four-digit year, a month and a day: 2025-01-10');
  }
  const [, year, month, day] = match;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDateSchema.safeParse(date).success) {
    throw createParameterError(name, `is ${date}, which is not a calendar date`);
  }
  return date;
}

function parseBatchItem(text: string): BatchItem | null {
  const [codeText, ...cursorFields] = text.split(':');
  const code = parseStockCode(codeText);
  if (!code) return null;
  if (cursorFields.length === 0) return { code, cursor: null };
  const [revision, lastFinishedDate] = cursorFields;
  const cursor = seriesCursorSchema.safeParse({ revision, lastFinishedDate }).data;
  return cursor && cursorFields.length === 2 ? { code, cursor } : null;
}

/** Reads the result of `formatBatchItems`. Node's limit on the request head bounds its length. */
export function readBatchItems(request: Request, name: string): BatchItem[] {
  const itemTexts = readText(request, name, Infinity).match(/[^,\s]+/g);
  if (!itemTexts) throw createParameterError(name, 'is required');
  if (itemTexts.length > MAX_BATCH_SIZE) {
    throw new HttpError(
      413,
      `Parameter "${name}" has ${itemTexts.length} stocks; the limit is ${MAX_BATCH_SIZE}`,
    );
  }
  return itemTexts.map((text, index) => {
    const item = parseBatchItem(text);
    if (item) return item;
    throw createParameterError(name, `item ${index + 1} must be CODE or CODE:REVISION:YYYY-MM-DD`);
  });
}
