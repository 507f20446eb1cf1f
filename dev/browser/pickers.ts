import type { DocumentPicker, ImagePicker, PickedFile } from '../../services/device/types';
import { writeCacheFile } from './originFiles';

/** Resolves to no files when the user cancels. */
function openFileInput(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function copyToCache(file: File): Promise<PickedFile> {
  const extension = /\.\w+$/.exec(file.name)?.[0] ?? '';
  return { uri: await writeCacheFile(file, extension), name: file.name };
}

async function pickFiles(accept: string, selectionLimit: number): Promise<PickedFile[]> {
  const files = await openFileInput(accept, selectionLimit > 1);
  return Promise.all(files.slice(0, selectionLimit).map(copyToCache));
}

export const imagePicker: ImagePicker = {
  requestCameraPermission: async () => true,
  openSystemSettings: async () => undefined,
  takePhoto: async () => (await pickFiles('image/*', 1))[0] ?? null,
  pickImages: (selectionLimit) => pickFiles('image/*', selectionLimit),
  getPendingPhoto: async () => null,
};

export const documentPicker: DocumentPicker = {
  pickFile: async () => (await pickFiles('', 1))[0] ?? null,
};
