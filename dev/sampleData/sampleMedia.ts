import type { MediaItem, MediaKind, Timestamp } from '../../services/models/entities';
import { buildVersionedRecord } from '../../services/models/factories';
import { getMediaDirectoryPath } from '../../services/records/mediaPaths';
import { PLAN_HEIGHT, PLAN_WIDTH } from './planLayout';

interface SampleImage {
  kind: MediaKind;
  extension: 'jpg' | 'png';
  width: number;
  height: number;
}

const PHOTO: SampleImage = { kind: 'photo', extension: 'jpg', width: 1200, height: 900 };

/** The images in the images/ directory, which dev/scripts/renderSampleImages.ts draws. */
export const SAMPLE_IMAGES = {
  floorPlan: { kind: 'floorplan', extension: 'png', width: PLAN_WIDTH, height: PLAN_HEIGHT },
  riser: { kind: 'blueprint', extension: 'png', width: 1600, height: 1200 },
  patchPanel: PHOTO,
  faceplate: PHOTO,
  cableTray: PHOTO,
  rack: { ...PHOTO, width: 900, height: 1200 },
} satisfies Record<string, SampleImage>;

export type SampleImageName = keyof typeof SAMPLE_IMAGES;

export function getImageFileNames(imageName: SampleImageName) {
  return {
    image: `${imageName}.${SAMPLE_IMAGES[imageName].extension}`,
    thumbnail: `${imageName}Thumbnail.jpg`,
  };
}

/** Returns the name of the file in images/ that a sample media item's `path` is a copy of. */
export function getSourceFileName(path: string): string {
  return path.slice(path.lastIndexOf('-') + 1);
}

export function buildSampleMediaItem(
  imageName: SampleImageName,
  values: Pick<MediaItem, 'id' | 'projectId' | 'caption' | 'dropIds'>,
  createdAt: Timestamp,
): MediaItem {
  const { kind, width, height } = SAMPLE_IMAGES[imageName];
  const fileNames = getImageFileNames(imageName);
  const pathPrefix = `${getMediaDirectoryPath(values.projectId)}${values.id}-`;
  return {
    ...buildVersionedRecord({ now: createdAt, generateId: () => values.id }),
    ...values,
    kind,
    filePath: pathPrefix + fileNames.image,
    displayPath: pathPrefix + fileNames.image,
    thumbnailPath: pathPrefix + fileNames.thumbnail,
    width,
    height,
    linkUpdatedAt: Object.fromEntries(values.dropIds.map((dropId) => [dropId, createdAt])),
  };
}
