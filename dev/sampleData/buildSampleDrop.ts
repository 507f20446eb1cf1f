import { STAGES, type Drop, type DropValues } from '../../services/models/entities';
import { buildDrop } from '../../services/models/factories';
import type { Timeline } from './timeline';

export type SampleDropValues = Pick<Drop, 'projectId' | 'cableIds'> & Partial<DropValues>;

/** A readable ID: the drop whose first cable is `2A-015` in `northgate` is `northgate2A015`. */
export function getSampleDropId(projectId: string, firstCableId: string): string {
  // Without a separator, `project1` with `11A-001` and `project11` with `1A-001` would collide.
  const separator = /\d$/.test(projectId) ? 'Drop' : '';
  return projectId + separator + firstCableId.replace(/[^a-z0-9]/gi, '');
}

/** `stagePositions` has the timeline position of each finished stage, in the order of `STAGES`. */
export function buildSampleDrop(
  values: SampleDropValues,
  stagePositions: readonly number[],
  getTime: Timeline,
): Drop {
  const drop = buildDrop(values, {
    now: getTime(0),
    generateId: () => getSampleDropId(values.projectId, values.cableIds[0]!),
  });
  stagePositions.forEach((position, stageIndex) => {
    const stage = STAGES[stageIndex]!;
    const time = getTime(position);
    drop[stage] = true;
    drop.stageCompletedAt[stage] = time;
    drop.fieldUpdatedAt[stage] = time;
    drop.updatedAt = time;
  });
  return drop;
}
