import type { Drop, DropValues, Idf, Project, StageFlags, Timestamp } from './entities';

/** The time and ID source of one commit. */
export interface EditContext {
  now: Timestamp;
  generateId: () => string;
}

export const NO_STAGES: StageFlags = {
  roughPulled: false,
  terminated: false,
  tested: false,
  patched: false,
};

export const DEFAULT_DROP_VALUES: Omit<DropValues, 'cableIds'> = {
  idfId: null,
  dropTypeId: null,
  location: '',
  ...NO_STAGES,
  completeOverride: false,
  attention: false,
  notes: '',
};

export function buildVersionedRecord({ now, generateId }: EditContext) {
  return { id: generateId(), createdAt: now, updatedAt: now, fieldUpdatedAt: {} };
}

export function buildProject(
  values: Pick<Project, 'name' | 'client' | 'groupId'>,
  context: EditContext,
): Project {
  return { ...buildVersionedRecord(context), ...values, archived: false };
}

export function buildIdf(
  values: Pick<Idf, 'projectId' | 'name' | 'sortOrder'>,
  context: EditContext,
): Idf {
  return { ...buildVersionedRecord(context), ...values };
}

/** Stages that are on in `values` get no date. `applyDropValues` dates the stages that it sets. */
export function buildDrop(
  values: Pick<Drop, 'projectId' | 'cableIds'> & Partial<DropValues>,
  context: EditContext,
): Drop {
  return {
    ...buildVersionedRecord(context),
    ...DEFAULT_DROP_VALUES,
    ...values,
    size: values.cableIds.length,
    stageCompletedAt: {},
    pin: null,
  };
}
