import { strToU8 } from 'fflate';

import type { KeyValueStorage } from '../../services/device/types';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isReadable(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTES ||
    strToU8(value).length <= MAX_READABLE_BYTES
  );
}

/** In-memory storage with the faults of both platforms. Like Android, it reads at most 2 MB. */
export class FakeStorage implements KeyValueStorage {
  /** `reject-and-keep` is the iOS fault: the promise rejects and the value is stored anyway. */
  setItemFault: 'reject' | 'reject-and-keep' | null = null;
  /** Limits `setItemFault` to the keys that match. */
  faultKeyPattern = /./;
  rejectsGetItem = false;
  rejectsRemoveItem = false;
  /** The number of `setItem` and `removeItem` calls that changed `values`. */
  writeCount = 0;
  private maxWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  /** Allows `writeCount` more writes and then rejects every call, as when the app is killed. */
  failAfterWrites(writeCount: number): void {
    this.maxWriteCount = this.writeCount + writeCount;
  }

  clearFaults(): void {
    this.setItemFault = null;
    this.faultKeyPattern = /./;
    this.rejectsGetItem = false;
    this.rejectsRemoveItem = false;
    this.maxWriteCount = Infinity;
  }

  async getItem(key: string): Promise<string | null> {
    this.assertRunning();
    if (this.rejectsGetItem) throw new Error(`getItem rejected ${key}`);
    const value = this.values.get(key) ?? null;
    if (value !== null && !isReadable(value)) {
      throw new Error(`The value for ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertRunning();
    const fault = this.setItemFault && this.faultKeyPattern.test(key) ? this.setItemFault : null;
    if (fault !== 'reject') {
      this.values.set(key, value);
      this.writeCount++;
    }
    if (fault) throw new Error(`setItem rejected ${key}`);
  }

  async removeItem(key: string): Promise<void> {
    this.assertRunning();
    if (this.rejectsRemoveItem) throw new Error(`removeItem rejected ${key}`);
    this.values.delete(key);
    this.writeCount++;
  }

  async getAllKeys(): Promise<readonly string[]> {
    this.assertRunning();
    return Array.from(this.values.keys());
  }

  private assertRunning(): void {
    if (this.writeCount >= this.maxWriteCount) {
      throw new Error(`Storage stopped after ${this.maxWriteCount} writes`);
    }
  }
}
