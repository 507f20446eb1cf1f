import { router } from 'expo-router';

import { useProject } from '../../contexts/ProjectContext';
import { resetDropFilters } from '../../contexts/store/dropListSettings';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { DropFilters } from '../../services/drops/filters';

/** Returns a function that opens the Drops tab with only the given filters and no search. */
export function useOpenDropList(): (filters?: Partial<DropFilters>) => void {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  return (filters) => {
    void dispatch(resetDropFilters(projectId, filters));
    router.navigate(`/projects/${projectId}/drops`);
  };
}
