import { formatFileSize } from '../../../services/text/fileSize';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [840_000, '840 KB'],
  [12_540_000, '12.5 MB'],
  [500_000_000, '500 MB'],
  [4_000_000_000, '4 GB'],
])('formatFileSize gives %d bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
