import { findByName } from '../../../services/text/names';

const ITEMS = [{ name: 'IDF-10' }, { name: 'IDF-1' }];

test('finds a name that differs only in case and surrounding spaces', () => {
  expect(findByName(ITEMS, ' idf-1 ')).toBe(ITEMS[1]);
});

test('does not find a name by its prefix', () => {
  expect(findByName(ITEMS, 'IDF')).toBeUndefined();
});
