import {
  STAGES,
  type DropField,
  type MediaItem,
  type Stage,
  type Timestamp,
  type VersionedRecord,
} from '../models/entities';
import {
  DROP_FIELDS,
  getFieldTime,
  IDF_FIELDS,
  MEDIA_FIELDS,
  PROJECT_FIELDS,
} from '../records/fieldVersions';
import { normalizeName } from '../text/names';
import { isEqualJson } from './diffRecords';
import type { DropEntry, Entry, Replica } from './replica';

type Versioned<Field extends string> = VersionedRecord<Field> & Record<Field, unknown>;

function getLaterTime<Time extends Timestamp | null>(left: Time, right: Time): Time {
  return (right ?? '') > (left ?? '') ? right : left;
}

function joinTimes<Times extends Partial<Record<string, Timestamp>>>(left: Times, right: Times) {
  const times = { ...left };
  for (const key in right) {
    if ((right[key] ?? '') > (times[key] ?? '')) times[key] = right[key];
  }
  return times;
}

/** Between equal times the greater key wins: on beats off, and any value beats none. */
function getTieKey(value: unknown): string {
  if (typeof value === 'string') return value;
  return value === null ? '' : JSON.stringify(value);
}

function isStage(field: DropField): field is Stage {
  return (STAGES as readonly string[]).includes(field);
}

/** Renaming a type changes no drop, so the rename shows here, as a tie that the later name wins. */
function getDropTieKey({ record, dropType }: DropEntry, field: DropField): string {
  if (field === 'dropTypeId') {
    return dropType ? `${dropType.renamedAt ?? ''} ${normalizeName(dropType.name)}` : '';
  }
  if (isStage(field)) return record[field] ? `on ${record.stageCompletedAt[field] ?? ''}` : '';
  return record[field] === false ? '' : getTieKey(record[field]);
}

/** The fields in which the value of `right` replaces the value of `left`. */
function listNewerFields<Field extends string>(
  fields: readonly Field[],
  left: VersionedRecord<Field>,
  right: VersionedRecord<Field>,
  winsTie: (field: Field) => boolean,
): Field[] {
  return fields.filter((field) => {
    const leftTime = getFieldTime(left, field);
    const rightTime = getFieldTime(right, field);
    return rightTime === leftTime ? winsTie(field) : rightTime > leftTime;
  });
}

function takeFields<Field extends string, Item extends Versioned<Field>>(
  newerFields: readonly Field[],
  left: Item,
  right: Item,
): Item {
  const record: Item = {
    ...left,
    updatedAt: getLaterTime(left.updatedAt, right.updatedAt),
    fieldUpdatedAt: joinTimes(left.fieldUpdatedAt, right.fieldUpdatedAt),
  };
  for (const field of newerFields) record[field] = right[field];
  return record;
}

function joinRecords<Field extends string, Item extends Versioned<Field>>(
  fields: readonly Field[],
  left: Item,
  right: Item,
): Item {
  const winsTie = (field: Field) => getTieKey(right[field]) > getTieKey(left[field]);
  return takeFields(listNewerFields(fields, left, right, winsTie), left, right);
}

/** Most drops are the same on both phones. Their `dropTypeId` can differ, and is not read. */
function isSameDrop(left: DropEntry, right: DropEntry): boolean {
  return (
    left.record.updatedAt === right.record.updatedAt &&
    left.dropType?.name === right.dropType?.name &&
    left.dropType?.renamedAt === right.dropType?.renamedAt &&
    isEqualJson(left.record, right.record, 'dropTypeId')
  );
}

function joinDrops(left: DropEntry, right: DropEntry): DropEntry {
  if (isSameDrop(left, right)) return left;
  const winsTie = (field: DropField) => getDropTieKey(right, field) > getDropTieKey(left, field);
  const newerFields = listNewerFields(DROP_FIELDS, left.record, right.record, winsTie);
  const record = takeFields(newerFields, left.record, right.record);
  record.size = record.cableIds.length;
  for (const stage of newerFields.filter(isStage)) {
    const completedAt = right.record.stageCompletedAt[stage];
    record.stageCompletedAt = { ...record.stageCompletedAt, [stage]: completedAt };
    if (!completedAt) delete record.stageCompletedAt[stage];
  }
  return {
    ...left,
    record,
    dropType: (newerFields.includes('dropTypeId') ? right : left).dropType,
  };
}

/** Each link is a field of its own. Between equal times the link wins over its removal. */
function joinMediaItems(left: MediaItem, right: MediaItem): MediaItem {
  const listCurrentLinks = (item: MediaItem, other: MediaItem) =>
    item.dropIds.filter(
      (id) =>
        (item.linkUpdatedAt[id] ?? '') >= (other.linkUpdatedAt[id] ?? '') ||
        other.dropIds.includes(id),
    );
  return {
    ...joinRecords(MEDIA_FIELDS, left, right),
    dropIds: [...new Set([...listCurrentLinks(left, right), ...listCurrentLinks(right, left)])],
    linkUpdatedAt: joinTimes(left.linkUpdatedAt, right.linkUpdatedAt),
  };
}

function joinEntries<Value extends Entry<unknown>>(
  left: ReadonlyMap<string, Value>,
  right: ReadonlyMap<string, Value>,
  joinValues: (left: Value, right: Value) => Value,
): Map<string, Value> {
  const entries = new Map(left);
  right.forEach((rightEntry, id) => {
    const leftEntry = left.get(id);
    const entry = leftEntry ? joinValues(leftEntry, rightEntry) : rightEntry;
    const deletedAt = getLaterTime(leftEntry?.deletedAt ?? null, rightEntry.deletedAt);
    entries.set(id, deletedAt === entry.deletedAt ? entry : { ...entry, deletedAt });
  });
  return entries;
}

/**
 * Takes the newer value of every field, also of deleted records. The join is commutative,
 * associative and idempotent, except that `groupId` and `archived` stay those of `local`.
 */
export function joinReplicas(local: Replica, incoming: Replica): Replica {
  return {
    project: joinRecords(PROJECT_FIELDS, local.project, incoming.project),
    drops: joinEntries(local.drops, incoming.drops, joinDrops),
    idfs: joinEntries(local.idfs, incoming.idfs, (left, right) => ({
      ...left,
      record: joinRecords(IDF_FIELDS, left.record, right.record),
    })),
    mediaItems: joinEntries(local.mediaItems, incoming.mediaItems, (left, right) => ({
      ...left,
      record: joinMediaItems(left.record, right.record),
    })),
  };
}
