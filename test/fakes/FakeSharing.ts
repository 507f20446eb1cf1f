import type { Sharing } from '../../services/device/types';
import type { FakeFileSystem } from './FakeFileSystem';

interface SharedFile {
  uri: string;
  /** The decoded last segment of `uri`: the name that the recipient sees. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeSharing implements Sharing {
  rejectsShareFile = false;
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(uri: string, mimeType: string): Promise<void> {
    if (this.rejectsShareFile) throw new Error(`shareFile rejected ${uri}`);
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    this.sharedFiles.push({ uri, name, mimeType, bytes: this.fileSystem.getBytes(uri) });
  }
}
