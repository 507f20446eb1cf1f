import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../contexts/store/hooks';
import type { Archive } from '../../services/backup/archive';
import { mergeProject } from '../../services/merge/mergeProject';
import type { MergeSummary } from '../../services/merge/mergeSummary';
import { getUserMessage } from '../../services/models/errors';

type MergePreview = { summary: MergeSummary } | { errorMessage: string };

/** Does not follow the store, so that the preview stays as it is while the merge commits. */
export function useMergePreview(archive: Archive, projectId: string): MergePreview {
  const store = useAppStore();
  const { clock, generateId } = useServices();
  return useMemo(() => {
    const context = { now: clock.now().toISOString(), generateId };
    try {
      const { summary } = mergeProject(store.getState().records, archive, projectId, context);
      return { summary };
    } catch (error) {
      return { errorMessage: getUserMessage(error) };
    }
  }, [store, clock, generateId, archive, projectId]);
}
