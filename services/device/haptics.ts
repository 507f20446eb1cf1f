import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from './types';

export const haptics: Haptics = {
  playTap: () => {
    // A device without a vibrator may reject, which must not fail the tap.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
