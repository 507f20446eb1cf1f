import type { Drop, DropType, Idf } from '../models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../models/labels';
import { findById, getProjectContents, type Records } from '../records/records';

export function getIdfName(idfs: readonly Idf[], idfId: string | null): string {
  return findById(idfs, idfId)?.name ?? NO_IDF_LABEL;
}

export function getDropTypeName(dropTypes: readonly DropType[], dropTypeId: string | null): string {
  return findById(dropTypes, dropTypeId)?.name ?? NO_TYPE_LABEL;
}

/** Gives `Data · IDF-2 · Room 204`. */
export function formatDropDetails(records: Records, drop: Drop): string {
  return [
    getDropTypeName(records.dropTypes, drop.dropTypeId),
    getIdfName(getProjectContents(records, drop.projectId).idfs, drop.idfId),
    drop.location,
  ]
    .filter(Boolean)
    .join(' · ');
}
