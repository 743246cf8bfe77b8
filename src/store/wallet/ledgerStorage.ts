import { range } from 'd3-array';
import { z } from 'zod';
import { getBalance, LEDGER_REASONS, type LedgerEntry, type LedgerReason } from '@/src/domain';
import type { StoreContext } from '../AppState';
import { readRecord, writeRecord, type RecordDefinition } from '../persistence/record';

/** Keeps a chunk under the 2,048 bytes above which some iOS versions reject a keychain value. */
const MAX_CHUNK_ENTRY_COUNT = 16;
const CHUNKS_PER_READ = 8;

const chunkSchema = z.object({
  openingBalance: z.int().nonnegative(),
  entries: z.array(
    z.object({
      id: z.string(),
      at: z.iso.datetime(),
      delta: z.int(),
      reason: z.enum(LEDGER_REASONS),
    }),
  ),
});
type LedgerChunk = z.infer<typeof chunkSchema>;

const lastChunkCopySchema = z
  .object({ index: z.int().nonnegative(), chunk: chunkSchema })
  .nullable();
type LastChunkCopy = z.infer<typeof lastChunkCopySchema>;

export interface LedgerStorage {
  /** Commits one entry with a single write and then publishes it. Calls must not overlap. */
  appendEntry(reason: LedgerReason, delta: number): Promise<LedgerEntry>;
}

function defineChunk({ services }: StoreContext, index: number): RecordDefinition<LedgerChunk> {
  return {
    storage: services.secureStorage,
    key: `ledger.${index}`,
    schema: chunkSchema,
    defaultValue: { openingBalance: 0, entries: [] },
  };
}

/** No later opening balance accounts for the last chunk, so it is stored twice. */
function defineLastChunkCopy({ services }: StoreContext): RecordDefinition<LastChunkCopy> {
  return {
    storage: services.secureStorage,
    key: 'lastLedgerChunk',
    schema: lastChunkCopySchema,
    defaultValue: null,
  };
}

/** The secure store cannot list keys, so the ledger ends where a whole group of keys is missing. */
async function readChunks(context: StoreContext): Promise<(LedgerChunk | null)[]> {
  const chunks: (LedgerChunk | null)[] = [];
  while (true) {
    const indexes = range(chunks.length, chunks.length + CHUNKS_PER_READ);
    const group = await Promise.all(
      indexes.map((index) => readRecord(context, defineChunk(context, index))),
    );
    if (group.every((chunk) => chunk === null)) break;
    chunks.push(...group);
  }
  while (chunks.at(-1) === null) chunks.pop();
  return chunks;
}

/** One entry with the net amount replaces lost chunks, so that the sum is still the balance. */
function joinChunks(chunks: (LedgerChunk | null)[]): LedgerEntry[] {
  const ledger: LedgerEntry[] = [];
  let balance = 0;
  for (const chunk of chunks) {
    if (!chunk?.entries.length) continue;
    const delta = chunk.openingBalance - balance;
    if (delta !== 0) {
      const { id, at } = chunk.entries[0];
      ledger.push({ id: `before-${id}`, at, delta, reason: delta > 0 ? 'REFUND' : 'UNLOCK' });
    }
    ledger.push(...chunk.entries);
    balance = chunk.openingBalance + getBalance(chunk.entries);
  }
  return ledger;
}

/** Reads and publishes the ledger. Rejects when a chunk cannot be read. */
export async function openLedger(context: StoreContext): Promise<LedgerStorage> {
  const { services, getState, setState } = context;
  const chunks = await readChunks(context);
  const copy = await readRecord(context, defineLastChunkCopy(context));
  if (copy && !chunks[copy.index]?.entries.length) chunks[copy.index] = copy.chunk;
  setState({ ledger: joinChunks(chunks) });

  return {
    async appendEntry(reason, delta) {
      const { ledger } = getState();
      const at = services.clock.getTime().toISOString();
      const entry = { id: services.createUuid(), at, delta, reason };
      const lastChunk = chunks.at(-1);
      const hasCapacity = lastChunk && lastChunk.entries.length < MAX_CHUNK_ENTRY_COUNT;
      const index = hasCapacity ? chunks.length - 1 : chunks.length;
      const earlierEntries = chunks[index]?.entries ?? [];
      const chunk = {
        openingBalance: getBalance(ledger) - getBalance(earlierEntries),
        entries: [...earlierEntries, entry],
      };
      await writeRecord(defineChunk(context, index), chunk);
      chunks[index] = chunk;
      setState({ ledger: [...ledger, entry] });
      // The entry is committed, so a failure to copy it must not fail the transaction.
      await writeRecord(defineLastChunkCopy(context), { index, chunk }).catch(() => {});
      return entry;
    },
  };
}
