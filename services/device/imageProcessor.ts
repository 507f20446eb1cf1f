import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from './types';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const imageProcessor: ImageProcessor = {
  encodeImage: async (sourceUri, { maxDimension, format, quality }) => {
    // Each object holds a native bitmap, which the garbage collector would free too late.
    const nativeObjects: { release(): void }[] = [];
    try {
      // Given a URI, the manipulator decodes at full size, and a large plan exhausts memory.
      const source = await Image.loadAsync(
        { uri: sourceUri },
        { maxWidth: maxDimension, maxHeight: maxDimension },
      );
      nativeObjects.push(source);
      const context = ImageManipulator.manipulate(source);
      nativeObjects.push(context);
      const image = await context.renderAsync();
      nativeObjects.push(image);
      const { uri, width, height } = await image.saveAsync({
        format: SAVE_FORMATS[format],
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
