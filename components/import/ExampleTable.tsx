import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '../ui/theme';

/** A picture of the kind of sheet that is expected. The first row is its header. */
export function ExampleTable({ rows }: { rows: readonly string[][] }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Example sheet with the columns ${rows[0]?.join(', ')}`}
      style={styles.table}
    >
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color="onSurfaceVariant"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.cell}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    width: 264,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  header: { backgroundColor: colors.surfaceVariant },
  body: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  cell: { flex: 1 },
}));
