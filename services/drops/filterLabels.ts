import type { DropType, Idf, Stage } from '../models/entities';
import { getDropTypeName, getIdfName } from './dropNames';
import type { DropFilters, DropStatus } from './filters';

export const STATUS_LABELS: Record<DropStatus, string> = {
  attention: 'Attention',
  incomplete: 'Incomplete',
  complete: 'Complete',
  roughOnly: 'Rough only',
  terminated: 'Terminated',
  patched: 'Patched',
  notes: 'Has notes',
  duplicates: 'Duplicates',
};

export const TODO_LABELS: Record<Stage, string> = {
  roughPulled: 'Needs pulling',
  terminated: 'Needs terminating',
  tested: 'Needs testing',
  patched: 'Needs patching',
};

/** The names of the active values of each filter. */
export function getFilterLabels(
  filters: DropFilters,
  idfs: readonly Idf[],
  dropTypes: readonly DropType[],
): Record<keyof DropFilters, string[]> {
  return {
    idfIds: filters.idfIds.map((id) => getIdfName(idfs, id)),
    todoStage: filters.todoStage ? [TODO_LABELS[filters.todoStage]] : [],
    dropTypeIds: filters.dropTypeIds.map((id) => getDropTypeName(dropTypes, id)),
    statuses: filters.statuses.map((status) => STATUS_LABELS[status]),
  };
}
