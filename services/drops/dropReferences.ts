import { getProjectContents, requireById, type Records } from '../records/records';
import type { DropIdentity } from './duplicates';

/** Throws a `UserError` when the IDF or the type was deleted while a form held its ID. */
export function assertDropReferences(
  records: Records,
  projectId: string,
  { idfId, dropTypeId }: Omit<DropIdentity, 'cableIds'>,
): void {
  if (idfId !== null) requireById(getProjectContents(records, projectId).idfs, idfId, 'IDF');
  if (dropTypeId !== null) requireById(records.dropTypes, dropTypeId, 'type');
}
