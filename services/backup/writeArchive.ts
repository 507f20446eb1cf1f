import { sumBy } from '../collections';
import type { Services } from '../device/types';
import { withFileReader, withFileWriter } from '../files/fileAccess';
import { getMediaUri } from '../media/mediaFiles';
import type { MediaItem } from '../models/entities';
import { SaveError, UserError } from '../models/errors';
import type { Records } from '../records/records';
import { CancelledError, createProgressReporter, type TaskObserver } from '../tasks/progress';
import { formatFileSize } from '../text/fileSize';
import { formatNumber } from '../text/format';
import { findStoredMediaFiles, hasMediaFiles } from './archive';
import { assertFreeSpace } from './freeSpace';
import { buildManifest, getPagePath, MANIFEST_PATH } from './manifest';
import { splitIntoPages } from './recordPages';
import { listMediaItems } from './summary';
import { ZipWriter } from './zip/ZipWriter';

/** Without the ZIP64 extension, a zip has 32-bit offsets and a 16-bit entry count. */
const MAX_ENTRY_COUNT = 65_534;
/** Leaves 294 MB below 2^32 for the compressed records and the headers. */
const MAX_MEDIA_BYTES = 4_000_000_000;
const ESTIMATED_COMPRESSED_BYTES_PER_RECORD = 100;
/** Compressing one record takes about as long as copying this many bytes of an image. */
const PROGRESS_BYTES_PER_RECORD = 4000;

export interface ArchiveContents {
  records: Records;
  /** The media items whose files go in. The records of all media items go in regardless. */
  mediaItems: readonly MediaItem[];
  /** By the path of a media entry: the path of another file, whose bytes the entry gets. */
  substitutePaths?: ReadonlyMap<string, string>;
}

export interface WrittenArchive {
  size: number;
  /** The requested media items that were left out because their files are gone. */
  missingMediaItems: MediaItem[];
}

function assertZipLimits(records: Records, entryCount: number, mediaBytes: number): void {
  const advice =
    records.projects.length > 1
      ? 'Use Share project in each project’s menu to save the projects one at a time.'
      : 'Use Share project in the project’s menu, and leave out the photos.';
  if (mediaBytes > MAX_MEDIA_BYTES) {
    throw new UserError(
      `The photos and plans take ${formatFileSize(mediaBytes)}, and one file holds at most ` +
        `${formatFileSize(MAX_MEDIA_BYTES)}. ${advice}`,
    );
  }
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new UserError(
      `There are too many photos and plans: they make ${formatNumber(entryCount)} parts, and one ` +
        `file holds at most ${formatNumber(MAX_ENTRY_COUNT)}. ${advice}`,
    );
  }
}

/** Streams a zip to `uri`. When it rejects, no file is left there. */
export async function writeArchive(
  { fileSystem, clock }: Pick<Services, 'fileSystem' | 'clock'>,
  uri: string,
  { records, mediaItems, substitutePaths }: ArchiveContents,
  observer: TaskObserver = {},
): Promise<WrittenArchive> {
  const reportItems = createProgressReporter(mediaItems.length, { signal: observer.signal });
  const mediaFiles = await findStoredMediaFiles(fileSystem, mediaItems, reportItems);
  const isOmitted = (item: MediaItem) => !hasMediaFiles(mediaFiles, item);
  const mediaBytes = sumBy([...mediaFiles.values()], (file) => file.size);
  const pages = splitIntoPages(records);
  const recordCount = sumBy(pages, (page) => page.records.length);
  assertZipLimits(records, 1 + pages.length + mediaFiles.size, mediaBytes);
  await assertFreeSpace(
    fileSystem,
    mediaBytes + recordCount * ESTIMATED_COMPRESSED_BYTES_PER_RECORD,
  );

  const manifest = buildManifest(records, {
    createdAt: clock.now().toISOString(),
    pageCount: pages.length,
    omittedMediaIds: listMediaItems(records)
      .filter(isOmitted)
      .map((item) => item.id),
  });
  const totalBytes = mediaBytes + recordCount * PROGRESS_BYTES_PER_RECORD;
  const reportBytes = createProgressReporter(totalBytes, observer);
  try {
    const size = await withFileWriter(fileSystem, uri, async (writer) => {
      const zip = new ZipWriter(writer);
      await zip.addJson(MANIFEST_PATH, manifest);
      for (const [pageIndex, page] of pages.entries()) {
        await zip.addJson(getPagePath(pageIndex), page);
        await reportBytes(page.records.length * PROGRESS_BYTES_PER_RECORD);
      }
      for (const path of mediaFiles.keys()) {
        const sourceUri = getMediaUri(fileSystem, substitutePaths?.get(path) ?? path);
        await withFileReader(fileSystem, sourceUri, (reader) =>
          zip.addFile(path, reader, reportBytes),
        );
      }
      await zip.finish();
    });
    return { size, missingMediaItems: mediaItems.filter(isOmitted) };
  } catch (error) {
    throw error instanceof CancelledError ? error : new SaveError(error);
  }
}
