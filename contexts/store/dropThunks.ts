import { addAttentionReason, type AttentionReason } from '../../services/drops/attentionReasons';
import { describeDrops } from '../../services/drops/cableIds';
import { getDropTypeName, getIdfName } from '../../services/drops/dropNames';
import { assertDropReferences } from '../../services/drops/dropReferences';
import { applyDropValues } from '../../services/drops/dropValues';
import { findMoveConflicts, isAtTarget, type MoveTarget } from '../../services/drops/duplicates';
import type { Drop, DropFlag, Stage, Timestamp } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { getProjectContents, requireById, type Records } from '../../services/records/records';
import { formatNumber } from '../../services/text/format';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

const FLAG_LABELS: Record<DropFlag, string> = {
  ...STAGE_LABELS,
  attention: 'Attention',
  completeOverride: 'Complete mark',
};

function findDrops(records: Records, projectId: string, dropIds: ReadonlySet<string>): Drop[] {
  return getProjectContents(records, projectId).drops.filter((drop) => dropIds.has(drop.id));
}

function planFlagChange(drops: Drop[], flag: DropFlag, isOn: boolean, now: Timestamp): Edit {
  const values = { [flag]: isOn };
  const put = drops
    .filter((drop) => drop[flag] !== isOn)
    .map((drop) => applyDropValues(drop, values, now));
  return {
    changeSet: { drops: { put } },
    undoMessage: `${FLAG_LABELS[flag]} ${isOn ? 'set' : 'cleared'} on ${describeDrops(put)}`,
  };
}

export function toggleStage(projectId: string, dropId: string, stage: Stage): AppThunk<Edit> {
  return commitEdit((records, { now }) => {
    const drop = requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    return planFlagChange([drop], stage, !drop[stage], now);
  });
}

/** A drop that already has the value keeps its stage date and its `updatedAt`. */
export function setDropFlag(
  projectId: string,
  dropIds: ReadonlySet<string>,
  flag: DropFlag,
  isOn: boolean,
): AppThunk<Edit> {
  return commitEdit((records, { now }) =>
    planFlagChange(findDrops(records, projectId, dropIds), flag, isOn, now),
  );
}

export function addReasonToDrops(
  projectId: string,
  dropIds: ReadonlySet<string>,
  reason: AttentionReason,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const put = findDrops(records, projectId, dropIds).map((drop) => ({
      ...drop,
      notes: addAttentionReason(drop.notes, reason),
    }));
    return {
      changeSet: { drops: { put } },
      undoMessage: `“${reason}” noted on ${describeDrops(put)}`,
    };
  });
}

/** With `skipsConflicts`, the drops that would become duplicates at `target` stay unchanged. */
export function moveDrops(
  projectId: string,
  dropIds: ReadonlySet<string>,
  target: MoveTarget,
  { skipsConflicts }: { skipsConflicts: boolean },
): AppThunk<Edit> {
  return commitEdit((records) => {
    assertDropReferences(records, projectId, { idfId: null, dropTypeId: null, ...target });
    const { drops, idfs } = getProjectContents(records, projectId);
    const selectedDrops = findDrops(records, projectId, dropIds);
    const skippedDrops = new Set(
      skipsConflicts ? findMoveConflicts(drops, selectedDrops, target) : [],
    );
    const put = selectedDrops
      .filter((drop) => !skippedDrops.has(drop) && !isAtTarget(drop, target))
      .map((drop) => ({ ...drop, ...target }));
    const targetName =
      'idfId' in target
        ? getIdfName(idfs, target.idfId)
        : getDropTypeName(records.dropTypes, target.dropTypeId);
    const verb = 'idfId' in target ? 'Moved' : 'Changed';
    const skipNote = skippedDrops.size > 0 ? `, skipped ${formatNumber(skippedDrops.size)}` : '';
    return {
      changeSet: { drops: { put } },
      undoMessage: `${verb} ${describeDrops(put)} to ${targetName}${skipNote}`,
    };
  });
}

/** Also unlinks the drops' photos, which stay in the gallery. */
export function deleteDrops(projectId: string, dropIds: ReadonlySet<string>): AppThunk<Edit> {
  return commitEdit((records) => {
    const deletedDrops = findDrops(records, projectId, dropIds);
    const unlinkedItems = getProjectContents(records, projectId).mediaItems.map((item) => ({
      ...item,
      dropIds: item.dropIds.filter((dropId) => !dropIds.has(dropId)),
    }));
    return {
      changeSet: { drops: { remove: deletedDrops }, mediaItems: { put: unlinkedItems } },
      undoMessage: `Deleted ${describeDrops(deletedDrops)}`,
    };
  });
}
