import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../../../services/device/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('offers every file type, and resolves to the copy with its original name', async () => {
  const file = { uri: 'file:///cache/7f3a.csv', name: 'Pull sheet.csv' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
  expect(await documentPicker.pickFile()).toEqual(file);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('resolves to null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickFile()).toBeNull();
});
