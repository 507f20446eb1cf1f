import type { Stage } from './entities';

export const APP_NAME = 'Cable Pull Tracker';
export const NO_IDF_LABEL = 'No IDF';
export const NO_TYPE_LABEL = 'No type';

export const STAGE_LABELS: Record<Stage, string> = {
  roughPulled: 'Rough pull',
  terminated: 'Terminated',
  tested: 'Tested',
  patched: 'Patched',
};

const SIZE_LABELS = ['Single', 'Double', 'Triple', 'Quad'];

export function getSizeLabel(size: number): string {
  const label = SIZE_LABELS[size - 1];
  if (label === undefined) throw new RangeError(`size must be 1 to 4, received ${size}`);
  return label;
}
