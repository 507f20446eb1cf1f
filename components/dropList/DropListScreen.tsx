import { useState } from 'react';
import { View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDrops } from '../../contexts/store/selectors';
import { UndoLine } from '../drops/UndoLine';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { Screen } from '../ui/Screen';
import { createThemedStyles } from '../ui/theme';
import { AddDropsMenu } from './AddDropsMenu';
import { AttentionPrompt } from './AttentionPrompt';
import { DropListHeader } from './DropListHeader';
import { DropRows } from './DropRows';
import { DropSearchBar } from './DropSearchBar';
import { EmptyDropList } from './EmptyDropList';
import { FilterChips } from './FilterChips';
import { ResultCount } from './ResultCount';
import { SelectionBar } from './SelectionBar';
import { useAttentionPrompt } from './useAttentionPrompt';
import { useDropRows } from './useDropRows';
import { useSelection } from './useSelection';

export function DropListScreen() {
  const styles = useStyles();
  const project = useProject();
  const dropCount = useAppSelector((state) => selectDrops(state, project.id).length);
  const { rows, query, openEditor } = useDropRows();
  const { selectedIds, selectedDrops, changeSelection } = useSelection(rows);
  const { flaggedDrops, setAttention, dismissPrompt } = useAttentionPrompt();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const openAddMenu = () => setIsAddMenuOpen(true);
  const hasDrops = dropCount > 0;

  return (
    <Screen
      layout="fill"
      avoidsKeyboard
      header={
        <DropListHeader
          rowCount={rows.length}
          selectedCount={selectedDrops?.length}
          onChangeSelection={changeSelection}
        />
      }
    >
      <ArchivedBanner hasMargins />
      <DropSearchBar canAdd={!project.archived && !selectedDrops} onAdd={openAddMenu} />
      {hasDrops && <FilterChips />}
      <UndoLine style={hasDrops && styles.undoLine}>
        {hasDrops && (
          <ResultCount
            rowCount={rows.length}
            dropCount={dropCount}
            showsRangeHint={selectedDrops?.length === 1 && rows.length > 1}
          />
        )}
      </UndoLine>
      <View style={styles.rows}>
        {rows.length > 0 ? (
          <DropRows
            rows={rows}
            query={query}
            selectedIds={selectedIds}
            onOpen={openEditor}
            onSetAttention={setAttention}
            onChangeSelection={changeSelection}
          />
        ) : (
          <EmptyDropList hasDrops={hasDrops} onAdd={openAddMenu} />
        )}
      </View>
      {flaggedDrops && <AttentionPrompt drops={flaggedDrops} onDismiss={dismissPrompt} />}
      {selectedDrops && (
        <SelectionBar
          drops={selectedDrops}
          onSetAttention={setAttention}
          onDeleted={() => changeSelection({ type: 'exit' })}
        />
      )}
      {isAddMenuOpen && <AddDropsMenu onDismiss={() => setIsAddMenuOpen(false)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  undoLine: { borderBottomWidth: 1, borderColor: colors.outlineVariant },
  rows: { flex: 1 },
}));
