import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupDropsByIdf, sortIdfs } from '../../services/drops/breakdown';
import { calculateStats } from '../../services/drops/stats';
import { findById, getProjectContents } from '../../services/records/records';
import { sortByName } from '../../services/text/naturalOrder';
import type { RootState } from './reducers';

// Each cache is keyed on one collection's array, so an edit recomputes only its own project.
export const getStats = weakMapMemoize(calculateStats);
const getSortedIdfs = weakMapMemoize(sortIdfs);
const getIdfSections = weakMapMemoize(groupDropsByIdf);
const getSortedByName = weakMapMemoize(sortByName);

export const selectRecords = (state: RootState) => state.records;
export const selectGroups = (state: RootState) => getSortedByName(state.records.groups);
export const selectProjects = (state: RootState) => getSortedByName(state.records.projects);
export const selectDropTypes = (state: RootState) => getSortedByName(state.records.dropTypes);
export const selectTemplates = (state: RootState) => getSortedByName(state.records.templates);

export const selectGroup = (state: RootState, groupId: string) =>
  findById(state.records.groups, groupId);

export const selectProject = (state: RootState, projectId: string) =>
  findById(state.records.projects, projectId);

export const selectDrops = (state: RootState, projectId: string) =>
  getProjectContents(state.records, projectId).drops;

export const selectDrop = (state: RootState, projectId: string, dropId: string) =>
  findById(selectDrops(state, projectId), dropId);

export const selectIdfs = (state: RootState, projectId: string) =>
  getSortedIdfs(getProjectContents(state.records, projectId).idfs);

export const selectMediaItems = (state: RootState, projectId: string) =>
  getProjectContents(state.records, projectId).mediaItems;

export const selectProjectStats = (state: RootState, projectId: string) =>
  getStats(selectDrops(state, projectId));

export const selectIdfSections = (state: RootState, projectId: string) =>
  getIdfSections(selectDrops(state, projectId), selectIdfs(state, projectId));
