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
