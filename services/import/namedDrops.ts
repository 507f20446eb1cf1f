import type { Drop } from '../models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../models/labels';
import { getProjectContents, indexById, type Records } from '../records/records';
import { normalizeName } from '../text/names';

/** An IDF and a type by name, which is how a file refers to them. */
export interface DropNames {
  idfName: string | null;
  dropTypeName: string | null;
}

export interface NamedDrop extends DropNames {
  drop: Drop;
}

export function listNamedDrops(records: Records, projectId: string): NamedDrop[] {
  const { drops, idfs } = getProjectContents(records, projectId);
  const idfsById = indexById(idfs);
  const dropTypesById = indexById(records.dropTypes);
  return drops.map((drop) => ({
    drop,
    idfName: idfsById.get(drop.idfId ?? '')?.name ?? null,
    dropTypeName: dropTypesById.get(drop.dropTypeId ?? '')?.name ?? null,
  }));
}

/** Maps each normalized cable ID to the drops that have it. */
export function indexByCableId(namedDrops: readonly NamedDrop[]): Map<string, NamedDrop[]> {
  const dropsByCableId = new Map<string, NamedDrop[]>();
  for (const namedDrop of namedDrops) {
    for (const cableId of namedDrop.drop.cableIds) {
      const key = normalizeName(cableId);
      const drops = dropsByCableId.get(key);
      if (!drops) dropsByCableId.set(key, [namedDrop]);
      else if (drops[drops.length - 1] !== namedDrop) drops.push(namedDrop);
    }
  }
  return dropsByCableId;
}

/** The duplicate rule's key, by names instead of record IDs. */
export function getCableKey({ idfName, dropTypeName }: DropNames, cableId: string): string {
  return `${idfName ?? ''}\n${dropTypeName ?? ''}\n${cableId}`.toLowerCase();
}

export function formatNames({ idfName, dropTypeName }: DropNames): string {
  return `${dropTypeName ?? NO_TYPE_LABEL} · ${idfName ?? NO_IDF_LABEL}`;
}
