import * as ExpoImagePicker from 'expo-image-picker';

import { imagePicker } from '../../../services/device/imagePicker';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const nativePicker = jest.mocked(ExpoImagePicker);
const ASSET = { uri: 'file:///cache/7f3a.jpg', fileName: 'Rack.jpg', width: 4, height: 3 };
const PICKED_FILE = { uri: ASSET.uri, name: 'Rack.jpg' };

test.each([true, false])('reports the camera permission when granted is %s', async (granted) => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ExpoImagePicker.CameraPermissionResponse);
  expect(await imagePicker.requestCameraPermission()).toBe(granted);
});

test('names a photo without a file name after its URI', async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, fileName: null }],
  });
  expect(await imagePicker.takePhoto()).toEqual({ uri: ASSET.uri, name: '7f3a.jpg' });
});

test('picks a limited number of images in a compatible format', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect(await imagePicker.pickImages(20)).toEqual([PICKED_FILE]);
  expect(nativePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 20,
      preferredAssetRepresentationMode: 'compatible',
    }),
  );
});

test('resolves to no file when the user cancels', async () => {
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.takePhoto()).toBeNull();
  expect(await imagePicker.pickImages(20)).toEqual([]);
});

test.each([
  ['a photo', { canceled: false as const, assets: [ASSET] }, PICKED_FILE],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, null],
  ['absent', null, null],
])('maps a pending result that is %s', async (_, result, expectedFile) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await imagePicker.getPendingPhoto()).toEqual(expectedFile);
});
