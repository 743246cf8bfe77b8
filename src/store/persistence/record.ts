import PQueue from 'p-queue';
import pRetry from 'p-retry';
import type { z } from 'zod';
import type { KeyValueStorage } from '@/src/services/Services';
import type { StoreContext } from '../AppState';
import type { SaveResult } from '../user/UserSlice';
import { parseEnvelope, serializeEnvelope } from './envelope';

const READ_RETRY_OPTIONS = { retries: 2, minTimeout: 50 };

/** A stored value that the user would miss. */
export interface RecordDefinition<Value> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface StoredRecord<Value> {
  readonly defaultValue: Value;
  isLoaded(): boolean;
  getValue(): Value;
  /** Reads the record unless it is loaded. Rejects when the storage cannot be read. */
  loadValue(): Promise<void>;
  /**
   * Saves the result of `update`, after all earlier updates, and only then publishes it. Fails
   * while the record is not loaded, so that unread data is never overwritten.
   */
  updateValue(update: (value: Value) => Value): Promise<SaveResult>;
}

/** Validates `value` first, so that no write can produce a record that fails to load. */
export async function writeRecord<Value>(
  { storage, key, schema }: RecordDefinition<Value>,
  value: Value,
): Promise<void> {
  await storage.setItem(key, serializeEnvelope(schema.parse(value)));
}

/**
 * Resolves to null when the key is missing. An invalid record is copied to a backup key before
 * `defaultValue` replaces it. Rejects when the read or the backup fails.
 */
export async function readRecord<Value>(
  { services, setState }: StoreContext,
  definition: RecordDefinition<Value>,
): Promise<Value | null> {
  const { storage, key, schema, defaultValue } = definition;
  const text = await pRetry(() => storage.getItem(key), READ_RETRY_OPTIONS);
  if (text === null) return null;
  try {
    return schema.parse(parseEnvelope(text));
  } catch {
    await storage.setItem(`backup.${key}.${services.createUuid()}`, text);
    await writeRecord(definition, defaultValue);
    setState({ hasQuarantinedRecord: true });
    return defaultValue;
  }
}

export function createStoredRecord<Value>(
  context: StoreContext,
  definition: RecordDefinition<Value>,
  publishValue: (value: NoInfer<Value>) => void,
): StoredRecord<Value> {
  const queue = new PQueue({ concurrency: 1 });
  let value = definition.defaultValue;
  let isLoaded = false;

  async function loadValue(): Promise<void> {
    if (isLoaded) return;
    value = (await readRecord(context, definition)) ?? definition.defaultValue;
    isLoaded = true;
    publishValue(value);
  }

  async function updateValue(update: (value: Value) => Value): Promise<SaveResult> {
    if (!isLoaded) return 'saveFailed';
    const nextValue = update(value);
    if (nextValue === value) return 'saved';
    try {
      await writeRecord(definition, nextValue);
    } catch {
      return 'saveFailed';
    }
    value = nextValue;
    publishValue(value);
    return 'saved';
  }

  return {
    defaultValue: definition.defaultValue,
    isLoaded: () => isLoaded,
    getValue: () => value,
    loadValue: () => queue.add(loadValue),
    updateValue: (update) => queue.add(() => updateValue(update)),
  };
}
