import type { CollectionChange } from '../records/changeSet';
import { indexById } from '../records/records';

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. It ignores the order of keys, undefined values and `ignoredKey`. */
export function isEqualJson(left: unknown, right: unknown, ignoredKey?: string): boolean {
  if (left === right) return true;
  if (!isContainer(left) || !isContainer(right)) return false;
  for (const key in left) {
    if (left[key] === right[key] || key === ignoredKey) continue;
    if (!isEqualJson(left[key], right[key])) return false;
  }
  for (const key in right) if (left[key] === undefined && right[key] !== undefined) return false;
  return true;
}

/** The smallest change that turns `previousItems` into `nextItems`. */
export function diffRecords<Item extends { id: string }>(
  previousItems: readonly Item[],
  nextItems: readonly Item[],
): Required<CollectionChange<Item>> {
  const remainingItems = indexById(previousItems);
  const put = nextItems.filter((item) => {
    const previousItem = remainingItems.get(item.id);
    remainingItems.delete(item.id);
    return !isEqualJson(previousItem, item);
  });
  return { put, remove: [...remainingItems.values()] };
}
