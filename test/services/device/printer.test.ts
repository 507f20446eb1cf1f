import { printToFileAsync } from 'expo-print';

import { printer } from '../../../services/device/printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/7f3a.pdf' })),
}));

test('prints at whole points, without margins or text scaling', async () => {
  const uri = await printer.printToFile({ html: '<p>', pageWidth: 841.89, pageHeight: 595.28 });
  expect(uri).toBe('file:///cache/7f3a.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 842,
    height: 595,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});
