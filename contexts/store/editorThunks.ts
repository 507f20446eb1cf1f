import { formatCableIds } from '../../services/drops/cableIds';
import { applyDropValues } from '../../services/drops/dropValues';
import { validateDrop } from '../../services/editor/validateDrop';
import type { Drop, DropValues } from '../../services/models/entities';
import { buildDrop } from '../../services/models/factories';
import { getProjectContents, requireById } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

/** Creates a drop, and links those of `mediaIds` that are still in the gallery. */
export function createDrop(
  projectId: string,
  input: DropValues,
  mediaIds: readonly string[] = [],
): AppThunk<Edit & { drop: Drop }> {
  return commitEdit((records, context) => {
    const values = validateDrop(records, projectId, input);
    const blankDrop = buildDrop({ projectId, cableIds: values.cableIds }, context);
    const drop = applyDropValues(blankDrop, values, context.now);
    const linkedItems = getProjectContents(records, projectId)
      .mediaItems.filter((item) => mediaIds.includes(item.id))
      .map((item) => ({ ...item, dropIds: [...item.dropIds, drop.id] }));
    return {
      changeSet: { drops: { put: [drop] }, mediaItems: { put: linkedItems } },
      undoMessage: `Added ${formatCableIds(drop.cableIds)}`,
      drop,
    };
  });
}

/** Fields that are not in `changes` keep their stored values. */
export function updateDrop(
  projectId: string,
  dropId: string,
  changes: Partial<DropValues>,
): AppThunk<Edit> {
  return commitEdit((records, { now }) => {
    const drop = requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    const values = validateDrop(records, projectId, { ...drop, ...changes }, drop);
    return {
      changeSet: { drops: { put: [applyDropValues(drop, values, now)] } },
      undoMessage: `Saved ${formatCableIds(values.cableIds)}`,
    };
  });
}
