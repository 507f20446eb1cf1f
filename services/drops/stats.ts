import { startOfWeek } from 'date-fns/startOfWeek';

import { STAGES, type Drop, type Stage, type Timestamp } from '../models/entities';
import { isComplete } from './completion';

export type StageCounts = Record<Stage, number>;

export interface DropStats {
  dropCount: number;
  cableCount: number;
  completeCount: number;
  attentionCount: number;
  stageCounts: StageCounts;
}

export function calculateStats(drops: readonly Drop[]): DropStats {
  const stageCounts = sumStageCounts([]);
  const stats = {
    dropCount: drops.length,
    cableCount: 0,
    completeCount: 0,
    attentionCount: 0,
    stageCounts,
  };
  for (const drop of drops) {
    stats.cableCount += drop.size;
    if (isComplete(drop)) stats.completeCount++;
    if (drop.attention) stats.attentionCount++;
    if (drop.roughPulled) stageCounts.roughPulled++;
    if (drop.terminated) stageCounts.terminated++;
    if (drop.tested) stageCounts.tested++;
    if (drop.patched) stageCounts.patched++;
  }
  return stats;
}

export function sumStageCounts(countsList: readonly StageCounts[]): StageCounts {
  const total = { roughPulled: 0, terminated: 0, tested: 0, patched: 0 };
  for (const counts of countsList) {
    for (const stage of STAGES) total[stage] += counts[stage];
  }
  return total;
}

export function sumStats(statsList: readonly DropStats[]): DropStats {
  const sumCounts = (name: Exclude<keyof DropStats, 'stageCounts'>) =>
    statsList.reduce((total, stats) => total + stats[name], 0);
  return {
    dropCount: sumCounts('dropCount'),
    cableCount: sumCounts('cableCount'),
    completeCount: sumCounts('completeCount'),
    attentionCount: sumCounts('attentionCount'),
    stageCounts: sumStageCounts(statsList.map((stats) => stats.stageCounts)),
  };
}

/** Monday at 00:00 in the device's time zone. */
export function getWeekStart(now: Date): Timestamp {
  return startOfWeek(now, { weekStartsOn: 1 }).toISOString();
}

/** Counts the stages that are on and were set at or after `since`. */
export function countStagesSince(drops: readonly Drop[], since: Timestamp): StageCounts {
  const counts = sumStageCounts([]);
  for (const drop of drops) {
    for (const stage of STAGES) {
      const completedAt = drop.stageCompletedAt[stage];
      if (completedAt !== undefined && completedAt >= since) counts[stage]++;
    }
  }
  return counts;
}
