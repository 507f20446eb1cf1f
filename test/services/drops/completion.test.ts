import { formatPercent, isComplete } from '../../../services/drops/completion';
import { STAGES } from '../../../services/models/entities';
import { buildTestDrop } from '../../support/builders';

const ALL_STAGES = { roughPulled: true, terminated: true, tested: true, patched: true };

test('a drop with all four stages is complete, also when it needs attention', () => {
  expect(isComplete(buildTestDrop({ ...ALL_STAGES, attention: true }))).toBe(true);
});

test.each(STAGES)('a drop without %s is incomplete', (stage) => {
  expect(isComplete(buildTestDrop({ ...ALL_STAGES, [stage]: false }))).toBe(false);
});

test('an overridden drop is complete without any stage', () => {
  expect(isComplete(buildTestDrop({ completeOverride: true }))).toBe(true);
});

test.each([
  [0, 0, '0%'],
  [0, 5, '0%'],
  [5, 5, '100%'],
  [3, 5, '60.0%'],
  [1, 3, '33.3%'],
  [2, 3, '66.7%'],
  [9996, 10_000, '99.9%'],
  [1, 20_000, '0.1%'],
])('formats %i of %i as %s', (count, totalCount, expectedText) => {
  expect(formatPercent(count, totalCount)).toBe(expectedText);
});
