import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '../../../services/device/imageProcessor';

const ENCODED_IMAGE = { uri: 'file:///cache/encoded.jpg', width: 2048, height: 1536 };
const mockSource = { release: jest.fn() };
const mockImage = { release: jest.fn(), saveAsync: jest.fn(async () => ENCODED_IMAGE) };
const mockContext = { release: jest.fn(), renderAsync: async () => mockImage };

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(async () => mockSource) } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/source.heic';
const encodeImage = () =>
  imageProcessor.encodeImage(SOURCE_URI, { maxDimension: 2048, format: 'jpeg', quality: 0.8 });

beforeEach(() => jest.clearAllMocks());

test('bounds the decode, and gives the manipulator the decoded image', async () => {
  await encodeImage();
  expect(Image.loadAsync).toHaveBeenCalledWith(
    { uri: SOURCE_URI },
    { maxWidth: 2048, maxHeight: 2048 },
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(mockSource);
});

test('saves with the given format and quality', async () => {
  expect(await encodeImage()).toEqual(ENCODED_IMAGE);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases each native object when saving is rejected', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('Disk full'));
  await expect(encodeImage()).rejects.toThrow('Disk full');
  for (const { release } of [mockSource, mockContext, mockImage])
    expect(release).toHaveBeenCalledTimes(1);
});
