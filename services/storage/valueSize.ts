import { strToU8 } from 'fflate';

import type { StoredItem } from './pagination';

/** Android writes a value over about 2 MB without an error, and can never read it. */
const MAX_VALUE_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isOversized(value: string): boolean {
  const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  return mayExceedLimit && strToU8(value).length > MAX_VALUE_BYTES;
}

export function assertValueSize(value: string, subject: string): void {
  if (isOversized(value)) throw new Error(`${subject} exceeds ${MAX_VALUE_BYTES} bytes`);
}

/** Halves `items` until each part fits in one value. Throws when a single item does not. */
export function serializePages(
  items: readonly StoredItem[],
): { items: readonly StoredItem[]; value: string }[] {
  const value = JSON.stringify(items);
  if (items.length === 1) assertValueSize(value, `Record ${items[0]?.id}`);
  if (!isOversized(value)) return [{ items, value }];
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)].flatMap(serializePages);
}
