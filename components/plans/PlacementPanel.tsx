import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectPinQueueHead } from '../../contexts/store/mediaSelectors';
import { selectDrops, selectDropTypes } from '../../contexts/store/selectors';
import { sortByCableId } from '../../services/drops/cableIds';
import { listUnpinnedDrops, skipDrop, type PinQueue } from '../../services/media/pinQueue';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { DropPicker } from '../viewer/DropPicker';
import { PinPrompt } from './PinPrompt';

interface PlacementPanelProps {
  queue: PinQueue;
  onQueueChange: (queue: PinQueue) => void;
  onDone: () => void;
}

export function PlacementPanel({ queue, onQueueChange, onDone }: PlacementPanelProps) {
  const projectId = useProject().id;
  const drops = useAppSelector((state) => selectDrops(state, projectId));
  const dropTypes = useAppSelector(selectDropTypes);
  const { nextDrop, remainingCount } = useAppSelector((state) =>
    selectPinQueueHead(state, projectId, queue),
  );
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <PinPrompt drop={nextDrop} hint={nextDrop ? 'Tap the plan where this drop is.' : ''}>
      <AppButton
        compact
        variant="outlined"
        icon="magnify"
        label="Choose"
        style={styles.action}
        onPress={() => setIsChoosing(true)}
      />
      <AppButton
        compact
        variant="outlined"
        label="Skip"
        disabled={remainingCount < 2}
        style={styles.action}
        onPress={() => nextDrop && onQueueChange(skipDrop(drops, dropTypes, queue, nextDrop))}
      />
      <AppButton compact label="Done" style={styles.action} onPress={onDone} />
      {isChoosing && (
        <BottomSheet title="Pin next" layout="fill" onDismiss={() => setIsChoosing(false)}>
          <DropPicker
            drops={sortByCableId(listUnpinnedDrops(drops))}
            emptyState={{
              title: drops.length === 0 ? 'No drops yet' : 'Every drop has a pin',
              message: 'Add drops on the Drops tab, then pin them here.',
            }}
            onSelect={(start, query) => {
              setIsChoosing(false);
              onQueueChange({ query, start });
            }}
          />
        </BottomSheet>
      )}
    </PinPrompt>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
