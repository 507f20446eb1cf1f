import { StyleSheet } from 'react-native';

import { formatCableIds } from '../../services/drops/cableIds';
import { isAtTarget, type MoveTarget } from '../../services/drops/duplicates';
import type { Drop } from '../../services/models/entities';
import { formatCount, formatList, formatNumber } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/Notice';
import { SPACING } from '../ui/theme';
import { useAsyncAction } from '../ui/useAsyncAction';

const MAX_NAMED_DROP_COUNT = 3;

export interface MoveConflict {
  target: MoveTarget;
  conflictingDrops: readonly Drop[];
}

interface MoveConflictDialogProps {
  drops: readonly Drop[];
  conflict: MoveConflict;
  onConfirm: (skipsConflicts: boolean) => Promise<unknown>;
  onDismiss: () => void;
}

function listDropNames(drops: readonly Drop[]): string {
  const names = drops.slice(0, MAX_NAMED_DROP_COUNT).map((drop) => formatCableIds(drop.cableIds));
  const otherCount = drops.length - names.length;
  return formatList(otherCount > 0 ? [...names, `${formatNumber(otherCount)} more`] : names);
}

export function MoveConflictDialog({
  drops,
  conflict: { target, conflictingDrops },
  onConfirm,
  onDismiss,
}: MoveConflictDialogProps) {
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const movingCount = drops.filter((drop) => !isAtTarget(drop, target)).length;
  const otherCount = movingCount - conflictingDrops.length;
  const canSkip = otherCount > 0;
  return (
    <ConfirmDialog
      title={`${formatCount(conflictingDrops.length, 'drop')} would conflict`}
      message={`${listDropNames(conflictingDrops)} would repeat a cable ID within the same IDF and type, and show as a duplicate.`}
      confirmLabel={
        canSkip
          ? `Skip ${formatNumber(conflictingDrops.length)} and move ${formatNumber(otherCount)}`
          : 'Move anyway'
      }
      onConfirm={() => onConfirm(canSkip)}
      onDismiss={onDismiss}
    >
      <ErrorNotice message={errorMessage} />
      {canSkip && (
        <AppButton
          compact
          variant="outlined"
          label={`Move all ${formatNumber(movingCount)}`}
          busy={isPending}
          onPress={() => runAction(() => onConfirm(false))}
          style={styles.button}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm, marginBottom: -SPACING.md } });
