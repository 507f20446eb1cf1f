// Gestures call these functions on the UI thread. Each needs the 'worklet' directive, and must be
// defined above the functions that call it.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** It does not depend on the screen size, so it can be stored. */
export interface ZoomState {
  /** 1 shows the whole image. */
  scale: number;
  /** The image point at the center of the viewport, as fractions of the image's size. */
  centerX: number;
  centerY: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The size of the image on screen at scale 1. */
  fitted: Size;
  maxScale: number;
}

export const FITTED_ZOOM: ZoomState = { scale: 1, centerX: 0.5, centerY: 0.5 };

/** The scale after a double tap, and the least at which a pin is shown. */
export const DETAIL_SCALE = 2.5;
const MIN_MAX_SCALE = 6;

export function calculateLayout(viewport: Size, image: Size): ZoomLayout {
  'worklet';
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  const fitted = { width: image.width * ratio, height: image.height * ratio };
  return { viewport, fitted, maxScale: Math.max(MIN_MAX_SCALE, 1 / ratio) };
}

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function clampCenter(center: number, viewportLength: number, imageLength: number): number {
  'worklet';
  const margin = Math.min(0.5, viewportLength / imageLength / 2);
  return clampNumber(center, margin, 1 - margin);
}

/** On each axis the image then covers the viewport or, if it is shorter, is centered in it. */
export function clampZoom(state: ZoomState, { viewport, fitted, maxScale }: ZoomLayout): ZoomState {
  'worklet';
  const scale = clampNumber(state.scale, 1, maxScale);
  return {
    scale,
    centerX: clampCenter(state.centerX, viewport.width, fitted.width * scale),
    centerY: clampCenter(state.centerY, viewport.height, fitted.height * scale),
  };
}

/** Converts a viewport point to image fractions. They are outside 0 to 1 beside the image. */
export function toImagePoint(point: Point, state: ZoomState, layout: ZoomLayout): Point {
  'worklet';
  const { viewport, fitted } = layout;
  return {
    x: state.centerX + (point.x - viewport.width / 2) / (fitted.width * state.scale),
    y: state.centerY + (point.y - viewport.height / 2) / (fitted.height * state.scale),
  };
}

/** The offset of the image's center from the viewport's center. */
export function getTranslation(state: ZoomState, { fitted }: ZoomLayout): Point {
  'worklet';
  return {
    x: (0.5 - state.centerX) * fitted.width * state.scale,
    y: (0.5 - state.centerY) * fitted.height * state.scale,
  };
}

export function panBy(state: ZoomState, offset: Point, layout: ZoomLayout): ZoomState {
  'worklet';
  const centerX = state.centerX - offset.x / (layout.fitted.width * state.scale);
  const centerY = state.centerY - offset.y / (layout.fitted.height * state.scale);
  return clampZoom({ scale: state.scale, centerX, centerY }, layout);
}

/** Keeps the image point under the viewport point `focus`, as far as the bounds allow. */
export function zoomAround(
  state: ZoomState,
  focus: Point,
  requestedScale: number,
  layout: ZoomLayout,
): ZoomState {
  'worklet';
  const scale = clampNumber(requestedScale, 1, layout.maxScale);
  const anchor = toImagePoint(focus, state, layout);
  const ratio = state.scale / scale;
  const centerX = anchor.x + (state.centerX - anchor.x) * ratio;
  const centerY = anchor.y + (state.centerY - anchor.y) * ratio;
  return clampZoom({ scale, centerX, centerY }, layout);
}

/** Steps in, so that one hand reaches every scale. From the maximum it shows the whole image. */
export function getDoubleTapZoom(state: ZoomState, focus: Point, layout: ZoomLayout): ZoomState {
  'worklet';
  const isNearMaximum = state.scale * 1.25 > layout.maxScale;
  return isNearMaximum ? FITTED_ZOOM : zoomAround(state, focus, state.scale * DETAIL_SCALE, layout);
}

/** The result is not clamped. */
export function centerOn(imagePoint: Point, state: ZoomState): ZoomState {
  'worklet';
  const scale = Math.max(state.scale, DETAIL_SCALE);
  return { scale, centerX: imagePoint.x, centerY: imagePoint.y };
}
