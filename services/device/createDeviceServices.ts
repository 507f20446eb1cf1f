import AsyncStorage from '@react-native-async-storage/async-storage';

import { documentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createRandomIdGenerator } from './idGenerator';
import { imagePicker } from './imagePicker';
import { imageProcessor } from './imageProcessor';
import { locale } from './locale';
import { printer } from './printer';
import { sharing } from './sharing';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    fileSystem: createFileSystem(),
    imagePicker,
    documentPicker,
    imageProcessor,
    printer,
    sharing,
    haptics,
    clock: { now: () => new Date() },
    locale,
    generateId: createRandomIdGenerator(),
  };
}
