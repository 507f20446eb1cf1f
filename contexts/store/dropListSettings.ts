import { NO_FILTERS, type DropFilters } from '../../services/drops/filters';
import { defineProjectPreference } from '../../services/storage/preferences';
import { preferenceChanged } from './actions';
import type { AppThunk } from './createStore';
import { selectPreference, setPreference } from './preferences';
import type { RootState } from './reducers';

const getFiltersPreference = (projectId: string) =>
  defineProjectPreference(projectId, 'dropFilters', NO_FILTERS);

const getSearchPreference = (projectId: string) =>
  defineProjectPreference(projectId, 'dropSearch', '');

export const selectSearchText = (state: RootState, projectId: string) =>
  selectPreference(state, getSearchPreference(projectId));

/** Not written to storage: a search lasts until the app closes. */
export function setSearchText(projectId: string, searchText: string) {
  return preferenceChanged({ key: getSearchPreference(projectId).key, value: searchText });
}

export function setDropFilters(projectId: string, filters: DropFilters): AppThunk {
  return setPreference(getFiltersPreference(projectId), filters);
}

/** Clears the search and every filter that `filters` omits. */
export function resetDropFilters(projectId: string, filters?: Partial<DropFilters>): AppThunk {
  return (dispatch) => {
    dispatch(setSearchText(projectId, ''));
    return dispatch(setDropFilters(projectId, { ...NO_FILTERS, ...filters }));
  };
}
