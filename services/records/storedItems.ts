import { groupBy } from '../collections';
import {
  getProjectContents,
  indexById,
  type CollectionTypes,
  type ProjectCollection,
  type Records,
} from './records';

/** Returns, by ID, the stored records of the collection `name` that have the ID of one of `items`. */
export function findStoredItems<Name extends ProjectCollection>(
  records: Records,
  name: Name,
  items: readonly { id: string; projectId: string }[],
): Map<string, CollectionTypes[Name]> {
  const storedItems = new Map<string, CollectionTypes[Name]>();
  groupBy(items, (item) => item.projectId).forEach((projectItems, projectId) => {
    const searchedItems = indexById(projectItems);
    const collection: readonly CollectionTypes[Name][] = getProjectContents(records, projectId)[
      name
    ];
    let missingCount = searchedItems.size;
    for (let index = 0; index < collection.length && missingCount > 0; index++) {
      const item = collection[index]!;
      if (!searchedItems.has(item.id)) continue;
      storedItems.set(item.id, item);
      missingCount--;
    }
  });
  return storedItems;
}
