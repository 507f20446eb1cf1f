import type { DropType, Idf, Stage } from '../models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../models/labels';
import { findById } from '../records/records';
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
    idfIds: filters.idfIds.map((id) => findById(idfs, id)?.name ?? NO_IDF_LABEL),
    todoStage: filters.todoStage ? [TODO_LABELS[filters.todoStage]] : [],
    dropTypeIds: filters.dropTypeIds.map((id) => findById(dropTypes, id)?.name ?? NO_TYPE_LABEL),
    statuses: filters.statuses.map((status) => STATUS_LABELS[status]),
  };
}
