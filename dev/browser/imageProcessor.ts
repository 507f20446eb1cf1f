import type { ImageProcessor } from '../../services/device/types';
import { readFile, writeCacheFile } from './originFiles';

export const imageProcessor: ImageProcessor = {
  async encodeImage(uri, { maxDimension, format, quality }) {
    // createImageBitmap applies the EXIF orientation, and a canvas keeps no metadata.
    const bitmap = await createImageBitmap(await readFile(uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return { uri: await writeCacheFile(blob, format === 'png' ? '.png' : '.jpg'), width, height };
  },
};
