import type { Drop } from '../models/entities';
import { formatCount } from '../text/format';
import { getNaturalSortKey, sortByKey } from '../text/naturalOrder';
import { memoizeByIdentity } from './memoizeByIdentity';

const LAST_DIGIT_RUN = /\d+(?=\D*$)/;

/** Adds `step` to the last number in `cableId`, keeping its padding. Null when it has no number. */
export function incrementCableId(cableId: string, step = 1): string | null {
  if (!LAST_DIGIT_RUN.test(cableId)) return null;
  return cableId.replace(LAST_DIGIT_RUN, (digits) =>
    String(BigInt(digits) + BigInt(step)).padStart(digits.length, '0'),
  );
}

/** Three or four consecutive IDs become a range, `C-001 – C-004`. Any other set is shown in full. */
export function formatCableIds(cableIds: readonly string[]): string {
  const [firstId = ''] = cableIds;
  const isRange =
    cableIds.length >= 3 && cableIds.every((id, index) => id === incrementCableId(firstId, index));
  return isRange ? `${firstId} – ${cableIds[cableIds.length - 1]}` : cableIds.join(' · ');
}

/** Names one drop by its cable IDs, and any other number by the count. */
export function describeDrops(drops: readonly Drop[]): string {
  const [firstDrop, secondDrop] = drops;
  return firstDrop && !secondDrop
    ? formatCableIds(firstDrop.cableIds)
    : formatCount(drops.length, 'drop');
}

/** Cached on the array, which an edit of any other field of the drop keeps. */
export const getCableSortKey = memoizeByIdentity((cableIds: readonly string[]) =>
  cableIds.map(getNaturalSortKey).join('\u0000'),
);

export function sortByCableId(drops: readonly Drop[]): Drop[] {
  return sortByKey(drops, (drop) => getCableSortKey(drop.cableIds));
}
