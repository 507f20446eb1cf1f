import type { Haptics, Locale, Services } from '../../services/device/types';
import { FakeClock } from './FakeClock';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeImageProcessor } from './FakeImageProcessor';
import { FakeDocumentPicker, FakeImagePicker } from './fakePickers';
import { FakePrinter } from './FakePrinter';
import { FakeSharing } from './FakeSharing';
import { FakeStorage } from './FakeStorage';

class FakeHaptics implements Haptics {
  tapCount = 0;

  playTap(): void {
    this.tapCount++;
  }
}

export interface FakeServices extends Services {
  storage: FakeStorage;
  fileSystem: FakeFileSystem;
  imagePicker: FakeImagePicker;
  documentPicker: FakeDocumentPicker;
  imageProcessor: FakeImageProcessor;
  printer: FakePrinter;
  sharing: FakeSharing;
  haptics: FakeHaptics;
  clock: FakeClock;
  locale: Locale;
}

/** Returns `id1`, `id2` and so on. Give each phone of a test its own `prefix`. */
export function createIdGenerator(prefix = 'id'): () => string {
  let idCount = 0;
  return () => `${prefix}${++idCount}`;
}

/** The fakes use no Jest or Node API, so the benchmark and the scripts can use them too. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const fileSystem = overrides.fileSystem ?? new FakeFileSystem();
  return {
    storage: new FakeStorage(),
    fileSystem,
    imagePicker: new FakeImagePicker(fileSystem),
    documentPicker: new FakeDocumentPicker(fileSystem),
    imageProcessor: new FakeImageProcessor(fileSystem),
    printer: new FakePrinter(fileSystem),
    sharing: new FakeSharing(fileSystem),
    haptics: new FakeHaptics(),
    clock: new FakeClock(),
    locale: { getRegionCode: () => 'US' },
    generateId: createIdGenerator(),
    ...overrides,
  };
}
