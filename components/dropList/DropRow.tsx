import { memo } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { formatCableIds } from '../../services/drops/cableIds';
import { isComplete } from '../../services/drops/completion';
import type { SelectionAction } from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';
import { DropHeading, useDropHint } from '../drops/DropHeading';
import { DropStageButtons } from '../drops/DropStageButtons';
import { StageBars } from '../drops/StageButtons';
import { ChoiceMark } from '../ui/ChoiceRow';
import { createThemedStyles, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { AttentionSwipe } from './AttentionSwipe';

/** Each function must keep its identity, or every row renders again on each change. */
export interface DropRowHandlers {
  onOpen: (dropId: string) => void;
  onSetAttention: (drops: readonly Drop[], isOn: boolean) => Promise<void>;
  onChangeSelection: (action: SelectionAction) => void;
}

interface DropRowProps extends DropRowHandlers {
  drop: Drop;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isReadOnly: boolean;
}

/** It has the same height in selection mode, so that the list stays still when that starts. */
export const DropRow = memo(function DropRow({
  drop,
  isSelected,
  isReadOnly,
  onOpen,
  onSetAttention,
  onChangeSelection,
}: DropRowProps) {
  const styles = useStyles();

  const { haptics } = useServices();
  const hint = useDropHint(drop);
  const label = formatCableIds(drop.cableIds);
  const isSelecting = isSelected !== undefined;
  const role = isSelecting ? 'checkbox' : 'button';

  function toggleAttention() {
    haptics.playTap();
    void onSetAttention([drop], !drop.attention);
  }

  function extendSelection() {
    haptics.playTap();
    onChangeSelection({ type: 'extend', dropId: drop.id });
  }

  const accessibilityActions = [
    { name: 'attention', label: drop.attention ? 'Clear attention' : 'Flag for attention' },
    { name: 'select', label: isSelecting ? 'Select up to here' : 'Select' },
  ];

  return (
    <AttentionSwipe drop={drop} enabled={!isReadOnly && !isSelecting} onSwipe={toggleAttention}>
      <View style={[styles.row, isSelected && styles.selectedRow]}>
        <Touchable
          // Remounting ends the long press that changed the role.
          key={role}
          role={role}
          label={label}
          aria-checked={isSelected}
          accessibilityHint={hint}
          accessibilityActions={isReadOnly ? [] : accessibilityActions}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'attention' ? toggleAttention() : extendSelection()
          }
          onPress={() =>
            isSelecting ? onChangeSelection({ type: 'toggle', dropId: drop.id }) : onOpen(drop.id)
          }
          onLongPress={isReadOnly ? undefined : extendSelection}
        >
          <View style={styles.heading}>
            <DropHeading drop={drop} />
          </View>
          {isSelecting && (
            <View style={[styles.stages, styles.selectionLine]}>
              <ChoiceMark role="checkbox" checked={isSelected} />
              <View style={styles.bars}>
                <StageBars values={drop} isComplete={isComplete(drop)} />
              </View>
            </View>
          )}
        </Touchable>
        {!isSelecting && (
          <View style={styles.stages}>
            <DropStageButtons drop={drop} disabled={isReadOnly} onLongPress={extendSelection} />
          </View>
        )}
      </View>
    </AttentionSwipe>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.surfaceVariant },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: 10, paddingBottom: SPACING.sm },
  stages: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  selectionLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bars: { flex: 1 },
}));
