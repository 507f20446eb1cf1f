import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectPinnedDrops } from '../../contexts/store/mediaSelectors';
import { movePin, pinNextDrop } from '../../contexts/store/pinThunks';
import { selectDrops } from '../../contexts/store/selectors';
import { createPinQueue, type PinQueue } from '../../services/media/pinQueue';
import { findNearestPin, isOnImage } from '../../services/media/pins';
import { centerOn, type Point, type Size } from '../../services/media/zoom';
import type { MediaItem } from '../../services/models/entities';
import { findById } from '../../services/records/records';
import { useMediaImport } from '../gallery/useMediaImport';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton } from '../ui/AppButton';
import { Screen } from '../ui/Screen';
import { showErrorToast } from '../ui/toast';
import type { MediaActions } from '../viewer/useMediaActions';
import type { Pager } from '../viewer/usePager';
import { ZoomCanvas } from '../viewer/ZoomCanvas';
import { PinCard } from './PinCard';
import { PinLayer } from './PinLayer';
import { PinPrompt } from './PinPrompt';
import { PlacementPanel } from './PlacementPanel';
import { PlacementHeader, PlanHeader } from './PlanHeader';
import { PlanSummary } from './PlanSummary';
import { usePlanZoom } from './usePlanZoom';

/** It decides what a tap on the plan does. */
type PlanMode =
  | { name: 'select'; dropId?: string }
  | { name: 'move'; dropId: string }
  | { name: 'place'; queue: PinQueue };

interface PlanViewerProps {
  plan: MediaItem;
  /** Its pin starts selected and centered. */
  initialDropId?: string;
  pager: Pager;
  actions: MediaActions;
}

export function PlanViewer({ plan, initialDropId, pager, actions }: PlanViewerProps) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const mediaImport = useMediaImport();
  const drops = useAppSelector((state) => selectDrops(state, plan.projectId));
  const pinnedDrops = useAppSelector((state) => selectPinnedDrops(state, plan));
  const [mode, setMode] = useState<PlanMode>({ name: 'select', dropId: initialDropId });
  const selectedId = mode.name === 'place' ? undefined : mode.dropId;
  const selectedDrop = findById(pinnedDrops, selectedId ?? null);
  const zoom = usePlanZoom(plan, selectedDrop?.pin);
  const isPlacing = mode.name !== 'select';

  // Undo can remove the pin that is being moved.
  if (mode.name === 'move' && !selectedDrop) setMode({ name: 'select' });

  const selectPin = useCallback((dropId?: string) => setMode({ name: 'select', dropId }), []);
  const startPlacing = () => setMode({ name: 'place', queue: createPinQueue(drops, plan.id) });
  const stopPlacing = () => selectPin(selectedId);

  function showPin(dropId: string) {
    const drop = findById(pinnedDrops, dropId);
    if (drop) zoom.animateToState(centerOn(drop.pin, zoom.getState()));
    selectPin(dropId);
  }

  function handleTap(imagePoint: Point, displayedSize: Size) {
    if (mode.name === 'select') {
      selectPin(findNearestPin(pinnedDrops, imagePoint, displayedSize)?.id);
      return;
    }
    if (!isOnImage(imagePoint)) return;
    haptics.playTap();
    const change =
      mode.name === 'place'
        ? dispatch(pinNextDrop(plan, mode.queue, imagePoint))
        : dispatch(movePin(plan, mode.dropId, imagePoint)).then(stopPlacing);
    change.catch(showErrorToast);
  }

  function renderPanel() {
    if (mode.name === 'place') {
      const changeQueue = (queue: PinQueue) => setMode({ name: 'place', queue });
      return <PlacementPanel queue={mode.queue} onQueueChange={changeQueue} onDone={stopPlacing} />;
    }
    if (!selectedDrop) {
      return (
        <PlanSummary
          pinnedDrops={pinnedDrops}
          pager={pager}
          onPlacePins={startPlacing}
          onShowPin={showPin}
        />
      );
    }
    if (mode.name === 'move') {
      return (
        <PinPrompt drop={selectedDrop} hint="Tap the plan where this pin belongs.">
          <AppButton
            compact
            variant="outlined"
            label="Cancel"
            style={styles.cancel}
            onPress={stopPlacing}
          />
        </PinPrompt>
      );
    }
    const startMoving = () => setMode({ name: 'move', dropId: selectedDrop.id });
    return <PinCard drop={selectedDrop} mediaImport={mediaImport} onMove={startMoving} />;
  }

  const header = isPlacing ? (
    <PlacementHeader
      plan={plan}
      queue={mode.name === 'place' ? mode.queue : undefined}
      zoom={zoom}
      onClose={stopPlacing}
    />
  ) : (
    <PlanHeader
      plan={plan}
      pinCount={pinnedDrops.length}
      onPlacePins={selectedDrop && startPlacing}
      onOpenMenu={() => actions.openOverlay('menu')}
    />
  );

  return (
    <Screen layout="fill" header={header}>
      <ArchivedBanner hasMargins />
      <ZoomCanvas item={plan} zoom={zoom} onTap={handleTap} isDoubleTapDisabled={isPlacing}>
        <PinLayer drops={pinnedDrops} selectedId={selectedId} zoom={zoom} onActivate={selectPin} />
      </ZoomCanvas>
      {renderPanel()}
      {mediaImport.overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({ cancel: { flex: 1 } });
