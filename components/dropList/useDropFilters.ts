import { useProject } from '../../contexts/ProjectContext';
import { selectDropQuery, setDropFilters } from '../../contexts/store/dropListSettings';
import { selectDropSource } from '../../contexts/store/dropSelectors';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import { filterDrops } from '../../services/drops/dropList';
import { getFilterLabels } from '../../services/drops/filterLabels';
import { NO_FILTERS, type DropFilters } from '../../services/drops/filters';
import type { Drop } from '../../services/models/entities';

export function useDropFilters() {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const filters = useAppSelector((state) => selectDropQuery(state, projectId).filters);
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const labels = getFilterLabels(filters, idfs, useAppSelector(selectDropTypes));
  return {
    filters,
    labels,
    activeLabels: Object.values(labels).flat(),
    changeFilters: (changes: Partial<DropFilters>) =>
      void dispatch(setDropFilters(projectId, { ...filters, ...changes })),
  };
}

/** The drops that match the search and every filter but `filterName`, for that filter's counts. */
export function useOtherFilterMatches(filterName: keyof DropFilters): readonly Drop[] {
  const { id: projectId } = useProject();
  const source = useAppSelector((state) => selectDropSource(state, projectId));
  const query = useAppSelector((state) => selectDropQuery(state, projectId));
  const filters = { ...query.filters, [filterName]: NO_FILTERS[filterName] };
  return filterDrops(source, { ...query, filters });
}
