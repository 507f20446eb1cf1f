import fc from 'fast-check';

import { buildFileName } from '../../../services/sharing/fileName';

const date = new Date('2026-03-11T03:00:00Z');
const getFileName = (name: string) =>
  buildFileName({ name, description: 'progress report', date, extension: 'pdf' });

test('a file name holds the name, the description and the local date', () => {
  expect(getFileName('Northgate High')).toBe('Northgate High progress report 2026-03-10.pdf');
});

test.each([
  ['Bldg A/B: "East"?', 'Bldg A B East'],
  ['../../etc', 'etc'],
  ["O'Neil & Söhne", "O'Neil & Söhne"],
  ['???', 'Export'],
  ['x'.repeat(80), 'x'.repeat(80)],
])('the name %j becomes %j', (name, expectedName) => {
  expect(getFileName(name)).toBe(`${expectedName} progress report 2026-03-10.pdf`);
});

test('any text gives a visible, encodable file name of at most 255 bytes', () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const text = fc.string({
    unit: fc.oneof(codeUnit, fc.constantFrom('配', '🔌', '/', '.')),
    size: 'large',
  });
  fc.assert(
    fc.property(text, (name) => {
      const fileName = getFileName(name);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(fileName).not.toMatch(/^\.|[/\\]/);
      expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName);
    }),
    { seed: 1 },
  );
});
