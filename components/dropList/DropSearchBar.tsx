import { StyleSheet, useWindowDimensions } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { selectDropQuery, setSearchText } from '../../contexts/store/dropListSettings';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { AppButton, ButtonRow } from '../ui/AppButton';
import { SearchField } from '../ui/SearchField';
import { SPACING } from '../ui/theme';

const FULL_PLACEHOLDER_WIDTH = 350;

export function DropSearchBar({ canAdd, onAdd }: { canAdd: boolean; onAdd: () => void }) {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const searchText = useAppSelector((state) => selectDropQuery(state, projectId).searchText);
  const { width, fontScale } = useWindowDimensions();
  return (
    <ButtonRow style={styles.bar}>
      <SearchField
        label="Search drops"
        placeholder={
          width / fontScale < FULL_PLACEHOLDER_WIDTH ? 'Search' : 'ID, room, type or note'
        }
        value={searchText}
        onChangeText={(text) => dispatch(setSearchText(projectId, text))}
        style={styles.field}
      />
      <AppButton compact icon="plus" label="Add" disabled={!canAdd} onPress={onAdd} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg },
  field: { flex: 1 },
});
