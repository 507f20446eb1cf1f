import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { calculateLayout, clampZoom, type Size, type ZoomState } from '../../services/media/zoom';

const ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Stands in until the viewport is measured, when nothing is drawn yet. */
const UNMEASURED_VIEWPORT: Size = { width: 1, height: 1 };

export type Zoom = ReturnType<typeof useZoom>;

/**
 * Holds the zoom in shared values, so that a gesture renders no component. Its functions are
 * worklets, callable on both threads. `onSettle` receives the state at the end of each movement.
 */
export function useZoom(
  imageSize: Size,
  initialState: ZoomState,
  onSettle?: (state: ZoomState) => void,
) {
  const [viewport, setViewport] = useState<Size | null>(null);
  const layout = calculateLayout(viewport ?? UNMEASURED_VIEWPORT, imageSize);
  const scale = useSharedValue(initialState.scale);
  const centerX = useSharedValue(initialState.centerX);
  const centerY = useSharedValue(initialState.centerY);

  const getState = (): ZoomState => {
    'worklet';
    return clampZoom(
      { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() },
      layout,
    );
  };

  const setState = (state: ZoomState) => {
    'worklet';
    scale.set(state.scale);
    centerX.set(state.centerX);
    centerY.set(state.centerY);
  };

  const animateToState = (requestedState: ZoomState) => {
    'worklet';
    const state = clampZoom(requestedState, layout);
    scale.set(withTiming(state.scale, ANIMATION));
    centerX.set(withTiming(state.centerX, ANIMATION));
    centerY.set(withTiming(state.centerY, ANIMATION));
    if (onSettle) scheduleOnRN(onSettle, state);
  };

  function measureViewport({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  const isMeasured = viewport !== null;
  const sharedState = { scale, centerX, centerY };
  return { layout, isMeasured, sharedState, getState, setState, animateToState, measureViewport };
}
