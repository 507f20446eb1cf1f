import { DROP_FLAGS, STAGES, type Drop, type DropFlag, type Stage } from '../models/entities';
import { indexById, type ProjectContents } from '../records/records';
import { isEqualJson } from './diffRecords';
import { findReplacedNote, type ReplacedNote } from './replacedNotes';

const DETAIL_FIELDS = ['cableIds', 'idfId', 'dropTypeId', 'location', 'pin'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export interface DropChanges {
  added: Drop[];
  /** Deleted on this phone, and changed on another after that. */
  revived: Drop[];
  deleted: Drop[];
  /** The number of this phone's drops on which each flag turns on. */
  setCounts: Record<DropFlag, number>;
  cleared: { drop: Drop; flags: DropFlag[] }[];
  edited: { previous: Drop; drop: Drop; fields: DetailField[] }[];
  changedNoteCount: number;
  replacedNotes: ReplacedNote[];
  /** Drops with a stage that stays on and takes another phone's date. */
  redatedCount: number;
}

function isDetailChanged(previous: Drop, drop: Drop, field: DetailField): boolean {
  if (isEqualJson(previous[field], drop[field])) return false;
  // A drop has not moved when its IDF only joins another of the same name.
  return (
    field !== 'idfId' || (previous.aliasIdfId ?? previous.idfId) !== (drop.aliasIdfId ?? drop.idfId)
  );
}

function addChanges(changes: DropChanges, previous: Drop, drop: Drop): void {
  for (const flag of DROP_FLAGS) if (drop[flag] && !previous[flag]) changes.setCounts[flag]++;
  const flags = DROP_FLAGS.filter((flag) => previous[flag] && !drop[flag]);
  if (flags.length > 0) changes.cleared.push({ drop, flags });

  const fields = DETAIL_FIELDS.filter((field) => isDetailChanged(previous, drop, field));
  if (fields.length > 0) changes.edited.push({ previous, drop, fields });

  if (drop.notes !== previous.notes) changes.changedNoteCount++;
  const replacedNote = findReplacedNote(previous, drop);
  if (replacedNote) changes.replacedNotes.push(replacedNote);

  const isRedated = (stage: Stage) =>
    previous[stage] &&
    drop[stage] &&
    previous.stageCompletedAt[stage] !== drop.stageCompletedAt[stage];
  if (STAGES.some(isRedated)) changes.redatedCount++;
}

export function compareDrops(previous: ProjectContents, next: ProjectContents): DropChanges {
  const changes: DropChanges = {
    added: [],
    revived: [],
    deleted: [],
    setCounts: {
      roughPulled: 0,
      terminated: 0,
      tested: 0,
      patched: 0,
      completeOverride: 0,
      attention: 0,
    },
    cleared: [],
    edited: [],
    changedNoteCount: 0,
    replacedNotes: [],
    redatedCount: 0,
  };
  const remainingDrops = indexById(previous.drops);
  const tombstones = indexById(previous.tombstones);
  for (const drop of next.drops) {
    const previousDrop = remainingDrops.get(drop.id);
    remainingDrops.delete(drop.id);
    if (!previousDrop) (tombstones.has(drop.id) ? changes.revived : changes.added).push(drop);
    else if (previousDrop !== drop) addChanges(changes, previousDrop, drop);
  }
  return { ...changes, deleted: [...remainingDrops.values()] };
}
