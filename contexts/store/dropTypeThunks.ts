import {
  describeArchivedUsage,
  findDropTypeConflicts,
  getDropTypeUsage,
} from '../../services/drops/dropTypeUsage';
import type { DropType } from '../../services/models/entities';
import { UserError } from '../../services/models/errors';
import { dropTypeInputSchema, validateInput } from '../../services/models/schemas';
import { assertUniqueName } from '../../services/models/uniqueName';
import { requireById } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

/** Creates a type, or renames the one with `dropTypeId`. */
export function saveDropType(
  name: string,
  dropTypeId?: string,
): AppThunk<Edit & { dropType: DropType }> {
  return commitEdit((records, { generateId }) => {
    const id = dropTypeId ? requireById(records.dropTypes, dropTypeId, 'type').id : generateId();
    const dropType = { id, ...validateInput(dropTypeInputSchema, { name }) };
    assertUniqueName(records.dropTypes, dropType, 'a type');
    return { changeSet: { dropTypes: { put: [dropType] } }, dropType };
  });
}

export interface DropTypeReassignment {
  targetDropTypeId: string | null;
  /** Leaves the drops that would conflict with the type, which then is not deleted. */
  skipsConflicts: boolean;
}

export function deleteDropType(
  dropTypeId: string,
  { targetDropTypeId, skipsConflicts }: DropTypeReassignment,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const dropType = requireById(records.dropTypes, dropTypeId, 'type');
    if (targetDropTypeId === dropTypeId) throw new UserError('Choose another type for the drops.');
    if (targetDropTypeId !== null) requireById(records.dropTypes, targetDropTypeId, 'type');
    const { drops, templates, archivedProjects } = getDropTypeUsage(records, dropTypeId);
    if (archivedProjects.length > 0) throw new UserError(describeArchivedUsage(archivedProjects));

    const target = { dropTypeId: targetDropTypeId };
    const skippedDrops = new Set(
      skipsConflicts ? findDropTypeConflicts(records, dropTypeId, targetDropTypeId) : [],
    );
    const movedDrops = drops.filter((drop) => !skippedDrops.has(drop));
    return {
      changeSet: {
        drops: { put: movedDrops.map((drop) => ({ ...drop, ...target })) },
        templates: { put: templates.map((template) => ({ ...template, ...target })) },
        dropTypes: { remove: skippedDrops.size === 0 ? [dropType] : [] },
      },
    };
  });
}
