import { formatCableIds } from '../../services/drops/cableIds';
import { applyDropValues } from '../../services/drops/dropValues';
import type { Stage } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { getProjectContents, requireById } from '../../services/records/records';
import { formatCount } from '../../services/text/format';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

export function toggleStage(projectId: string, dropId: string, stage: Stage): AppThunk<Edit> {
  return commitEdit((records, { now }) => {
    const drop = requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    const isOn = !drop[stage];
    return {
      changeSet: { drops: { put: [applyDropValues(drop, { [stage]: isOn }, now)] } },
      undoMessage: `${STAGE_LABELS[stage]} ${isOn ? 'set' : 'cleared'} on ${formatCableIds(drop.cableIds)}`,
    };
  });
}

/** Also unlinks the drops' photos, which stay in the gallery. */
export function deleteDrops(projectId: string, dropIds: ReadonlySet<string>): AppThunk<Edit> {
  return commitEdit((records) => {
    const { drops, mediaItems } = getProjectContents(records, projectId);
    const deletedDrops = drops.filter((drop) => dropIds.has(drop.id));
    const unlinkedItems = mediaItems.map((item) => ({
      ...item,
      dropIds: item.dropIds.filter((dropId) => !dropIds.has(dropId)),
    }));
    const [firstDrop, secondDrop] = deletedDrops;
    const subject =
      firstDrop && !secondDrop
        ? formatCableIds(firstDrop.cableIds)
        : formatCount(deletedDrops.length, 'drop');
    return {
      changeSet: { drops: { remove: deletedDrops }, mediaItems: { put: unlinkedItems } },
      undoMessage: `Deleted ${subject}`,
    };
  });
}
