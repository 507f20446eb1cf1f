/** An ISO 8601 UTC time, as `Date.toISOString` writes it. Timestamps sort as strings. */
export type Timestamp = string;

export const STAGES = ['roughPulled', 'terminated', 'tested', 'patched'] as const;
export type Stage = (typeof STAGES)[number];
export type StageFlags = Record<Stage, boolean>;

/** In the order of a workbook's columns and of its exported values, so it must not change. */
export const DROP_FLAGS = [...STAGES, 'completeOverride', 'attention'] as const;
export type DropFlag = (typeof DROP_FLAGS)[number];

/** A record that merges field by field. A field without an entry dates from `createdAt`. */
export interface VersionedRecord<Field extends string> {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** `exists` is set by a change that alters no field: an undone deletion or a photo link. */
  fieldUpdatedAt: Partial<Record<Field | 'exists', Timestamp>>;
}

export interface ProjectGroup {
  id: string;
  name: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type ProjectField = 'name' | 'client';
export interface Project extends VersionedRecord<ProjectField> {
  groupId: string | null;
  name: string;
  client: string | null;
  archived: boolean;
}

export type IdfField = 'name' | 'sortOrder';
export interface Idf extends VersionedRecord<IdfField> {
  projectId: string;
  name: string;
  sortOrder: number;
  /** Set when another phone deleted this IDF, and it stays only because it has drops. */
  deletedAt?: Timestamp;
  /** The IDFs of the same name from other phones, which are shown as this one. */
  aliases?: Idf[];
}

export interface DropType {
  id: string;
  name: string;
  renamedAt?: Timestamp;
}

/** A position on a plan, as fractions from 0 to 1 of the image's width and height. */
export interface Pin {
  mediaId: string;
  x: number;
  y: number;
}

/** The values of a drop that the editor shows. */
export interface DropValues extends StageFlags {
  idfId: string | null;
  dropTypeId: string | null;
  cableIds: string[];
  location: string;
  completeOverride: boolean;
  attention: boolean;
  notes: string;
}

export type DropField = keyof DropValues | 'pin';
export interface Drop extends DropValues, VersionedRecord<DropField> {
  projectId: string;
  /** Always `cableIds.length`. */
  size: number;
  /** When each stage that is on was set. Absent when the date is unknown. */
  stageCompletedAt: Partial<Record<Stage, Timestamp>>;
  pin: Pin | null;
  /** The IDF that the drop was assigned to, when that is one of the `aliases` of `idfId`. */
  aliasIdfId?: string;
  /** The pin, while its plan is deleted or not on this phone. `pin` is then null. */
  hiddenPin?: Pin;
  /** The type of a deleted drop, when this phone has no type of that name. */
  hiddenDropType?: DropType;
}

export interface Template {
  id: string;
  name: string;
  size: number;
  dropTypeId: string | null;
  defaultFlags: StageFlags;
}

export const MEDIA_KINDS = ['blueprint', 'floorplan', 'photo'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type MediaField = 'kind' | 'caption';
/** Paths are relative to the documents directory, which iOS moves on an app update. */
export interface MediaItem extends VersionedRecord<MediaField> {
  projectId: string;
  kind: MediaKind;
  /** The file that is shared: a re-encoded photo, or the original of a plan. */
  filePath: string;
  /** The file that the viewer shows. Equals `filePath` for an item added as a photo. */
  displayPath: string;
  thumbnailPath: string;
  /** Pixel size of the file at `displayPath`. */
  width: number;
  height: number;
  caption: string;
  dropIds: string[];
  /** The links to deleted drops, which return if a merge brings the drop back. */
  hiddenDropIds?: string[];
  /** By drop ID: when the link was last made or removed. */
  linkUpdatedAt: Record<string, Timestamp>;
}

interface TombstoneOf<Collection extends string, DeletedRecord> {
  /** The ID of the deleted record. */
  id: string;
  projectId: string;
  collection: Collection;
  record: DeletedRecord;
  /** Null for a media item that is not deleted, but whose files have not reached this phone. */
  deletedAt: Timestamp | null;
}

/** Keeps a deletion, so that merging another phone's file does not bring the record back. */
export type Tombstone =
  TombstoneOf<'drops', Drop> | TombstoneOf<'idfs', Idf> | TombstoneOf<'mediaItems', MediaItem>;
