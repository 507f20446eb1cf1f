import fc from 'fast-check';

import {
  PAGE_SIZE,
  paginate,
  type Page,
  type StoredItem,
} from '../../../services/storage/pagination';

const ITEMS = Array.from({ length: 250 }, (_, index) => ({ id: `item${index}` }));
const STORED_PAGES = paginate(ITEMS, []).map((page, index) => ({ ...page, key: `page${index}` }));

function describePages(pages: Page[]) {
  return pages.map(({ key, items }) => `${key ?? 'new'}: ${items.length}`);
}

test('splits new items into pages of 100', () => {
  expect(describePages(paginate(ITEMS, []))).toEqual(['new: 100', 'new: 100', 'new: 50']);
});

test('replaces only the page of an edited item', () => {
  const items = ITEMS.map((item, index) => (index === 150 ? { ...item } : item));
  expect(describePages(paginate(items, STORED_PAGES))).toEqual([
    'page0: 100',
    'new: 100',
    'page2: 50',
  ]);
});

test('keeps the later pages when an item is deleted', () => {
  expect(describePages(paginate(ITEMS.slice(1), STORED_PAGES))).toEqual([
    'new: 99',
    'page1: 100',
    'page2: 50',
  ]);
});

test('omits a page when all of its items are deleted', () => {
  expect(describePages(paginate(ITEMS.slice(100), STORED_PAGES))).toEqual([
    'page1: 100',
    'page2: 50',
  ]);
});

test('appends a new item to the last page when it has capacity', () => {
  expect(describePages(paginate([...ITEMS, { id: 'added' }], STORED_PAGES))).toEqual([
    'page0: 100',
    'page1: 100',
    'new: 51',
  ]);
});

test('holds exactly the given items in pages of 1 to 100 after any change', () => {
  const addedItems = Array.from({ length: 150 }, (_, index) => ({ id: `added${index}` }));
  const candidates: StoredItem[] = [...ITEMS, ...addedItems];
  const itemsArbitrary = fc.oneof(fc.subarray(candidates), fc.shuffledSubarray(candidates));
  const property = fc.property(itemsArbitrary, (items) => {
    const pages = paginate(items, STORED_PAGES);
    expect(pages.flatMap((page) => page.items)).toEqual(items);
    expect(pages.filter((page) => !page.items.length || page.items.length > PAGE_SIZE)).toEqual([]);
  });
  fc.assert(property, { seed: 568 });
});
