import { getNextSortOrder, sortIdfs } from '../../services/drops/breakdown';
import { findMoveConflicts } from '../../services/drops/duplicates';
import type { Idf } from '../../services/models/entities';
import { UserError } from '../../services/models/errors';
import { buildIdf } from '../../services/models/factories';
import { idfInputSchema, validateInput } from '../../services/models/schemas';
import { assertUniqueName } from '../../services/models/uniqueName';
import { getProjectContents, requireById } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

export function createIdf(projectId: string, name: string): AppThunk<Edit & { idf: Idf }> {
  return commitEdit((records, context) => {
    const { idfs } = getProjectContents(records, projectId);
    const sortOrder = getNextSortOrder(idfs);
    const idf = buildIdf(
      { projectId, sortOrder, ...validateInput(idfInputSchema, { name }) },
      context,
    );
    assertUniqueName(idfs, idf, 'an IDF');
    return { changeSet: { idfs: { put: [idf] } }, idf };
  });
}

export function renameIdf(projectId: string, idfId: string, name: string): AppThunk<Edit> {
  return commitEdit((records) => {
    const { idfs } = getProjectContents(records, projectId);
    const idf = { ...requireById(idfs, idfId, 'IDF'), ...validateInput(idfInputSchema, { name }) };
    assertUniqueName(idfs, idf, 'an IDF');
    return { changeSet: { idfs: { put: [idf] } } };
  });
}

/** Moves the IDF one position up (`-1`) or down (`1`). */
export function moveIdf(projectId: string, idfId: string, offset: -1 | 1): AppThunk<Edit> {
  return commitEdit((records) => {
    const idfs = sortIdfs(getProjectContents(records, projectId).idfs);
    const movedIdf = requireById(idfs, idfId, 'IDF');
    const index = idfs.indexOf(movedIdf);
    idfs.splice(index, 1);
    idfs.splice(Math.max(0, index + offset), 0, movedIdf);
    return { changeSet: { idfs: { put: idfs.map((idf, sortOrder) => ({ ...idf, sortOrder })) } } };
  });
}

export interface IdfReassignment {
  targetIdfId: string | null;
  /** Leaves the drops that would conflict in the IDF, which then is not deleted. */
  skipsConflicts: boolean;
}

export function deleteIdf(
  projectId: string,
  idfId: string,
  { targetIdfId, skipsConflicts }: IdfReassignment,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const { idfs, drops } = getProjectContents(records, projectId);
    const idf = requireById(idfs, idfId, 'IDF');
    if (targetIdfId === idfId) throw new UserError('Choose another IDF for the drops.');
    if (targetIdfId !== null) requireById(idfs, targetIdfId, 'IDF');
    const target = { idfId: targetIdfId };
    const idfDrops = drops.filter((drop) => drop.idfId === idfId);
    const skippedDrops = new Set(skipsConflicts ? findMoveConflicts(drops, idfDrops, target) : []);
    const movedDrops = idfDrops.filter((drop) => !skippedDrops.has(drop));
    return {
      changeSet: {
        drops: { put: movedDrops.map((drop) => ({ ...drop, ...target })) },
        idfs: { remove: skippedDrops.size === 0 ? [idf] : [] },
      },
    };
  });
}
