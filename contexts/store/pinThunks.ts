import { formatCableIds } from '../../services/drops/cableIds';
import { isPlanKind } from '../../services/media/mediaKinds';
import { peekPinQueue, type PinQueue } from '../../services/media/pinQueue';
import { isOnImage } from '../../services/media/pins';
import type { Point } from '../../services/media/zoom';
import type { Drop, Pin } from '../../services/models/entities';
import { UserError } from '../../services/models/errors';
import { getProjectContents, requireById, type Records } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';
import { requireMediaItem, type MediaKey } from './mediaThunks';

function buildPin(records: Records, plan: MediaKey, { x, y }: Point): Pin {
  if (!isPlanKind(requireMediaItem(records, plan).kind)) {
    throw new UserError('Only a floor plan or a blueprint can hold pins.');
  }
  if (!isOnImage({ x, y })) throw new UserError('Tap inside the plan.');
  return { mediaId: plan.id, x, y };
}

function planPinChange(drop: Drop, pin: Pin | null, verb: string): Edit {
  return {
    changeSet: { drops: { put: [{ ...drop, pin }] } },
    undoMessage: `${verb} ${formatCableIds(drop.cableIds)}`,
  };
}

/** Chooses the drop inside the commit lock, so that two quick taps pin two drops. */
export function pinNextDrop(plan: MediaKey, queue: PinQueue, imagePoint: Point): AppThunk<Edit> {
  return commitEdit((records) => {
    const pin = buildPin(records, plan, imagePoint);
    const { drops } = getProjectContents(records, plan.projectId);
    const { nextDrop } = peekPinQueue(drops, records.dropTypes, queue);
    return nextDrop ? planPinChange(nextDrop, pin, 'Pinned') : { changeSet: {} };
  });
}

export function movePin(plan: MediaKey, dropId: string, imagePoint: Point): AppThunk<Edit> {
  return commitEdit((records) => {
    const drop = requireById(getProjectContents(records, plan.projectId).drops, dropId, 'drop');
    return planPinChange(drop, buildPin(records, plan, imagePoint), 'Moved the pin of');
  });
}

export function removePin(projectId: string, dropId: string): AppThunk<Edit> {
  return commitEdit((records) => {
    const drop = requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    return planPinChange(drop, null, 'Removed the pin of');
  });
}
