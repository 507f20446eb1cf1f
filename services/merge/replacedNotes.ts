import type { Drop, Timestamp } from '../models/entities';
import { MAX_NOTES_LENGTH } from '../models/limits';
import { getTimeAfter } from '../records/fieldVersions';
import { indexById } from '../records/records';
import { stampFields } from '../records/stampFields';

/** A note on this phone whose text the file's newer note does not contain. */
export interface ReplacedNote {
  /** The merged drop, with the file's note. */
  drop: Drop;
  phoneNotes: string;
  /** The note that keeps this phone's text too. Null when it would be too long. */
  keptNotes: string | null;
}

function combineNotes(phoneNotes: string, fileNotes: string): string | null {
  if (phoneNotes.includes(fileNotes)) return phoneNotes;
  const phoneLines = new Set(phoneNotes.split('\n'));
  const newLines = fileNotes.split('\n').filter((line) => line === '' || !phoneLines.has(line));
  const notes = [phoneNotes, ...newLines].join('\n').trim();
  return notes.length <= MAX_NOTES_LENGTH ? notes : null;
}

export function findReplacedNote(phoneDrop: Drop, drop: Drop): ReplacedNote | null {
  const phoneNotes = phoneDrop.notes;
  if (drop.notes.includes(phoneNotes)) return null;
  return { drop, phoneNotes, keptNotes: combineNotes(phoneNotes, drop.notes) };
}

/**
 * Keeps this phone's text in the drops that `combinedNoteIds` names. That is an edit, dated after both
 * notes, so it spreads to the other phones and the same file does not replace it again.
 */
export function keepNotes(
  phoneDrops: readonly Drop[],
  mergedDrops: readonly Drop[],
  combinedNoteIds: ReadonlySet<string>,
  now: Timestamp,
): Drop[] {
  const combinedDrops = indexById(phoneDrops.filter(({ id }) => combinedNoteIds.has(id)));
  return mergedDrops.map((drop) => {
    const phoneDrop = combinedDrops.get(drop.id);
    const notes = phoneDrop && findReplacedNote(phoneDrop, drop)?.keptNotes;
    if (!notes) return drop;
    // A slow clock must not set `updatedAt` back, or the same file would set it forward again.
    return stampFields(drop, { ...drop, notes }, ['notes'], getTimeAfter(drop.updatedAt, now));
  });
}
