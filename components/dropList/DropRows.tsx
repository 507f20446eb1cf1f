import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import type { DropQuery } from '../../services/drops/dropList';
import type { Drop } from '../../services/models/entities';
import { DropRow, type DropRowHandlers } from './DropRow';

interface DropRowsProps extends DropRowHandlers {
  rows: readonly Drop[];
  /** The list returns to its first row when this changes. */
  query: DropQuery;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
}

const NO_POSITION_ADJUSTMENT = { disabled: true };
const getDropId = (drop: Drop) => drop.id;

export const DropRows = memo(function DropRows({
  rows,
  query,
  selectedIds,
  onOpen,
  onSetAttention,
  onChangeSelection,
}: DropRowsProps) {
  const { archived } = useProject();
  const listRef = useRef<FlashListRef<Drop>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const renderRow = useCallback(
    ({ item }: { item: Drop }) => (
      <DropRow
        drop={item}
        isSelected={selectedIds?.has(item.id)}
        isReadOnly={archived}
        onOpen={onOpen}
        onSetAttention={onSetAttention}
        onChangeSelection={onChangeSelection}
      />
    ),
    [selectedIds, archived, onOpen, onSetAttention, onChangeSelection],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getDropId}
      maintainVisibleContentPosition={NO_POSITION_ADJUSTMENT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});
