import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import type { Pager } from './usePager';

export function PagerControls({ pager: { index, count, showItemAtOffset } }: { pager: Pager }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous"
        disabled={index <= 0}
        onPress={() => showItemAtOffset(-1)}
      />
      <AppText variant="secondary" color="onSurfaceVariant">
        {`${formatNumber(index + 1)} of ${formatNumber(count)}`}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next"
        disabled={index >= count - 1}
        onPress={() => showItemAtOffset(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
