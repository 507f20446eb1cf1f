import { STAGES, type Drop, type DropValues } from '../../models/entities';
import { MAX_NOTES_LENGTH } from '../../models/limits';
import { isSameName } from '../../text/names';
import { COLUMN_ROLE_LABELS } from '../columns/columnRoles';
import type { ImportedDrop } from '../importPlan';
import { quoteText } from '../sheet';

/** A change that a revised sheet offers for an existing drop. */
export interface Revision {
  values: Partial<DropValues>;
  detail: string;
}

/** An empty cell clears no location. */
export function findLocationRevision(drop: Drop, rows: readonly ImportedDrop[]): Revision | null {
  const locations = rows.map((row) => row.location).filter(Boolean);
  const [location] = locations;
  if (!location || locations.some((other) => isSameName(other, drop.location))) return null;
  return { values: { location }, detail: `${drop.location || 'No location'} → ${location}` };
}

/** The marks and notes that `rows` have and `drop` lacks. It clears nothing. */
export function findProgressRevision(drop: Drop, rows: readonly ImportedDrop[]): Revision | null {
  const values: Partial<DropValues> = {};
  const phrases: string[] = [];
  for (const field of [...STAGES, 'attention'] as const) {
    const isOn =
      field === 'attention' ? rows.some((row) => row[field]) : rows.every((row) => row[field]);
    if (!isOn || drop[field]) continue;
    values[field] = true;
    phrases.push(COLUMN_ROLE_LABELS[field]);
  }
  for (const row of rows) {
    const currentNotes = values.notes ?? drop.notes;
    if (currentNotes.includes(row.notes)) continue;
    const notes = `${currentNotes}\n${row.notes}`.trim();
    const fits = notes.length <= MAX_NOTES_LENGTH;
    if (fits) values.notes = notes;
    phrases.push(fits ? `Note ${quoteText(row.notes)}` : 'A note that does not fit');
  }
  return phrases.length > 0 ? { values, detail: phrases.join(', ') } : null;
}
