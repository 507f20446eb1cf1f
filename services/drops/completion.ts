import type { DropValues, StageFlags } from '../models/entities';

export function hasAllStages(flags: StageFlags): boolean {
  return flags.roughPulled && flags.terminated && flags.tested && flags.patched;
}

export function isComplete(drop: DropValues): boolean {
  return drop.completeOverride || hasAllStages(drop);
}

/** The percentage to one decimal. Unfinished work is never 100, and started work is never 0. */
export function calculatePercent(count: number, totalCount: number): number {
  if (count === 0) return 0;
  if (count === totalCount) return 100;
  const tenths = Math.round((count * 1000) / totalCount);
  return Math.min(999, Math.max(1, tenths)) / 10;
}

export function formatPercent(count: number, totalCount: number): string {
  const percent = calculatePercent(count, totalCount);
  return percent === 0 || percent === 100 ? `${percent}%` : `${percent.toFixed(1)}%`;
}
