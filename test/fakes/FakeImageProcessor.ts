import { strFromU8, strToU8 } from 'fflate';

import type { EncodedImage, EncodeOptions, ImageProcessor } from '../../services/device/types';
import type { FakeFileSystem } from './FakeFileSystem';

const SIGNATURES = { jpeg: '\xff\xd8\xff\xe0', png: '\x89PNG\r\n\x1a\n' };

interface FakeImage {
  /** Makes the bytes of two images differ. It survives encoding. */
  name: string;
  width: number;
  height: number;
  format: EncodeOptions['format'];
}

/** The signature of a real JPEG or PNG file, followed by a JSON description instead of pixels. */
export function buildFakeImage(values: Partial<FakeImage> = {}): Uint8Array {
  const image: FakeImage = { name: 'image', width: 4000, height: 3000, format: 'jpeg', ...values };
  return strToU8(SIGNATURES[image.format] + encodeURIComponent(JSON.stringify(image)), true);
}

function parseFakeImage(bytes: Uint8Array): FakeImage {
  const text = strFromU8(bytes, true);
  const signature = Object.values(SIGNATURES).find((candidate) => text.startsWith(candidate));
  if (!signature) throw new Error('The file has no JPEG or PNG signature');
  return JSON.parse(decodeURIComponent(text.slice(signature.length))) as FakeImage;
}

/** Encodes the results of `buildFakeImage`, and rejects every other file. */
export class FakeImageProcessor implements ImageProcessor {
  readonly calls: { uri: string; options: EncodeOptions }[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async encodeImage(uri: string, options: EncodeOptions): Promise<EncodedImage> {
    this.calls.push({ uri, options });
    const source = parseFakeImage(this.fileSystem.getBytes(uri));
    const scale = Math.min(1, options.maxDimension / Math.max(source.width, source.height));
    const width = Math.round(source.width * scale);
    const height = Math.round(source.height * scale);
    const bytes = buildFakeImage({ name: source.name, width, height, format: options.format });
    const extension = options.format === 'png' ? 'png' : 'jpg';
    return { uri: this.fileSystem.addCacheFile(extension, bytes), width, height };
  }
}
