import { useMemo } from 'react';

import type { DropIdentity } from '../../services/drops/duplicates';
import { indexScopeDrops } from '../../services/editor/cableConflicts';
import type { Drop } from '../../services/models/entities';

/** Keeps the index of `indexScopeDrops` between keystrokes. */
export function useScopeDrops(
  drops: readonly Drop[],
  { idfId, dropTypeId }: Omit<DropIdentity, 'cableIds'>,
  editedDropId?: string,
): Map<string, Drop> {
  return useMemo(
    () => indexScopeDrops(drops, { idfId, dropTypeId }, editedDropId),
    [drops, idfId, dropTypeId, editedDropId],
  );
}
