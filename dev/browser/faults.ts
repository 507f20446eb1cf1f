import type { KeyValueStorage, Services } from '../../services/device/types';
import { FORMAT_VERSION, isManifestKey, isRecordKey } from '../../services/storage/storageFormat';

function createRejection(methodName: string) {
  return () => Promise.reject(new Error(`Injected fault in ${methodName}`));
}

/** Alters the values that are read. The stored values stay intact. */
function mapStoredValues(
  storage: KeyValueStorage,
  mapValue: (key: string, value: string) => string,
): KeyValueStorage {
  return {
    ...storage,
    async getItem(key) {
      const value = await storage.getItem(key);
      return value === null ? null : mapValue(key, value);
    },
  };
}

/** By `?fault=` value: returns the failing replacement of one stand-in. */
export const FAULTS = {
  write: ({ storage }) => ({ storage: { ...storage, setItem: createRejection('setItem') } }),
  read: ({ storage }) => ({ storage: { ...storage, getItem: createRejection('getItem') } }),
  corrupt: ({ storage }) => ({
    storage: mapStoredValues(storage, (key, value) =>
      isRecordKey(key) && !isManifestKey(key) ? value.slice(0, -1) : value,
    ),
  }),
  'newer-format': ({ storage }) => ({
    storage: mapStoredValues(storage, (key, value) =>
      isManifestKey(key)
        ? JSON.stringify({ ...JSON.parse(value), formatVersion: FORMAT_VERSION + 1 })
        : value,
    ),
  }),
  'file-write': ({ fileSystem }) => ({
    fileSystem: {
      ...fileSystem,
      writeFile: createRejection('writeFile'),
      copyFile: createRejection('copyFile'),
      moveFile: createRejection('moveFile'),
      openWriter: createRejection('openWriter'),
    },
  }),
  'camera-denied': ({ imagePicker }) => ({
    imagePicker: { ...imagePicker, requestCameraPermission: async () => false },
  }),
  print: () => ({ printer: { printToFile: createRejection('printToFile') } }),
} satisfies Record<string, (services: Services) => Partial<Services>>;
