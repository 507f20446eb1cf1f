import { STAGES } from '../../models/entities';
import { MAX_NOTES_LENGTH } from '../../models/limits';
import { isSameName } from '../../text/names';
import type { ImportedDrop } from '../importPlan';

/** The ID without its final letter A–D, or null when it has no such letter. */
function getStem(cableId = ''): string | null {
  return /.[a-d]$/i.test(cableId) ? cableId.slice(0, -1).toLowerCase() : null;
}

function joinNotes(left: string, right: string): string {
  return `\n${left}\n`.includes(`\n${right}\n`) ? left : `${left}\n${right}`.trim();
}

function canJoin(group: ImportedDrop, drop: ImportedDrop): boolean {
  return (
    group.sheetName === drop.sheetName &&
    isSameName(group.idfName, drop.idfName) &&
    isSameName(group.dropTypeName, drop.dropTypeName) &&
    isSameName(group.location, drop.location) &&
    STAGES.every((stage) => group[stage] === drop[stage]) &&
    joinNotes(group.notes, drop.notes).length <= MAX_NOTES_LENGTH
  );
}

/** Joins adjacent single cables such as `214A` and `214B`. `drops` repeats no cable, so at most four join. */
export function groupLetteredRows(drops: readonly ImportedDrop[]): ImportedDrop[] {
  const groups: ImportedDrop[] = [];
  let previousStem: string | null = null;
  for (const drop of drops) {
    const stem = drop.cableIds.length === 1 ? getStem(drop.cableIds[0]) : null;
    const group = groups[groups.length - 1];
    if (group && stem !== null && stem === previousStem && canJoin(group, drop)) {
      groups[groups.length - 1] = {
        ...group,
        cableIds: [...group.cableIds, ...drop.cableIds],
        notes: joinNotes(group.notes, drop.notes),
        attention: group.attention || drop.attention,
      };
    } else {
      groups.push(drop);
    }
    previousStem = stem;
  }
  return groups;
}
