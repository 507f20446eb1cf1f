import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { countStagesSince, sumStageCounts, sumStats } from '../../services/drops/stats';
import type { Timestamp } from '../../services/models/entities';
import { getProjectContents } from '../../services/records/records';
import type { RootState } from './reducers';
import { getStats, selectDrops, selectProjects, selectRecords } from './selectors';

const getStagesSince = weakMapMemoize(countStagesSince);

export const selectProjectGain = (state: RootState, projectId: string, since: Timestamp) =>
  getStagesSince(selectDrops(state, projectId), since);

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
    (_state: RootState, _groupId: string, since: Timestamp) => since,
  ],
  (records, projects, since) =>
    sumStageCounts(
      projects.map(({ id }) => getStagesSince(getProjectContents(records, id).drops, since)),
    ),
);
