import { addWeeks } from 'date-fns/addWeeks';
import { startOfWeek } from 'date-fns/startOfWeek';

import { sumBy } from '../collections';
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

/** Runs on every stage tap. On Hermes, local counters and an index loop are the fastest form. */
export function calculateStats(drops: readonly Drop[]): DropStats {
  let cableCount = 0;
  let completeCount = 0;
  let attentionCount = 0;
  let roughPulled = 0;
  let terminated = 0;
  let tested = 0;
  let patched = 0;
  for (let index = 0; index < drops.length; index++) {
    const drop = drops[index]!;
    cableCount += drop.size;
    if (isComplete(drop)) completeCount++;
    if (drop.attention) attentionCount++;
    if (drop.roughPulled) roughPulled++;
    if (drop.terminated) terminated++;
    if (drop.tested) tested++;
    if (drop.patched) patched++;
  }
  const stageCounts = { roughPulled, terminated, tested, patched };
  return { dropCount: drops.length, cableCount, completeCount, attentionCount, stageCounts };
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
    sumBy(statsList, (stats) => stats[name]);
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

/** Counts the stages that are on and were set in the week. A fast clock can date one after it. */
export function countStagesInWeek(drops: readonly Drop[], weekStart: Timestamp): StageCounts {
  const weekEnd = addWeeks(weekStart, 1).toISOString();
  const counts = sumStageCounts([]);
  for (const drop of drops) {
    for (const stage of STAGES) {
      const completedAt = drop.stageCompletedAt[stage];
      if (completedAt && completedAt >= weekStart && completedAt < weekEnd) counts[stage]++;
    }
  }
  return counts;
}
