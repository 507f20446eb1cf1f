import type { DropType } from '../models/entities';
import { indexByName, normalizeName } from '../text/names';

/**
 * Returns this phone's types after the merge, by normalized name. It adds those of `usedTypes`
 * that the phone lacks, and renames none: other projects and templates share them.
 */
export function resolveDropTypes(
  phoneTypes: readonly DropType[],
  usedTypes: ReadonlySet<DropType | null>,
  generateId: () => string,
): Map<string, DropType> {
  const typesByName = indexByName(phoneTypes);
  const takenIds = new Set(phoneTypes.map(({ id }) => id));
  usedTypes.forEach((usedType) => {
    if (!usedType) return;
    const name = normalizeName(usedType.name);
    const phoneType = typesByName.get(name);
    if (!phoneType) {
      const id = takenIds.has(usedType.id) ? generateId() : usedType.id;
      takenIds.add(id);
      typesByName.set(name, { ...usedType, id });
    } else if ((usedType.renamedAt ?? '') > (phoneType.renamedAt ?? '')) {
      typesByName.set(name, { ...phoneType, renamedAt: usedType.renamedAt });
    }
  });
  return typesByName;
}
