import { StyleSheet } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDrops, selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import { groupBy } from '../../services/collections';
import { TODO_LABELS } from '../../services/drops/filterLabels';
import { needsStage, toggleItem } from '../../services/drops/filters';
import { STAGES, type Stage } from '../../services/models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../../services/models/labels';
import { formatCount } from '../../services/text/format';
import { STAGE_ICONS } from '../drops/stageIcons';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { PickerSheet } from '../ui/PickerSheet';
import { SPACING } from '../ui/theme';
import { useDropFilters, useOtherFilterMatches } from './useDropFilters';

export function TodoFilterSheet({ onDismiss }: { onDismiss: () => void }) {
  const { filters, changeFilters } = useDropFilters();
  const drops = useOtherFilterMatches('todoStage');
  const stageOptions = STAGES.map((stage) => ({
    value: stage,
    title: TODO_LABELS[stage],
    description: formatCount(drops.filter((drop) => needsStage(drop, stage)).length, 'drop'),
    icon: STAGE_ICONS[stage],
  }));
  const description = formatCount(drops.length, 'drop');
  return (
    <PickerSheet<Stage | null>
      title="To do"
      options={[
        { value: null, title: 'Any stage', description, icon: 'format-list-checks' },
        ...stageOptions,
      ]}
      value={filters.todoStage}
      onChange={(todoStage) => changeFilters({ todoStage })}
      onDismiss={onDismiss}
    />
  );
}

const REFERENCE_FILTERS = {
  idfIds: {
    title: 'Filter by IDF',
    field: 'idfId',
    noneLabel: NO_IDF_LABEL,
    selectOptions: selectIdfs,
  },
  dropTypeIds: {
    title: 'Filter by type',
    field: 'dropTypeId',
    noneLabel: NO_TYPE_LABEL,
    selectOptions: selectDropTypes,
  },
} as const;

interface ReferenceFilterSheetProps {
  filterName: keyof typeof REFERENCE_FILTERS;
  onDismiss: () => void;
}

/** Offers the IDFs or the types that the project's drops use. Each tap applies at once. */
export function ReferenceFilterSheet({ filterName, onDismiss }: ReferenceFilterSheetProps) {
  const { title, field, noneLabel, selectOptions } = REFERENCE_FILTERS[filterName];
  const { id: projectId } = useProject();
  const { filters, changeFilters } = useDropFilters();
  const namedOptions = useAppSelector((state) => selectOptions(state, projectId));
  const projectDrops = useAppSelector((state) => selectDrops(state, projectId));
  const matches = useOtherFilterMatches(filterName);

  const checkedIds = filters[filterName];
  const offeredIds = new Set([...checkedIds, ...projectDrops.map((drop) => drop[field])]);
  const matchesById = groupBy(matches, (drop) => drop[field]);
  const countMatches = (id: string | null) => matchesById.get(id)?.length ?? 0;
  const resultCount =
    checkedIds.length > 0
      ? checkedIds.reduce((total, id) => total + countMatches(id), 0)
      : matches.length;

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {[...namedOptions, { id: null, name: noneLabel }]
        .filter(({ id }) => offeredIds.has(id))
        .map(({ id, name }) => (
          <ChoiceRow
            key={id ?? noneLabel}
            role="checkbox"
            title={name}
            description={formatCount(countMatches(id), 'drop')}
            checked={checkedIds.includes(id)}
            onPress={() => changeFilters({ [filterName]: toggleItem(checkedIds, id) })}
          />
        ))}
      <AppButton
        label={`Show ${formatCount(resultCount, 'drop')}`}
        onPress={onDismiss}
        style={styles.button}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
