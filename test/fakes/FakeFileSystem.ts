import { strFromU8, strToU8 } from 'fflate';

import type {
  DirectoryEntry,
  FileReader,
  FileSystem,
  FileWriter,
} from '../../services/device/types';

/** A method of `FileSystem`, or `read` of a reader, or `write` of a writer. */
type Operation =
  Exclude<keyof FileSystem, 'documentDirectoryUri' | 'cacheDirectoryUri'> | 'read' | 'write';

function addTrailingSlash(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** In-memory files by URI. A directory exists while it holds a file. */
export class FakeFileSystem implements FileSystem {
  documentDirectoryUri = 'file:///documents/';
  cacheDirectoryUri = 'file:///cache/';
  /** What `getAvailableBytes` reports. Use `failOperation` to make a write fail. */
  availableBytes = 10_000_000_000;
  readonly files = new Map<string, Uint8Array>();
  private readonly remainingCallCounts = new Map<Operation, number>();
  private cacheFileCount = 0;

  /** Allows `allowedCallCount` more calls of `operation`, and rejects each later one. */
  failOperation(operation: Operation, allowedCallCount = 0): void {
    this.remainingCallCounts.set(operation, allowedCallCount);
  }

  clearFaults(): void {
    this.remainingCallCounts.clear();
  }

  addFile(uri: string, content: Uint8Array | string): void {
    this.files.set(uri, typeof content === 'string' ? strToU8(content) : content.slice());
  }

  /** Returns the URI of a new file with a generated name, as the native modules write them. */
  addCacheFile(extension: string, content: Uint8Array | string): string {
    const uri = `${this.cacheDirectoryUri}generated/${++this.cacheFileCount}.${extension}`;
    this.addFile(uri, content);
    return uri;
  }

  getBytes(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  /** The URIs of all files below `directoryUri`, at any depth. */
  listFileUris(directoryUri = this.documentDirectoryUri): string[] {
    const prefix = addTrailingSlash(directoryUri);
    return Array.from(this.files.keys()).filter((uri) => uri.startsWith(prefix));
  }

  /** Moves the documents directory with its files, as iOS does on an app update. */
  moveDocumentDirectory(targetUri = 'file:///moved-documents/'): void {
    for (const uri of this.listFileUris()) {
      this.files.set(targetUri + uri.slice(this.documentDirectoryUri.length), this.getBytes(uri));
      this.files.delete(uri);
    }
    this.documentDirectoryUri = targetUri;
  }

  async getFileSize(uri: string): Promise<number | null> {
    this.countCall('getFileSize');
    return this.files.get(uri)?.length ?? null;
  }

  async listDirectory(uri: string): Promise<DirectoryEntry[]> {
    this.countCall('listDirectory');
    const entriesByName = new Map<string, DirectoryEntry>();
    for (const fileUri of this.listFileUris(uri)) {
      const [name = '', childName] = fileUri.slice(addTrailingSlash(uri).length).split('/');
      entriesByName.set(name, { name, isDirectory: childName !== undefined });
    }
    return Array.from(entriesByName.values());
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    this.countCall('readBytes');
    return this.getBytes(uri).slice();
  }

  async readBase64(uri: string): Promise<string> {
    this.countCall('readBase64');
    return btoa(strFromU8(this.getBytes(uri), true));
  }

  async writeFile(uri: string, content: Uint8Array | string): Promise<void> {
    this.countCall('writeFile');
    this.addFile(uri, content);
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    this.countCall('copyFile');
    this.files.set(targetUri, this.getBytes(sourceUri));
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    this.countCall('moveFile');
    const bytes = this.getBytes(sourceUri);
    this.files.delete(sourceUri);
    this.files.set(targetUri, bytes);
  }

  async removeFile(uri: string): Promise<void> {
    this.countCall('removeFile');
    this.files.delete(uri);
  }

  async removeDirectory(uri: string): Promise<void> {
    this.countCall('removeDirectory');
    for (const fileUri of this.listFileUris(uri)) this.files.delete(fileUri);
  }

  async openReader(uri: string): Promise<FileReader> {
    this.countCall('openReader');
    const bytes = this.getBytes(uri);
    return {
      size: bytes.length,
      read: async (offset, length) => {
        this.countCall('read');
        return bytes.slice(offset, offset + length);
      },
      close: async () => undefined,
    };
  }

  /** The file is empty until the writer is closed. */
  async openWriter(uri: string): Promise<FileWriter> {
    this.countCall('openWriter');
    const chunks: Uint8Array[] = [];
    this.files.set(uri, new Uint8Array());
    return {
      write: async (bytes) => {
        this.countCall('write');
        chunks.push(bytes.slice());
      },
      close: async () => {
        if (this.files.has(uri)) this.files.set(uri, concatenateChunks(chunks));
      },
    };
  }

  async getAvailableBytes(): Promise<number> {
    this.countCall('getAvailableBytes');
    return this.availableBytes;
  }

  private countCall(operation: Operation): void {
    const remainingCallCount = this.remainingCallCounts.get(operation);
    if (remainingCallCount === undefined) return;
    if (remainingCallCount === 0) throw new Error(`${operation} rejected`);
    this.remainingCallCounts.set(operation, remainingCallCount - 1);
  }
}
