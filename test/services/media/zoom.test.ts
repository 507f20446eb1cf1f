import fc from 'fast-check';

import * as zoom from '../../../services/media/zoom';
import type { Point, ZoomLayout, ZoomState } from '../../../services/media/zoom';

const { calculateLayout, clampZoom, FITTED_ZOOM, panBy, toImagePoint, zoomAround } = zoom;

const SEED = { seed: 4 };
const TOLERANCE = 1e-6;
const LAYOUT = calculateLayout({ width: 400, height: 600 }, { width: 4000, height: 2000 });

const buildRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const buildSize = (min: number, max: number) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const layouts = fc
  .tuple(buildSize(200, 1200), buildSize(1, 4096))
  .map(([viewport, image]) => calculateLayout(viewport, image));
const states = fc.record({
  scale: buildRange(0.1, 50),
  centerX: buildRange(-2, 3),
  centerY: buildRange(-2, 3),
});

/** Where the view's transform draws `imagePoint`. */
function projectPoint(imagePoint: Point, state: ZoomState, layout: ZoomLayout): Point {
  const { viewport, fitted } = layout;
  const translation = zoom.getTranslation(state, layout);
  return {
    x: viewport.width / 2 + translation.x + (imagePoint.x - 0.5) * fitted.width * state.scale,
    y: viewport.height / 2 + translation.y + (imagePoint.y - 0.5) * fitted.height * state.scale,
  };
}

test('the whole image fits the viewport at scale 1, and one pixel is one dp at the maximum', () => {
  expect(LAYOUT).toMatchObject({ fitted: { width: 400, height: 200 }, maxScale: 10 });
});

test('a clamped image covers the viewport or is centered in it, on each axis', () => {
  fc.assert(
    fc.property(layouts, states, (layout, requestedState) => {
      const state = clampZoom(requestedState, layout);
      const topLeft = projectPoint({ x: 0, y: 0 }, state, layout);
      const bottomRight = projectPoint({ x: 1, y: 1 }, state, layout);
      const gapPairs = [
        [topLeft.x, layout.viewport.width - bottomRight.x],
        [topLeft.y, layout.viewport.height - bottomRight.y],
      ] as const;
      return gapPairs.every(
        ([startGap, endGap]) =>
          Math.max(startGap, endGap) < TOLERANCE || Math.abs(startGap - endGap) < TOLERANCE,
      );
    }),
    SEED,
  );
});

test('a pin is drawn at the tapped point at any zoom', () => {
  const points = fc.record({ x: buildRange(0, 200), y: buildRange(0, 200) });
  fc.assert(
    fc.property(layouts, states, points, (layout, requestedState, point) => {
      const state = clampZoom(requestedState, layout);
      const drawnPoint = projectPoint(toImagePoint(point, state, layout), state, layout);
      return Math.hypot(drawnPoint.x - point.x, drawnPoint.y - point.y) < TOLERANCE;
    }),
    SEED,
  );
});

test.each([6, 1000])('zooming to scale %d keeps the image point under the fingers', (scale) => {
  const state = { scale: 4, centerX: 0.4, centerY: 0.5 };
  const focus = { x: 90, y: 410 };
  const expectedPoint = toImagePoint(focus, state, LAYOUT);
  expect(toImagePoint(focus, zoomAround(state, focus, scale, LAYOUT), LAYOUT)).toEqual({
    x: expect.closeTo(expectedPoint.x),
    y: expect.closeTo(expectedPoint.y),
  });
});

test('pinching in stops at the whole image', () => {
  const state = { scale: 4, centerX: 0.2, centerY: 0.4 };
  expect(zoomAround(state, { x: 10, y: 10 }, 0.2, LAYOUT)).toEqual(FITTED_ZOOM);
});

test('the image follows a drag exactly', () => {
  const state = panBy({ ...FITTED_ZOOM, scale: 5 }, { x: 100, y: -50 }, LAYOUT);
  expect(zoom.getTranslation(state, LAYOUT)).toEqual({
    x: expect.closeTo(100),
    y: expect.closeTo(-50),
  });
});

test('a drag stops at the edge of the image', () => {
  const state = panBy({ ...FITTED_ZOOM, scale: 5 }, { x: 9000, y: 0 }, LAYOUT);
  expect(toImagePoint({ x: 0, y: 300 }, state, LAYOUT).x).toBeCloseTo(0);
});

test('double taps step in to the maximum scale, then show the whole image', () => {
  let state = FITTED_ZOOM;
  const scales = Array.from({ length: 4 }, () => {
    state = zoom.getDoubleTapZoom(state, { x: 200, y: 300 }, LAYOUT);
    return state.scale;
  });
  expect(scales).toEqual([2.5, 6.25, 10, 1]);
});

test.each([
  [1, 2.5],
  [8, 8],
])('centering on a pin from scale %d uses scale %d', (scale, expectedScale) => {
  expect(zoom.centerOn({ x: 0.3, y: 0.6 }, { ...FITTED_ZOOM, scale })).toEqual({
    scale: expectedScale,
    centerX: 0.3,
    centerY: 0.6,
  });
});

test('each function is compiled as a worklet, so that gestures can call it on the UI thread', () => {
  const functions = Object.values(zoom).filter((value) => typeof value === 'function');
  const capturedFunctions = functions
    .flatMap((worklet) => Object.values(Reflect.get(worklet, '__closure') ?? {}))
    .filter((value) => typeof value === 'function');
  expect([...functions, ...capturedFunctions].filter((fn) => !('__workletHash' in fn))).toEqual([]);
});
