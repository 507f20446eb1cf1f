import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { moveDrops } from '../../contexts/store/dropThunks';
import { useAppStore } from '../../contexts/store/hooks';
import { selectDrops } from '../../contexts/store/selectors';
import { findMoveConflicts, type MoveTarget } from '../../services/drops/duplicates';
import { collectIds } from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { DropTypePickerSheet } from '../pickers/DropTypePickerSheet';
import { IdfPickerSheet } from '../pickers/IdfPickerSheet';
import { MenuSheet } from '../ui/MenuSheet';
import { showErrorToast } from '../ui/toast';
import { MoveConflictDialog, type MoveConflict } from './MoveConflictDialog';

export type MoveStep = 'menu' | 'idf' | 'type';

interface MoveDropsFlowProps {
  drops: readonly Drop[];
  /** The sheet that is open. */
  step: MoveStep | null;
  onChangeStep: (step: MoveStep | null) => void;
}

/** The value that all of `drops` have in `field`, or undefined when they differ. */
function findCommonValue(drops: readonly Drop[], field: 'idfId' | 'dropTypeId') {
  const value = drops[0]?.[field];
  return drops.every((drop) => drop[field] === value) ? value : undefined;
}

/** Asks for another IDF or type, and then what to do with the drops that would conflict there. */
export function MoveDropsFlow({ drops, step, onChangeStep }: MoveDropsFlowProps) {
  const store = useAppStore();
  const { id: projectId } = useProject();
  const [conflict, setConflict] = useState<MoveConflict | null>(null);
  const subject = formatCount(drops.length, 'drop');
  const closeSheet = () => onChangeStep(null);

  const commitMove = (target: MoveTarget, skipsConflicts: boolean) =>
    store.dispatch(moveDrops(projectId, collectIds(drops), target, { skipsConflicts }));

  function requestMove(target: MoveTarget) {
    const projectDrops = selectDrops(store.getState(), projectId);
    const conflictingDrops = findMoveConflicts(projectDrops, drops, target);
    if (conflictingDrops.length > 0) setConflict({ target, conflictingDrops });
    else commitMove(target, true).catch(showErrorToast);
  }

  if (conflict) {
    return (
      <MoveConflictDialog
        drops={drops}
        conflict={conflict}
        onConfirm={(skipsConflicts) =>
          commitMove(conflict.target, skipsConflicts).then(() => setConflict(null))
        }
        onDismiss={() => setConflict(null)}
      />
    );
  }
  switch (step) {
    case 'menu':
      return (
        <MenuSheet
          title={`Move ${subject}`}
          items={[
            { title: 'To another IDF', icon: 'server-outline', onPress: () => onChangeStep('idf') },
            {
              title: 'To another type',
              icon: 'shape-outline',
              onPress: () => onChangeStep('type'),
            },
          ]}
          onDismiss={closeSheet}
        />
      );
    case 'idf':
      return (
        <IdfPickerSheet
          title={`Move ${subject} to`}
          value={findCommonValue(drops, 'idfId')}
          onChange={(idfId) => requestMove({ idfId })}
          onDismiss={closeSheet}
        />
      );
    case 'type':
      return (
        <DropTypePickerSheet
          title={`Change ${subject} to`}
          value={findCommonValue(drops, 'dropTypeId')}
          onChange={(dropTypeId) => requestMove({ dropTypeId })}
          onDismiss={closeSheet}
        />
      );
    case null:
      return null;
  }
}
