import { View } from 'react-native';

import { TONES, type Tone } from './colors';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps) {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}
