import type { FileSystem } from '../device/types';
import { withFileReader } from '../files/fileAccess';
import { createProgressReporter, type TaskObserver } from '../tasks/progress';
import { findStoredMediaFiles, type Archive } from './archive';
import { DamagedFileError } from './errors';
import { assertManifestCounts, validateManifest, type Manifest } from './manifest';
import { getSnapshotUri, listSnapshotFiles, type SnapshotFile } from './snapshotFiles';
import { listMediaItems } from './summary';
import { parseJson, RecordCollector } from './validation/RecordCollector';

const LINE_FEED = 0x0a;
const MAX_MANIFEST_LINE_BYTES = 1024;

export interface SnapshotSummary extends SnapshotFile {
  /** Null when the first line of the file cannot be read. */
  manifest: Manifest | null;
}

function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines: Uint8Array[] = [];
  for (let start = 0; start < bytes.length;) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start);
    const end = lineFeedIndex === -1 ? bytes.length : lineFeedIndex;
    lines.push(bytes.subarray(start, end));
    start = end + 1;
  }
  return lines;
}

function parseManifestLine(line: Uint8Array = new Uint8Array(0)): Manifest {
  return validateManifest(parseJson(line));
}

/** Resolves to the snapshots, newest first. It reads only the first line of each. */
export async function listSnapshots(fileSystem: FileSystem): Promise<SnapshotSummary[]> {
  const summarizeSnapshot = async (snapshot: SnapshotFile) => {
    const uri = getSnapshotUri(fileSystem, snapshot.name);
    const manifest = await withFileReader(fileSystem, uri, async (reader) =>
      parseManifestLine(splitLines(await reader.read(0, MAX_MANIFEST_LINE_BYTES))[0]),
    ).catch(() => null);
    return { ...snapshot, manifest };
  };
  return Promise.all((await listSnapshotFiles(fileSystem)).map(summarizeSnapshot));
}

/** A snapshot has no media of its own: the archive offers the files that are still on the phone. */
export async function openSnapshot(
  fileSystem: FileSystem,
  name: string,
  observer: TaskObserver = {},
): Promise<Archive> {
  const bytes = await fileSystem.readBytes(getSnapshotUri(fileSystem, name));
  const [manifestLine, ...pageLines] = splitLines(bytes);
  const manifest = parseManifestLine(manifestLine);
  if (pageLines.length !== manifest.pageCount) {
    throw new DamagedFileError('some of its records are missing');
  }
  const reportPages = createProgressReporter(pageLines.length, observer);
  const collector = new RecordCollector();
  for (const line of pageLines) {
    collector.addPage(line);
    await reportPages(1);
  }
  const records = collector.buildRecords();
  assertManifestCounts(manifest, records);
  const mediaFiles = await findStoredMediaFiles(fileSystem, listMediaItems(records));
  return { source: 'snapshot', createdAt: manifest.createdAt, records, mediaFiles };
}
