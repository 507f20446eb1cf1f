import { useState } from 'react';

import { useAppStore } from '../../contexts/store/hooks';
import { defineZoomPreference } from '../../contexts/store/mediaSelectors';
import { selectPreference, setPreference } from '../../contexts/store/preferences';
import { centerOn, FITTED_ZOOM, type Point } from '../../services/media/zoom';
import type { MediaItem } from '../../services/models/entities';
import { useZoom } from '../viewer/useZoom';

/** Starts at the plan's last zoom, centered on `initialPoint` if there is one. */
export function usePlanZoom(plan: MediaItem, initialPoint: Point | undefined) {
  // The preference is read once: a subscription would render the plan after each gesture.
  const store = useAppStore();
  const preference = defineZoomPreference(plan);
  const [initialState] = useState(() => {
    const lastState = selectPreference(store.getState(), preference) ?? FITTED_ZOOM;
    return initialPoint ? centerOn(initialPoint, lastState) : lastState;
  });
  return useZoom(
    plan,
    initialState,
    (state) => void store.dispatch(setPreference(preference, state)),
  );
}
