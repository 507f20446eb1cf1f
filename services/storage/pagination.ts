export const PAGE_SIZE = 100;

export interface StoredItem {
  id: string;
}

/** A page without a `key` has not been written yet. */
export interface Page {
  key?: string;
  items: readonly StoredItem[];
}

function isPageAt(page: Page, items: readonly StoredItem[], offset: number): boolean {
  const pageItems = page.items;
  for (let index = 0; index < pageItems.length; index++) {
    if (pageItems[index] !== items[offset + index]) return false;
  }
  return true;
}

/**
 * Splits `items` into pages, keeping each of `previousPages` whose items are unchanged. An item
 * stays on its page, so a deletion rewrites one page and does not shift the later ones.
 */
export function paginate(items: readonly StoredItem[], previousPages: readonly Page[]): Page[] {
  const pages: Page[] = [];
  let offset = 0;
  for (const page of previousPages) {
    if (isPageAt(page, items, offset)) {
      pages.push(page);
      offset += page.items.length;
      continue;
    }
    const pageIds = new Set(page.items.map((item) => item.id));
    const startOffset = offset;
    while (offset < items.length && pageIds.has(items[offset]!.id)) offset++;
    if (offset > startOffset) pages.push({ items: items.slice(startOffset, offset) });
  }

  const lastPage = pages[pages.length - 1];
  if (offset < items.length && lastPage && lastPage.items.length < PAGE_SIZE) {
    pages.pop();
    offset -= lastPage.items.length;
  }
  for (; offset < items.length; offset += PAGE_SIZE) {
    pages.push({ items: items.slice(offset, offset + PAGE_SIZE) });
  }
  return pages;
}
