const DIGIT_RUN = /\d+/g;
const LEADING_ZEROS = /^0+/;

/** Prefixes the significant digits with their count, so that a longer number sorts later. */
function encodeDigitRun(digits: string): string {
  const significantDigits = digits.replace(LEADING_ZEROS, '');
  return `0${String.fromCharCode(48 + significantDigits.length)}${significantDigits}`;
}

/**
 * Returns a key that orders `text` naturally under `compareKeys`: `C-2` before `C-10`, ignoring
 * case. It replaces `Intl.Collator`, which is slow on Hermes and differs between the platforms.
 */
export function getNaturalSortKey(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return `${lowerCaseText.replace(DIGIT_RUN, encodeDigitRun)}\u0000${lowerCaseText}`;
}

export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ item }) => item);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByKey(items, (item) => getNaturalSortKey(item.name));
}
