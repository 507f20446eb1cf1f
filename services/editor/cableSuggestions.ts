import { incrementCableId } from '../drops/cableIds';
import type { Drop } from '../models/entities';
import { normalizeName } from '../text/names';

/** A number per drop and a letter per cable: `214A`. */
const LETTERED_ID = /\d[a-z]$/i;

/** The ID of the next cable in the same drop: `C-010` after `C-009`, `214B` after `214A`, or ''. */
export function getFollowingCableId(cableId: string): string {
  const trimmedId = cableId.trim();
  if (!LETTERED_ID.test(trimmedId)) return incrementCableId(trimmedId) ?? '';
  if (/z$/i.test(trimmedId)) return '';
  return trimmedId.replace(/.$/, (letter) => String.fromCharCode(letter.charCodeAt(0) + 1));
}

/** The normalized cable IDs of every type, so that a suggestion stays free when the type changes. */
export function collectIdfCableIds(drops: readonly Drop[], idfId: string | null): Set<string> {
  const usedIds = new Set<string>();
  for (const drop of drops) {
    if (drop.idfId !== idfId) continue;
    for (const cableId of drop.cableIds) usedIds.add(normalizeName(cableId));
  }
  return usedIds;
}

/** The first ID after `cableId` that is not in `usedIds`, or '' when no ID follows it. */
export function findFreeCableId(cableId: string, usedIds: ReadonlySet<string>): string {
  let nextId = getFollowingCableId(cableId);
  while (nextId !== '' && usedIds.has(normalizeName(nextId))) nextId = getFollowingCableId(nextId);
  return nextId;
}

function buildCableRun(firstId: string, size: number): string[] {
  return size === 0 ? [] : [firstId, ...buildCableRun(getFollowingCableId(firstId), size - 1)];
}

/** The first free run of `size` IDs after `previousIds`. They are blank without a number to count. */
export function suggestCableIds(
  previousIds: readonly string[],
  size: number,
  usedIds: ReadonlySet<string>,
): string[] {
  const [firstId = ''] = previousIds;
  let startId = incrementCableId(LETTERED_ID.test(firstId) ? firstId : (previousIds.at(-1) ?? ''));
  while (startId !== null) {
    const cableIds = buildCableRun(startId, size);
    if (!cableIds.some((cableId) => usedIds.has(normalizeName(cableId)))) return cableIds;
    startId = incrementCableId(startId);
  }
  return buildCableRun('', size);
}
