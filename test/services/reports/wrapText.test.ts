import fc from 'fast-check';

import { fitOnOneLine, wrapList, wrapText } from '../../../services/reports/wrapText';

const REGULAR = { fontSize: 10, font: 'regular' } as const;
const MONOSPACE = { fontSize: 10, font: 'monospace' } as const;

test('text breaks between words when a word fits on a line', () => {
  expect(wrapText('North wing corridor', 62, MONOSPACE)).toEqual(['North wing', 'corridor']);
});

test('a word that is wider than a line is broken', () => {
  expect(wrapText('abcdefghijkl', 31, MONOSPACE)).toEqual(['abcde', 'fghij', 'kl']);
});

test('CJK characters get at least a full em each', () => {
  const lines = wrapText('配'.repeat(30), 100, REGULAR);
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(10);
});

test('wrapping loses no character and splits no surrogate pair', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'W', ' ', '\n', '配', '🔌'), size: 'large' });
  fc.assert(
    fc.property(text, fc.integer({ min: 20, max: 700 }), (value, width) => {
      const lines = wrapText(value, width, REGULAR);
      expect(lines.join('').replace(/\s/g, '')).toBe(value.replace(/\s/g, ''));
      expect(lines.filter((line) => /^[\udc00-\udfff]/.test(line))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a list keeps an item with a space on one line', () => {
  expect(wrapList(['AP 1', 'AP 2'], 55, MONOSPACE)).toEqual(['AP 1,', 'AP 2']);
});

test('a one-line text ends in an ellipsis only when it was cut', () => {
  expect(fitOnOneLine('Main Office', 200, REGULAR)).toBe('Main Office');
  expect(fitOnOneLine('Main Office', 50, REGULAR)).toBe('Main…');
});
