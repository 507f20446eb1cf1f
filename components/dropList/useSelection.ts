import { useNavigation } from 'expo-router';
import { useLayoutEffect, useMemo, useReducer } from 'react';
import { Keyboard } from 'react-native';

import {
  reduceSelection,
  type Selection,
  type SelectionAction,
} from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';

/** While it is active, selection mode hides the tab bar. */
export function useSelection(rows: readonly Drop[]) {
  const navigation = useNavigation();
  const [selection, changeSelection] = useReducer(
    (current: Selection | null, action: SelectionAction) => reduceSelection(current, action, rows),
    null,
  );
  const isSelecting = selection !== null;

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : undefined });
    // The search keyboard would cover the selection bar.
    if (isSelecting) Keyboard.dismiss();
  }, [navigation, isSelecting]);

  // No action applies to a selected drop that the search or a filter hides.
  const selectedDrops = useMemo(
    () => selection && rows.filter((row) => selection.dropIds.has(row.id)),
    [rows, selection],
  );
  return { selectedIds: selection?.dropIds ?? null, selectedDrops, changeSelection };
}
