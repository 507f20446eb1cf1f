import { getGroupReport } from '../../../services/reports/reportData';
import {
  buildTestDrops,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
} from '../../support/builders';

const dropCounts = { school: 20_000, library: 10_000, depot: 1 };
const records = buildTestRecords({
  groups: [buildTestGroup({ id: 'group1' })],
  projects: Object.keys(dropCounts).map((id) =>
    buildTestProject({ id, groupId: 'group1', archived: id === 'depot' }),
  ),
  drops: Object.entries(dropCounts).flatMap(([projectId, dropCount]) =>
    buildTestDrops(dropCount, { projectId }),
  ),
});

test('a group of 30,001 drops is refused with the numbers and what to do', () => {
  expect(() => getGroupReport(records, 'group1', true)).toThrow(
    /30,001 drops.*at most 30,000\. Turn off Include archived/,
  );
});

test('a group of 30,000 drops is accepted', () => {
  expect(getGroupReport(records, 'group1', false).projectReports).toHaveLength(2);
});
