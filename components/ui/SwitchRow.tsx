import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { createThemedStyles } from './theme';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be hit with a gloved thumb. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.switchThumb },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
