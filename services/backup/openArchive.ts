import { sumBy } from '../collections';
import type { FileReader, FileSystem } from '../device/types';
import { withFileReader, withFileWriter } from '../files/fileAccess';
import { detectFileKind, FILE_KIND_LABELS, FILE_SIGNATURE_LENGTH } from '../files/fileKind';
import { UserError } from '../models/errors';
import { listMediaPaths } from '../records/mediaPaths';
import { CancelledError, createProgressReporter, type TaskObserver } from '../tasks/progress';
import type { Archive, MediaFile } from './archive';
import { DamagedFileError, ForeignFileError } from './errors';
import { assertManifestCounts, getPagePath, MANIFEST_PATH, validateManifest } from './manifest';
import { listMediaItems } from './summary';
import { parseJson, RecordCollector } from './validation/RecordCollector';
import { readZipDirectory, type ZipEntry } from './zip/zipDirectory';
import { readZipEntry, streamZipEntry } from './zip/zipEntries';

/** Five times a page of drops whose every text has its greatest length. */
const MAX_PAGE_BYTES = 32_000_000;
/** More than a phone can hold in memory once it is parsed. */
const MAX_RECORD_BYTES = 500_000_000;
const RECORDS_SUBJECT = 'its records';

/** A computer that unpacks the zip and packs it again puts everything in one top directory. */
function findRootPath(entries: Map<string, ZipEntry>): string {
  if (entries.has(MANIFEST_PATH)) return '';
  const rootPaths = [...entries.keys()]
    .map((path) => path.slice(0, path.indexOf('/') + 1))
    .filter((rootPath) => entries.has(rootPath + MANIFEST_PATH));
  const [rootPath, otherRootPath] = new Set(rootPaths);
  if (rootPath && !otherRootPath) return rootPath;
  throw new ForeignFileError(entries.has('xl/workbook.xml') ? 'an Excel workbook' : undefined);
}

function assertRecordSizes(entries: readonly ZipEntry[]): void {
  const totalBytes = sumBy(entries, (entry) => entry.size);
  if (totalBytes > MAX_RECORD_BYTES || entries.some((entry) => entry.size > MAX_PAGE_BYTES)) {
    throw new UserError('This file holds more records than a phone has room for.');
  }
}

function describeMediaFile(fileSystem: FileSystem, uri: string, entry: ZipEntry): MediaFile {
  return {
    size: entry.size,
    copyTo: (targetUri, reportBytes) =>
      withFileReader(fileSystem, uri, (reader) =>
        withFileWriter(fileSystem, targetUri, (writer) =>
          streamZipEntry(reader, entry, 'a photo or plan', async (chunk) => {
            await writer.write(chunk);
            await reportBytes(chunk.length);
          }),
        ),
      ),
  };
}

async function readArchive(
  reader: FileReader,
  toMediaFile: (entry: ZipEntry) => MediaFile,
  observer: TaskObserver,
): Promise<Archive> {
  const fileKind = detectFileKind(await reader.read(0, FILE_SIGNATURE_LENGTH));
  if (fileKind !== 'zip') {
    throw new ForeignFileError(fileKind === 'unknown' ? undefined : FILE_KIND_LABELS[fileKind]);
  }
  const entries = await readZipDirectory(reader);
  const rootPath = findRootPath(entries);
  const requireEntry = (path: string, problem = 'some of its records are missing') => {
    const entry = entries.get(rootPath + path);
    if (!entry) throw new DamagedFileError(problem);
    return entry;
  };

  const manifestEntry = requireEntry(MANIFEST_PATH);
  assertRecordSizes([manifestEntry]);
  const manifestBytes = await readZipEntry(reader, manifestEntry, RECORDS_SUBJECT);
  const manifest = validateManifest(parseJson(manifestBytes));
  const pageEntries: ZipEntry[] = [];
  while (pageEntries.length < manifest.pageCount) {
    pageEntries.push(requireEntry(getPagePath(pageEntries.length)));
  }
  assertRecordSizes(pageEntries);

  const reportPages = createProgressReporter(pageEntries.length, observer);
  const collector = new RecordCollector();
  for (const entry of pageEntries) {
    collector.addPage(await readZipEntry(reader, entry, RECORDS_SUBJECT));
    await reportPages(1);
  }
  const records = collector.buildRecords();
  assertManifestCounts(manifest, records);

  const omittedMediaIds = new Set(manifest.omittedMediaIds);
  const mediaFiles = new Map(
    listMediaItems(records)
      .filter((item) => !omittedMediaIds.has(item.id))
      .flatMap(listMediaPaths)
      .map((path) => [path, toMediaFile(requireEntry(path, 'a photo or plan is missing from it'))]),
  );
  return { source: 'file', createdAt: manifest.createdAt, records, mediaFiles };
}

/**
 * Reads and validates the records of the zip at `uri`. The file must stay there until its media
 * are extracted, which is when their checksums are verified.
 */
export async function openArchive(
  fileSystem: FileSystem,
  uri: string,
  observer: TaskObserver = {},
): Promise<Archive> {
  try {
    return await withFileReader(fileSystem, uri, (reader) =>
      readArchive(reader, (entry) => describeMediaFile(fileSystem, uri, entry), observer),
    );
  } catch (error) {
    if (error instanceof UserError || error instanceof CancelledError) throw error;
    throw new UserError('This file could not be read. Choose it again.', { cause: error });
  }
}
