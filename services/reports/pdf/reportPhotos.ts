import type { Services } from '../../device/types';
import { removeFiles } from '../../files/fileAccess';
import { getMediaUri } from '../../media/mediaFiles';
import type { Drop, MediaItem } from '../../models/entities';
import { UserError } from '../../models/errors';
import { sortByKey } from '../../text/naturalOrder';
import type { ProjectReport } from '../reportData';

/** Android's WebView loads at most 20 MB, and the PDF must fit in an email. */
export const MAX_REPORT_PHOTO_COUNT = 48;

const PHOTO_ENCODING = { maxDimension: 800, format: 'jpeg', quality: 0.6 } as const;

const FAILURE_MESSAGE =
  'A photo could not be added: it is damaged, or device storage is full. Retry, or turn off Include photos.';

export interface ReportPhoto {
  /** Null when the file is missing. */
  dataUri: string | null;
  caption: string;
  drops: Drop[];
}

export interface ReportPhotos {
  photos: ReportPhoto[];
  /** The number of linked photos, including those past the limit. */
  linkedCount: number;
}

type PhotoServices = Pick<Services, 'fileSystem' | 'imageProcessor'>;

export function listLinkedPhotos(mediaItems: readonly MediaItem[]): MediaItem[] {
  return mediaItems.filter((item) => item.dropIds.length > 0);
}

async function readDataUri(
  { fileSystem, imageProcessor }: PhotoServices,
  { displayPath }: MediaItem,
): Promise<string | null> {
  const sourceUri = getMediaUri(fileSystem, displayPath);
  if ((await fileSystem.getFileSize(sourceUri)) === null) return null;
  const { uri } = await imageProcessor
    .encodeImage(sourceUri, PHOTO_ENCODING)
    .catch((cause: unknown) => {
      throw new UserError(FAILURE_MESSAGE, { cause });
    });
  try {
    return `data:image/jpeg;base64,${await fileSystem.readBase64(uri)}`;
  } finally {
    await removeFiles(fileSystem, [uri]);
  }
}

/** Scales down the newest linked photos, one at a time, and orders them as their drops are listed. */
export async function loadReportPhotos(
  services: PhotoServices,
  report: ProjectReport,
  mediaItems: readonly MediaItem[],
  startPhoto: (index: number, count: number) => Promise<void>,
): Promise<ReportPhotos> {
  const listedDrops = report.idfSections.flatMap((section) => section.drops);
  const dropIndexes = new Map(listedDrops.map((drop, index) => [drop.id, index]));
  const linkedItems = listLinkedPhotos(mediaItems);
  const entries = sortByKey(linkedItems, (item) => item.createdAt)
    .slice(-MAX_REPORT_PHOTO_COUNT)
    .map((item) => ({
      item,
      indexes: item.dropIds
        .flatMap((id) => dropIndexes.get(id) ?? [])
        .sort((left, right) => left - right),
    }))
    .sort((left, right) => (left.indexes[0] ?? 0) - (right.indexes[0] ?? 0));

  const photos: ReportPhoto[] = [];
  for (const { item, indexes } of entries) {
    await startPhoto(photos.length, entries.length);
    photos.push({
      dataUri: await readDataUri(services, item),
      caption: item.caption,
      drops: indexes.flatMap((index) => listedDrops[index] ?? []),
    });
  }
  return { photos, linkedCount: linkedItems.length };
}
