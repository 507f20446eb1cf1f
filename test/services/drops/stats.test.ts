import {
  calculateStats,
  countStagesInWeek,
  getWeekStart,
  sumStats,
} from '../../../services/drops/stats';
import { buildTestDrop } from '../../support/builders';

const DROPS = [
  buildTestDrop({ roughPulled: true, terminated: true, tested: true, patched: true }),
  buildTestDrop({ cableIds: ['A1', 'A2', 'A3', 'A4'], roughPulled: true, attention: true }),
  buildTestDrop({ cableIds: ['B1', 'B2'], completeOverride: true }),
];

test('counts cables by size, and an overridden drop as complete but in no stage', () => {
  expect(calculateStats(DROPS)).toEqual({
    dropCount: 3,
    cableCount: 7,
    completeCount: 2,
    attentionCount: 1,
    stageCounts: { roughPulled: 2, terminated: 1, tested: 1, patched: 1 },
  });
});

test('the sum of the stats of the parts equals the stats of the whole', () => {
  expect(sumStats(DROPS.map((drop) => calculateStats([drop])))).toEqual(calculateStats(DROPS));
});

test('the week starts on the local Monday when UTC is already in the next week', () => {
  const sundayEvening = new Date('2026-01-11T21:00:00-06:00');
  expect(getWeekStart(sundayEvening)).toBe('2026-01-05T06:00:00.000Z');
});

test('counts the stages set from the start of the week, and no stage without a date', () => {
  const weekStart = '2026-01-05T06:00:00.000Z';
  const stageCompletedAt = { roughPulled: '2026-01-05T05:59:59.999Z', terminated: weekStart };
  const drop = buildTestDrop({
    roughPulled: true,
    terminated: true,
    tested: true,
    stageCompletedAt,
  });
  expect(countStagesInWeek([drop], weekStart)).toEqual({
    roughPulled: 0,
    terminated: 1,
    tested: 0,
    patched: 0,
  });
});

test('does not count a stage that a fast clock dated after the week', () => {
  const drop = buildTestDrop({
    tested: true,
    stageCompletedAt: { tested: '2026-01-12T06:00:00.000Z' },
  });
  expect(countStagesInWeek([drop], '2026-01-05T06:00:00.000Z').tested).toBe(0);
});
