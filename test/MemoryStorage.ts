import type { ListableStorage } from '@/src/services/Services';

function getItemBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : new TextEncoder().encode(key + value).length;
}

export class MemoryStorage implements ListableStorage {
  readonly items: Map<string, string>;
  readonly readKeys: string[] = [];
  /** A write that would exceed it is rejected, as on a full disk. */
  capacityBytes: number | null = null;
  shouldFailRead: (key: string) => boolean = () => false;
  /** Applies to `setItem` and `removeItem`. */
  shouldFailWrite: (key: string) => boolean = () => false;

  constructor(initialItems: Record<string, string> = {}) {
    this.items = new Map(Object.entries(initialItems));
  }

  async getItem(key: string): Promise<string | null> {
    this.readKeys.push(key);
    if (this.shouldFailRead(key)) throw new Error(`Failed to read key ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    if (this.capacityBytes !== null) {
      const addedBytes = getItemBytes(key, value) - getItemBytes(key, this.items.get(key));
      if (this.getUsedBytes() + addedBytes > this.capacityBytes) {
        throw new Error('database or disk is full');
      }
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.items.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  /** Returns the UTF-8 size of all keys and values. */
  getUsedBytes(): number {
    return [...this.items].reduce((total, [key, value]) => total + getItemBytes(key, value), 0);
  }

  private assertWritable(key: string): void {
    if (this.shouldFailWrite(key)) throw new Error(`Failed to write key ${key}`);
  }
}
