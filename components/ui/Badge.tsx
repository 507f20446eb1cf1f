import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { TONES, type Tone } from './colors';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, useColors } from './theme';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Badge({ tone, icon, label }: BadgeProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3.5,
    borderRadius: RADIUS.badge,
  },
});
