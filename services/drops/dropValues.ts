import { STAGES, type Drop, type DropValues, type Timestamp } from '../models/entities';

/** Returns `drop` with `values`. A stage that turns on is dated `now`; one that turns off loses its date. */
export function applyDropValues(drop: Drop, values: Partial<DropValues>, now: Timestamp): Drop {
  const nextDrop = { ...drop, ...values, stageCompletedAt: { ...drop.stageCompletedAt } };
  nextDrop.size = nextDrop.cableIds.length;
  for (const stage of STAGES) {
    if (!nextDrop[stage]) delete nextDrop.stageCompletedAt[stage];
    else if (!drop[stage]) nextDrop.stageCompletedAt[stage] = now;
  }
  return nextDrop;
}
