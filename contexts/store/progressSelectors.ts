import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { countStagesInWeek, sumStageCounts, sumStats } from '../../services/drops/stats';
import type { Timestamp } from '../../services/models/entities';
import { getProjectContents } from '../../services/records/records';
import type { RootState } from './reducers';
import { getStats, selectDrops, selectProjects, selectRecords } from './selectors';

const getStagesInWeek = weakMapMemoize(countStagesInWeek);

export const selectProjectGain = (state: RootState, projectId: string, weekStart: Timestamp) =>
  getStagesInWeek(selectDrops(state, projectId), weekStart);

export const selectGroupProjects = createSelector(
  [selectProjects, (_state: RootState, groupId: string) => groupId],
  (projects, groupId) => projects.filter((project) => project.groupId === groupId),
);

/** Includes archived projects. */
export const selectGroupStats = createSelector(
  [selectRecords, selectGroupProjects],
  (records, projects) =>
    sumStats(projects.map(({ id }) => getStats(getProjectContents(records, id).drops))),
);

export const selectGroupGain = createSelector(
  [
    selectRecords,
    selectGroupProjects,
    (_state: RootState, _groupId: string, weekStart: Timestamp) => weekStart,
  ],
  (records, projects, weekStart) =>
    sumStageCounts(
      projects.map(({ id }) => getStagesInWeek(getProjectContents(records, id).drops, weekStart)),
    ),
);
