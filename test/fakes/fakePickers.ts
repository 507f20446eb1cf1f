import type { DocumentPicker, ImagePicker, PickedFile } from '../../services/device/types';
import { buildFakeImage } from './FakeImageProcessor';
import type { FakeFileSystem } from './FakeFileSystem';

/** A file that the user picks. Without `content` it is an image. */
interface FileToPick {
  name: string;
  content?: Uint8Array | string;
}

function copyToCache(fileSystem: FakeFileSystem, { name, content }: FileToPick): PickedFile {
  const extension = name.slice(name.lastIndexOf('.') + 1);
  return { uri: fileSystem.addCacheFile(extension, content ?? buildFakeImage({ name })), name };
}

/** An empty queue means that the user cancels. */
function takeResult<Result>(queue: (Result | Error)[]): Result | null {
  const result = queue.shift() ?? null;
  if (result instanceof Error) throw result;
  return result;
}

export class FakeImagePicker implements ImagePicker {
  isCameraAllowed = true;
  systemSettingsOpenCount = 0;
  private readonly photoQueue: (FileToPick | Error)[] = [];
  private readonly selectionQueue: (FileToPick[] | Error)[] = [];
  private pendingPhoto: FileToPick | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  queuePhoto(result: FileToPick | Error = { name: 'photo.jpg' }): void {
    this.photoQueue.push(result);
  }

  queueImages(result: FileToPick[] | Error): void {
    this.selectionQueue.push(result);
  }

  setPendingPhoto(photo: FileToPick = { name: 'photo.jpg' }): void {
    this.pendingPhoto = photo;
  }

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraAllowed;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount++;
  }

  async takePhoto(): Promise<PickedFile | null> {
    if (!this.isCameraAllowed) throw new Error('takePhoto requires the camera permission');
    const photo = takeResult(this.photoQueue);
    return photo && copyToCache(this.fileSystem, photo);
  }

  async pickImages(selectionLimit: number): Promise<PickedFile[]> {
    const files = takeResult(this.selectionQueue) ?? [];
    return files.slice(0, selectionLimit).map((file) => copyToCache(this.fileSystem, file));
  }

  async getPendingPhoto(): Promise<PickedFile | null> {
    const photo = this.pendingPhoto;
    this.pendingPhoto = null;
    return photo && copyToCache(this.fileSystem, photo);
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  private readonly fileQueue: (FileToPick | Error)[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  queueFile(result: FileToPick | Error): void {
    this.fileQueue.push(result);
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = takeResult(this.fileQueue);
    return file && copyToCache(this.fileSystem, file);
  }
}
