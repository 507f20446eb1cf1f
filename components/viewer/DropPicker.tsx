import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import { formatCableIds } from '../../services/drops/cableIds';
import { filterPickerDrops, type PickerQuery } from '../../services/media/pickerQuery';
import type { Drop } from '../../services/models/entities';
import { NO_IDF_LABEL } from '../../services/models/labels';
import { DropHeading, useDropHint } from '../drops/DropHeading';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ChoiceMark } from '../ui/ChoiceRow';
import { EmptyState, NoMatches } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const EMPTY_QUERY: PickerQuery = { searchText: '' };

interface DropPickerProps {
  /** In the order to show. */
  drops: readonly Drop[];
  /** Shown when `drops` is empty. */
  emptyState: { title: string; message: string };
  /** Makes the rows checkboxes. */
  checkedIds?: readonly string[];
  onSelect: (drop: Drop, query: PickerQuery) => void;
}

/** A list of drops with search and an IDF filter, for a sheet with the `fill` layout. */
export function DropPicker({ drops, emptyState, checkedIds, onSelect }: DropPickerProps) {
  const projectId = useProject().id;
  const dropTypes = useAppSelector(selectDropTypes);
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const [query, setQuery] = useState(EMPTY_QUERY);
  const matchingDrops = useMemo(
    () => filterPickerDrops(drops, dropTypes, query),
    [drops, dropTypes, query],
  );
  const idfOptions = useMemo(() => {
    const usedIds = new Set(drops.map((drop) => drop.idfId));
    return [...idfs, { id: null, name: NO_IDF_LABEL }].filter(({ id }) => usedIds.has(id));
  }, [drops, idfs]);

  if (drops.length === 0) return <EmptyState icon="cable-data" tone="neutral" {...emptyState} />;
  return (
    <>
      <SearchField
        label="Search drops"
        placeholder="ID, room, type or note"
        value={query.searchText}
        onChangeText={(searchText) => setQuery({ ...query, searchText })}
        style={styles.search}
      />
      {idfOptions.length > 1 && (
        <ChipRow>
          {idfOptions.map(({ id, name }) => (
            <Chip
              key={id ?? ''}
              label={name}
              selected={query.idfId === id}
              onPress={() => setQuery({ ...query, idfId: query.idfId === id ? undefined : id })}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.list}>
        {matchingDrops.length === 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            <NoMatches
              message="Try another ID, room or IDF."
              onClear={() => setQuery(EMPTY_QUERY)}
            />
          </ScrollView>
        ) : (
          <FlashList
            // A new filter starts at the first row.
            key={JSON.stringify(query)}
            data={matchingDrops}
            keyExtractor={(drop) => drop.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: drop }) => (
              <DropOption
                drop={drop}
                checked={checkedIds?.includes(drop.id)}
                onPress={() => onSelect(drop, query)}
              />
            )}
          />
        )}
      </View>
    </>
  );
}

interface DropOptionProps {
  drop: Drop;
  checked: boolean | undefined;
  onPress: () => void;
}

function DropOption({ drop, checked, onPress }: DropOptionProps) {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      label={formatCableIds(drop.cableIds)}
      accessibilityHint={useDropHint(drop)}
      aria-checked={checked}
      onPress={onPress}
      style={styles.option}
    >
      {checked !== undefined && <ChoiceMark role="checkbox" checked={checked} />}
      <DropHeading drop={drop} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  list: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
