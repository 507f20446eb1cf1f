import { findNearestPin, getPinStatus, listPinnedDrops } from '../../../services/media/pins';
import { buildTestDrop } from '../../support/builders';

const ALL_STAGES = { roughPulled: true, terminated: true, tested: true, patched: true };

test.each([
  [{}, 'notStarted'],
  [{ tested: true }, 'inProgress'],
  [ALL_STAGES, 'complete'],
  [{ completeOverride: true }, 'complete'],
  [{ ...ALL_STAGES, attention: true }, 'attention'],
])('a drop with %j has the pin status %s', (values, expectedStatus) => {
  expect(getPinStatus(buildTestDrop(values))).toBe(expectedStatus);
});

describe('findNearestPin', () => {
  const drops = listPinnedDrops(
    [
      buildTestDrop({ id: 'left', pin: { mediaId: 'plan', x: 0.5, y: 0.5 } }),
      buildTestDrop({ id: 'right', pin: { mediaId: 'plan', x: 0.52, y: 0.5 } }),
      buildTestDrop({ id: 'elsewhere', pin: { mediaId: 'otherPlan', x: 0.505, y: 0.5 } }),
    ],
    'plan',
  );
  const size = { width: 1000, height: 500 };

  test.each([
    [0.505, 'left'],
    [0.515, 'right'],
  ])('a tap at x %d between two pins selects the %s one', (x, expectedId) => {
    expect(findNearestPin(drops, { x, y: 0.5 }, size)?.id).toBe(expectedId);
  });

  test('a tap 30 dp from a pin selects it', () => {
    expect(findNearestPin(drops, { x: 0.5, y: 0.56 }, size)?.id).toBe('left');
  });

  test('the same image point selects nothing when the zoom puts it 60 dp away', () => {
    const zoomedSize = { width: 2000, height: 1000 };
    expect(findNearestPin(drops, { x: 0.5, y: 0.56 }, zoomedSize)).toBeUndefined();
  });
});
