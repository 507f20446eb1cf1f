import { applyDropValues } from '../../../services/drops/dropValues';
import { buildTestDrop } from '../../support/builders';

const EARLIER = '2026-03-03T10:00:00.000Z';
const NOW = '2026-03-10T15:00:00.000Z';
const testedDrop = buildTestDrop({ tested: true, stageCompletedAt: { tested: EARLIER } });

test('dates only the stage that turns on', () => {
  const drop = applyDropValues(testedDrop, { tested: true, patched: true }, NOW);
  expect(drop.stageCompletedAt).toEqual({ tested: EARLIER, patched: NOW });
});

test('removes the date of a stage that turns off', () => {
  expect(applyDropValues(testedDrop, { tested: false }, NOW).stageCompletedAt).toEqual({});
});

test('does not turn on the earlier stages', () => {
  expect(applyDropValues(buildTestDrop(), { patched: true }, NOW)).toMatchObject({
    roughPulled: false,
    terminated: false,
    tested: false,
  });
});

test('sets the size from the cable IDs', () => {
  expect(applyDropValues(testedDrop, { cableIds: ['A1', 'A2', 'A3'] }, NOW).size).toBe(3);
});
