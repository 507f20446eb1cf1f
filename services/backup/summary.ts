import { sumBy } from '../collections';
import type { MediaItem } from '../models/entities';
import { getProjectContents, type Records } from '../records/records';
import { formatCount } from '../text/format';

export interface MediaCounts {
  photoCount: number;
  planCount: number;
}

export interface ContentCounts extends MediaCounts {
  projectCount: number;
  dropCount: number;
}

export function listMediaItems(records: Records): MediaItem[] {
  return records.projects.flatMap(({ id }) => getProjectContents(records, id).mediaItems);
}

export function countMedia(mediaItems: readonly MediaItem[]): MediaCounts {
  const photoCount = mediaItems.filter((item) => item.kind === 'photo').length;
  return { photoCount, planCount: mediaItems.length - photoCount };
}

export function countContents(records: Records): ContentCounts {
  return {
    projectCount: records.projects.length,
    dropCount: sumBy(records.projects, ({ id }) => getProjectContents(records, id).drops.length),
    ...countMedia(listMediaItems(records)),
  };
}

/** Gives a phrase for each count above zero: `['12 photos', '1 plan']`. */
export function listMediaPhrases({ photoCount, planCount }: MediaCounts): string[] {
  return [
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
    ...(planCount > 0 ? [formatCount(planCount, 'plan')] : []),
  ];
}
