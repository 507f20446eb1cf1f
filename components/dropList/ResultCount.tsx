import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { useDropFilters } from './useDropFilters';

interface ResultCountProps {
  rowCount: number;
  dropCount: number;
  /** Explains ranges in place of the count. */
  showsRangeHint: boolean;
}

/** Names the active filters when there are more than the chips can show without scrolling. */
export function ResultCount({ rowCount, dropCount, showsRangeHint }: ResultCountProps) {
  const { activeLabels } = useDropFilters();
  const total = formatCount(dropCount, 'drop');
  const count = rowCount === dropCount ? total : `${formatNumber(rowCount)} of ${total}`;
  return (
    <AppText
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={2}
      adjustsFontSizeToFit
      aria-live="polite"
      style={styles.text}
    >
      {showsRangeHint
        ? 'Hold another drop to select everything between'
        : [count, ...(activeLabels.length > 1 ? activeLabels : [])].join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
