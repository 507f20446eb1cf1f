import type { Printer, PrintJob } from '../../services/device/types';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakePrinter implements Printer {
  fault: 'reject' | 'hang' | null = null;
  readonly jobs: PrintJob[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async printToFile(job: PrintJob): Promise<string> {
    this.jobs.push(job);
    if (this.fault === 'reject') throw new Error('printToFile rejected');
    if (this.fault === 'hang') await new Promise(() => undefined);
    return this.fileSystem.addCacheFile('pdf', `%PDF-1.7\n${job.html}`);
  }
}
