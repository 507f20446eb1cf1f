import { searchAllProjects } from '../../../services/drops/globalSearch';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestProject,
  buildTestRecords,
} from '../../support/builders';

test('finds a project by its client, ignoring case', () => {
  const project = buildTestProject({ client: 'Harbor Health' });

  expect(searchAllProjects(buildTestRecords({ projects: [project] }), ' harbor ').projects).toEqual(
    [project],
  );
});

test('finds a drop by its location', () => {
  const drop = buildTestDrop({ location: 'Stair B' });

  expect(
    searchAllProjects(buildTestRecords({ drops: [drop] }), 'stair').dropMatches[0].drops,
  ).toEqual([drop]);
});

test('lists an exact cable ID first, even behind many partial matches', () => {
  const exactDrop = buildTestDrop({ cableIds: ['C-0'] });
  const records = buildTestRecords({ drops: [...buildTestDrops(50), exactDrop] });

  expect(searchAllProjects(records, 'c-0').dropMatches[0].drops[0]).toBe(exactDrop);
});

test('lists at most 20 drops of a project, and counts all matches', () => {
  const [matches] = searchAllProjects(
    buildTestRecords({ drops: buildTestDrops(50) }),
    'C-',
  ).dropMatches;

  expect([matches.drops.length, matches.matchCount]).toEqual([20, 50]);
});

test('lists archived projects last', () => {
  const projects = [
    buildTestProject({ id: 'a', name: 'Site A', archived: true }),
    buildTestProject({ id: 'b', name: 'Site B' }),
  ];

  expect(
    searchAllProjects(buildTestRecords({ projects }), 'site').projects.map(({ id }) => id),
  ).toEqual(['b', 'a']);
});
