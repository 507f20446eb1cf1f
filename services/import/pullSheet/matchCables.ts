import { isSameName, normalizeName } from '../../text/names';
import type { ImportedDrop } from '../importPlan';
import { getCableKey, indexByCableId, type NamedDrop } from '../namedDrops';

export interface CableMatch {
  importedDrop: ImportedDrop;
  cableId: string;
  /** None for a new cable, and several when the row does not say which drop it means. */
  candidates: NamedDrop[];
  /** The candidates have the cable ID, but under another IDF or type than the row's. */
  isElsewhere: boolean;
}

/** A row that names no IDF, or no type, fits any. */
function narrowByName(
  candidates: NamedDrop[],
  importedDrop: ImportedDrop,
  field: 'idfName' | 'dropTypeName',
): NamedDrop[] {
  const name = importedDrop[field];
  return name === null ? candidates : candidates.filter((drop) => isSameName(drop[field], name));
}

/**
 * Returns one match for each cable of `importedDrops`, in their order. An existing cable matches one
 * row at most, and goes to the row that describes it best.
 */
export function matchCables(
  importedDrops: readonly ImportedDrop[],
  namedDrops: readonly NamedDrop[],
): CableMatch[] {
  const unclaimedDrops = indexByCableId(namedDrops);
  const dropsByCableKey = new Map<string, NamedDrop[]>();
  unclaimedDrops.forEach((drops, cableId) => {
    for (const drop of drops) {
      const key = getCableKey(drop, cableId);
      dropsByCableKey.set(key, [...(dropsByCableKey.get(key) ?? []), drop]);
    }
  });
  const matches = importedDrops.flatMap((importedDrop) =>
    importedDrop.cableIds.map((cableId): CableMatch => ({
      importedDrop,
      cableId,
      candidates: [],
      isElsewhere: false,
    })),
  );

  function claimCandidates(select: (match: CableMatch, drops: NamedDrop[]) => NamedDrop[]) {
    for (const match of matches) {
      const cableId = normalizeName(match.cableId);
      const drops = unclaimedDrops.get(cableId);
      if (match.candidates.length > 0 || !drops?.length) continue;
      const candidates = select(match, drops);
      match.candidates = candidates;
      if (candidates.length !== 1) continue;
      unclaimedDrops.set(
        cableId,
        drops.filter((drop) => drop !== candidates[0]),
      );
    }
  }

  claimCandidates(
    ({ importedDrop, cableId }) => dropsByCableKey.get(getCableKey(importedDrop, cableId)) ?? [],
  );
  claimCandidates(({ importedDrop }, drops) =>
    narrowByName(narrowByName(drops, importedDrop, 'idfName'), importedDrop, 'dropTypeName'),
  );
  for (const match of matches) match.isElsewhere = match.candidates.length === 0;
  claimCandidates(({ importedDrop }, drops) => narrowByName(drops, importedDrop, 'idfName'));
  claimCandidates(({ importedDrop }, drops) => {
    const dropsOfType = narrowByName(drops, importedDrop, 'dropTypeName');
    return dropsOfType.length > 0 ? dropsOfType : drops;
  });
  for (const match of matches) match.isElsewhere &&= match.candidates.length > 0;
  return matches;
}
