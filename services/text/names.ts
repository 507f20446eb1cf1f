/** The form in which names and cable IDs are compared: trimmed and without case. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}

export function isSameName(left: string | null, right: string | null): boolean {
  return left === right || normalizeName(left ?? '') === normalizeName(right ?? '');
}

/** By normalized name. */
export function indexByName<Item extends { name: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map((item) => [normalizeName(item.name), item]));
}
