import type { MediaItem, MediaKind } from '../models/entities';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = {
  floorplan: 'Floor plan',
  blueprint: 'Blueprint',
  photo: 'Photo',
};

export const MEDIA_KIND_ORDER: readonly MediaKind[] = ['floorplan', 'blueprint', 'photo'];

/** Floor plans and blueprints keep their original file and can hold pins. */
export function isPlanKind(kind: MediaKind): boolean {
  return kind !== 'photo';
}

/** The label in the middle of a sentence: `floor plan`. */
export function getKindNoun(kind: MediaKind): string {
  return MEDIA_KIND_LABELS[kind].toLowerCase();
}

/** A photo that was added as a plan has an original, which can hold location tags and stays here. */
export function getSharedPath({ kind, filePath, displayPath }: MediaItem): string {
  return isPlanKind(kind) ? filePath : displayPath;
}

export function getMediaTitle({ caption, kind }: MediaItem): string {
  return caption || MEDIA_KIND_LABELS[kind];
}
