import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getDoubleTapZoom,
  panBy,
  toImagePoint,
  zoomAround,
  type Point,
  type Size,
} from '../../services/media/zoom';
import type { Zoom } from './useZoom';

/** A released drag glides as far as it would have moved in this time. */
const GLIDE_SECONDS = 0.12;
const MIN_SWIPE_DISTANCE = 80;
const MAX_TAP_MOVEMENT = 12;
const MAX_DOUBLE_TAP_DISTANCE = 32;

export interface ZoomGestureOptions {
  /** `imagePoint` is in fractions of the image, whose size on screen is `displayedSize`. */
  onTap?: (imagePoint: Point, displayedSize: Size) => void;
  /** A sideways drag on the whole image. `step` is 1 for the next image and -1 for the previous. */
  onSwipe?: (step: number) => void;
  isDoubleTapDisabled?: boolean;
}

export function useZoomGestures(
  { layout, getState, setState, animateToState }: Zoom,
  { onTap, onSwipe, isDoubleTapDisabled }: ZoomGestureOptions,
) {
  const isSwiping = useSharedValue(false);
  const swipeOffset = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      isSwiping.set(false);
      const state = getState();
      setState(zoomAround(state, { x: focalX, y: focalY }, state.scale * scaleChange, layout));
    })
    .onEnd(() => animateToState(getState()));

  const pan = Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(onSwipe !== undefined && numberOfPointers === 1 && getState().scale === 1);
    })
    .onChange(({ changeX, changeY, translationX }) => {
      if (isSwiping.get()) swipeOffset.set(translationX);
      else setState(panBy(getState(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(({ translationX, velocityX, velocityY }, isCompleted) => {
      const glide = { x: velocityX * GLIDE_SECONDS, y: velocityY * GLIDE_SECONDS };
      const swipeDistance = translationX + glide.x;
      swipeOffset.set(withTiming(0));
      if (!isSwiping.get()) animateToState(panBy(getState(), glide, layout));
      else if (onSwipe && isCompleted && Math.abs(swipeDistance) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, swipeDistance < 0 ? 1 : -1);
      }
    });

  const doubleTap = Gesture.Tap()
    .withTestId('doubleTap')
    .enabled(!isDoubleTapDisabled)
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => animateToState(getDoubleTapZoom(getState(), { x, y }, layout)));

  // It does not wait for a second tap, so that a pin responds at once.
  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(({ x, y }) => {
      const state = getState();
      const { width, height } = layout.fitted;
      const displayedSize = { width: width * state.scale, height: height * state.scale };
      onTap?.(toImagePoint({ x, y }, state, layout), displayedSize);
    });

  // A drag or a pinch that has begun cancels both taps.
  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    Gesture.Simultaneous(doubleTap, tap),
  );
  return { gesture, swipeOffset };
}
