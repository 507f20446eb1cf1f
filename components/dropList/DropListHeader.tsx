import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { selectDropQuery, setDropSort } from '../../contexts/store/dropListSettings';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import type { DropSort } from '../../services/drops/dropOrder';
import type { SelectionAction } from '../../services/drops/selection';
import { formatNumber } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { IconButton } from '../ui/IconButton';
import { PickerSheet, type PickerOption } from '../ui/PickerSheet';
import { ScreenHeader } from '../ui/ScreenHeader';

const SORT_OPTIONS: PickerOption<DropSort>[] = [
  { value: 'cableId', title: 'Cable ID', icon: 'sort-numeric-ascending' },
  { value: 'location', title: 'Location', icon: 'map-marker-outline' },
  { value: 'idf', title: 'IDF', icon: 'server-outline' },
  { value: 'updated', title: 'Last updated', icon: 'clock-outline' },
];

interface DropListHeaderProps {
  rowCount: number;
  /** Undefined outside selection mode. */
  selectedCount: number | undefined;
  onChangeSelection: (action: SelectionAction) => void;
}

export function DropListHeader({
  rowCount,
  selectedCount,
  onChangeSelection,
}: DropListHeaderProps) {
  const dispatch = useAppDispatch();
  const project = useProject();
  const sort = useAppSelector((state) => selectDropQuery(state, project.id).sort);
  const [isSortOpen, setIsSortOpen] = useState(false);

  // Both headers have a subtitle, so that they are equally high.
  if (selectedCount !== undefined) {
    const isAllSelected = selectedCount > 0 && selectedCount === rowCount;
    return (
      <ScreenHeader
        title={`${formatNumber(selectedCount)} selected`}
        subtitle={project.name}
        navigation="close"
        onNavigate={() => onChangeSelection({ type: 'exit' })}
      >
        <AppButton
          variant="text"
          label={isAllSelected ? 'Select none' : `Select all ${formatNumber(rowCount)}`}
          disabled={rowCount === 0}
          onPress={() => onChangeSelection({ type: isAllSelected ? 'selectNone' : 'selectAll' })}
        />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader title="Drops" subtitle={project.name}>
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label="Select"
        disabled={project.archived || rowCount === 0}
        onPress={() => onChangeSelection({ type: 'selectNone' })}
      />
      <IconButton
        icon="sort"
        label="Sort"
        color={sort === 'cableId' ? 'onSurface' : 'primary'}
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && (
        <PickerSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onChange={(nextSort) => void dispatch(setDropSort(project.id, nextSort))}
          onDismiss={() => setIsSortOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}
