import { formatCount, formatList } from '../../../services/text/format';

test.each([
  [0, '0 drops'],
  [1, '1 drop'],
  [999, '999 drops'],
  [1400, '1,400 drops'],
  [1_234_567, '1,234,567 drops'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'drop')).toBe(expectedText);
});

test('uses an irregular plural when one is given', () => {
  expect(formatCount(2, 'match', 'matches')).toBe('2 matches');
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('joins %j as "%s"', (phrases, expectedText) => {
  expect(formatList(phrases)).toBe(expectedText);
});
