import { del, get, keys, set } from 'idb-keyval';
import { customAlphabet } from 'nanoid';

import type { Services } from '../../services/device/types';
import { createFileSystem } from './fileSystem';
import { imageProcessor } from './imageProcessor';
import { printer, sharing } from './output';
import { documentPicker, imagePicker } from './pickers';

export function createBrowserServices(): Services {
  const generateRandomId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
  return {
    storage: {
      getItem: async (key) => (await get<string>(key)) ?? null,
      setItem: (key, value) => set(key, value),
      removeItem: (key) => del(key),
      getAllKeys: () => keys<string>(),
    },
    fileSystem: createFileSystem(),
    imagePicker,
    documentPicker,
    imageProcessor,
    printer,
    sharing,
    haptics: { playTap: () => undefined },
    clock: { now: () => new Date() },
    locale: { getRegionCode: () => new Intl.Locale(navigator.language).region ?? null },
    generateId: () => generateRandomId(),
  };
}
