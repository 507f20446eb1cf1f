// The part of expo-file-system that the adapter calls, with the preconditions of its native code.

interface WriteOptions {
  intermediates?: boolean;
  idempotent?: boolean;
  overwrite?: boolean;
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };
export const Paths = { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } };

export const nativeDisk = {
  files: new Map<string, Uint8Array>(),
  directoryUris: new Set<string>(),
  maxWriteLength: Infinity,
  reset() {
    this.files = new Map();
    this.directoryUris = new Set([Paths.document.uri, Paths.cache.uri]);
    this.maxWriteLength = Infinity;
  },
};

function assertCondition(condition: unknown, message: string): asserts condition {
  if (!condition) throw new Error(message);
}

abstract class Entry {
  constructor(public uri: string) {}

  abstract get exists(): boolean;

  get name(): string {
    return this.uri.split('/').filter(Boolean).pop() ?? '';
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ''));
  }

  delete(): void {
    assertCondition(this.exists, `${this.uri} does not exist`);
    for (const uri of [...nativeDisk.files.keys(), ...nativeDisk.directoryUris]) {
      if (uri !== this.uri && !(this instanceof Directory && uri.startsWith(this.uri))) continue;
      nativeDisk.files.delete(uri);
      nativeDisk.directoryUris.delete(uri);
    }
  }

  protected assertCreatable({ intermediates, overwrite }: WriteOptions): void {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    assertCondition(this.parentDirectory.exists, `The parent of ${this.uri} does not exist`);
    assertCondition(overwrite || !this.exists, `${this.uri} exists`);
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return nativeDisk.directoryUris.has(this.uri);
  }

  create(options: WriteOptions = {}): void {
    if (options.idempotent && this.exists) return;
    this.assertCreatable(options);
    nativeDisk.directoryUris.add(this.uri);
  }

  list(): Entry[] {
    assertCondition(this.exists, `${this.uri} does not exist`);
    return [
      ...[...nativeDisk.directoryUris].map((uri) => new Directory(uri)),
      ...[...nativeDisk.files.keys()].map((uri) => new File(uri)),
    ].filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists(): boolean {
    return nativeDisk.files.has(this.uri);
  }

  get size(): number {
    return nativeDisk.files.get(this.uri)?.length ?? 0;
  }

  create(options: WriteOptions = {}): void {
    this.assertCreatable(options);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    nativeDisk.files.set(this.uri, bytes.slice(0, nativeDisk.maxWriteLength));
  }

  bytes(): Uint8Array {
    const bytes = nativeDisk.files.get(this.uri);
    assertCondition(bytes, `${this.uri} does not exist`);
    return bytes;
  }

  async copy(target: File, { overwrite }: WriteOptions = {}): Promise<void> {
    await Promise.resolve();
    target.create({ overwrite });
    target.write(this.bytes());
  }

  async move(target: File, options?: WriteOptions): Promise<void> {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  open(mode: string) {
    assertCondition(this.exists, `${this.uri} does not exist`);
    const handle = {
      offset: 0,
      readBytes: (length: number) => {
        assertCondition(mode === FileMode.ReadOnly, `Cannot read in mode ${mode}`);
        return this.bytes().slice(handle.offset, handle.offset + length);
      },
      writeBytes: (bytes: Uint8Array) => {
        assertCondition(mode === FileMode.WriteOnly, `Cannot write in mode ${mode}`);
        this.write(Uint8Array.of(...this.bytes(), ...bytes));
      },
      close: () => undefined,
    };
    return handle;
  }
}
