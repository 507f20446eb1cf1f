import { createSelector } from '@reduxjs/toolkit';

import type { DropQuery } from '../../services/drops/dropList';
import type { DropSort } from '../../services/drops/dropOrder';
import { NO_FILTERS, removeDeletedIds, type DropFilters } from '../../services/drops/filters';
import { defineProjectPreference } from '../../services/storage/preferences';
import { preferenceChanged } from './actions';
import type { AppThunk } from './createStore';
import { selectPreference, setPreference } from './preferences';
import type { RootState } from './reducers';
import { selectDropTypes, selectIdfs } from './selectors';

const getFiltersPreference = (projectId: string) =>
  defineProjectPreference(projectId, 'dropFilters', NO_FILTERS);

const getSearchPreference = (projectId: string) =>
  defineProjectPreference(projectId, 'dropSearch', '');

const getSortPreference = (projectId: string) =>
  defineProjectPreference<DropSort>(projectId, 'dropSort', 'cableId');

const selectFilters = createSelector(
  [
    (state: RootState, projectId: string) =>
      selectPreference(state, getFiltersPreference(projectId)),
    selectIdfs,
    selectDropTypes,
  ],
  removeDeletedIds,
);

export const selectDropQuery = createSelector(
  [
    (state: RootState, projectId: string) =>
      selectPreference(state, getSearchPreference(projectId)),
    selectFilters,
    (state: RootState, projectId: string) => selectPreference(state, getSortPreference(projectId)),
  ],
  (searchText, filters, sort): DropQuery => ({ searchText, filters, sort }),
);

export function setDropSort(projectId: string, sort: DropSort): AppThunk {
  return setPreference(getSortPreference(projectId), sort);
}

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
