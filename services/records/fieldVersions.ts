import {
  DROP_FLAGS,
  type DropField,
  type Idf,
  type IdfField,
  type MediaField,
  type ProjectField,
  type Timestamp,
  type VersionedRecord,
} from '../models/entities';

export const PROJECT_FIELDS: readonly ProjectField[] = ['name', 'client'];
export const IDF_FIELDS: readonly IdfField[] = ['name', 'sortOrder'];
export const MEDIA_FIELDS: readonly MediaField[] = ['kind', 'caption'];

/** The time of `cableIds` also covers `size`, and the time of a stage also covers its date. */
export const DROP_FIELDS: readonly DropField[] = [
  'cableIds',
  'idfId',
  'dropTypeId',
  'location',
  ...DROP_FLAGS,
  'notes',
  'pin',
];

export function listChangedFields<Item, Field extends keyof Item>(
  fields: readonly Field[],
  previous: Item,
  next: Item,
): Field[] {
  return fields.filter(
    (field) =>
      previous[field] !== next[field] &&
      JSON.stringify(previous[field]) !== JSON.stringify(next[field]),
  );
}

export function getFieldTime<Field extends string>(
  item: VersionedRecord<Field>,
  field: Field,
): Timestamp {
  return item.fieldUpdatedAt[field] ?? item.createdAt;
}

/** The time of the latest change to any field of `item`. */
export function getLatestTime(item: VersionedRecord<string>): Timestamp {
  let latestTime = item.createdAt;
  for (const time of Object.values(item.fieldUpdatedAt)) {
    if (time && time > latestTime) latestTime = time;
  }
  return latestTime;
}

/** Returns `now`, or 1 ms after `replacedTime` when the device clock is not past it. */
export function getTimeAfter(replacedTime: Timestamp, now: Timestamp): Timestamp {
  return now > replacedTime ? now : new Date(Date.parse(replacedTime) + 1).toISOString();
}

/** The separately created IDFs that `idf` stands for, itself first. */
export function listIdfMembers({ aliases = [], ...idf }: Idf): Idf[] {
  return [idf, ...aliases];
}
