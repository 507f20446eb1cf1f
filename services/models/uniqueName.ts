import { findByName } from '../text/names';
import { FieldError } from './errors';

/** Throws a `FieldError` on `name` when another of `items` has the name of `item`, ignoring case. */
export function assertUniqueName(
  items: readonly { id: string; name: string }[],
  item: { id: string; name: string },
  nounWithArticle: string,
): void {
  const otherItem = findByName(
    items.filter(({ id }) => id !== item.id),
    item.name,
  );
  if (otherItem) {
    throw new FieldError({ name: `There is already ${nounWithArticle} named “${otherItem.name}”` });
  }
}
