import { strToU8, Zip, ZipDeflate, ZipPassThrough, type ZipInputFile } from 'fflate';

import type { FileReader, FileWriter } from '../../device/types';
import { readInChunks } from '../../files/fileAccess';
import { ZIP_ENTRY_TIME } from '../../files/zipEntryTime';
import type { ProgressReporter } from '../../tasks/progress';

/** Writes a zip entry by entry, and passes each chunk to the file before it takes the next. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writer: Pick<FileWriter, 'write'>) {}

  async addJson(path: string, content: unknown): Promise<void> {
    const entry = new ZipDeflate(path, { level: 1 });
    this.addEntry(entry);
    entry.push(strToU8(JSON.stringify(content)), true);
    await this.flush();
  }

  /** Stores the file without compression, which would gain nothing on an image. */
  async addFile(path: string, reader: FileReader, reportBytes: ProgressReporter): Promise<void> {
    const entry = new ZipPassThrough(path);
    this.addEntry(entry);
    await readInChunks(reader, { offset: 0, length: reader.size }, async (chunk) => {
      entry.push(chunk);
      await this.flush();
      await reportBytes(chunk.length);
    });
    entry.push(new Uint8Array(0), true);
    await this.flush();
  }

  async finish(): Promise<void> {
    this.zip.end();
    await this.flush();
  }

  private addEntry(entry: ZipInputFile): void {
    entry.mtime = ZIP_ENTRY_TIME;
    this.zip.add(entry);
  }

  private async flush(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      if (chunk.length > 0) await this.writer.write(chunk);
    }
  }
}
