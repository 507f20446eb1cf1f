import { impactAsync } from 'expo-haptics';

import { haptics } from '../../../services/device/haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
}));

test('plays a light impact', () => {
  haptics.playTap();
  expect(impactAsync).toHaveBeenCalledWith('light');
});
