import { memo, useEffect, useRef, useState, type ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { resetDropFilters } from '../../contexts/store/dropListSettings';
import { useAppDispatch } from '../../contexts/store/hooks';
import { STATUS_LABELS } from '../../services/drops/filterLabels';
import { DROP_STATUSES, toggleStatus } from '../../services/drops/filters';
import { Chip } from '../ui/Chip';
import { createThemedStyles, SPACING } from '../ui/theme';
import { ReferenceFilterSheet, TodoFilterSheet } from './FilterSheets';
import { useDropFilters } from './useDropFilters';

type SheetName = 'idfIds' | 'todoStage' | 'dropTypeIds';
type ChipItem = ComponentProps<typeof Chip> & { key: string };

/** The active chips come first, and Clear stays outside the scrolling area. */
export const FilterChips = memo(function FilterChips() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const { filters, labels, activeLabels, changeFilters } = useDropFilters();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ x: 0 }), [filters]);

  function buildSheetChip(name: SheetName, title: string): ChipItem {
    const [firstLabel = title, ...otherLabels] = labels[name];
    const selected = labels[name].length > 0;
    return {
      key: name,
      label: otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel,
      accessibilityLabel: selected ? `${title}: ${labels[name].join(', ')}` : title,
      trailingIcon: 'chevron-down',
      selected,
      onPress: () => setSheetName(name),
    };
  }

  const statusChips = DROP_STATUSES.map((status) => ({
    key: status,
    label: STATUS_LABELS[status],
    selected: filters.statuses.includes(status),
    onPress: () => changeFilters(toggleStatus(filters, status)),
  }));
  const chips: ChipItem[] = [
    buildSheetChip('idfIds', 'IDF'),
    buildSheetChip('todoStage', 'To do'),
    buildSheetChip('dropTypeIds', 'Type'),
    ...statusChips,
  ];
  const closeSheet = () => setSheetName(null);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[...chips.filter((chip) => chip.selected), ...chips.filter((chip) => !chip.selected)].map(
          ({ key, ...chipProps }) => (
            <Chip key={key} {...chipProps} />
          ),
        )}
      </ScrollView>
      {activeLabels.length > 0 && (
        <View style={styles.clear}>
          <Chip
            icon="close"
            label="Clear"
            accessibilityLabel="Clear all filters"
            onPress={() => void dispatch(resetDropFilters(projectId))}
          />
        </View>
      )}
      {sheetName === 'todoStage' && <TodoFilterSheet onDismiss={closeSheet} />}
      {sheetName && sheetName !== 'todoStage' && (
        <ReferenceFilterSheet filterName={sheetName} onDismiss={closeSheet} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginTop: SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  clear: {
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
