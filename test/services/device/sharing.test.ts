import { shareAsync } from 'expo-sharing';

import { sharing } from '../../../services/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file with its MIME type', async () => {
  await sharing.shareFile('file:///cache/Report.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Report.pdf', {
    mimeType: 'application/pdf',
  });
});
