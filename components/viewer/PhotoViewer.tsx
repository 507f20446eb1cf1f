import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDrops } from '../../contexts/store/selectors';
import { formatCableIds, sortByCableId } from '../../services/drops/cableIds';
import { FITTED_ZOOM } from '../../services/media/zoom';
import type { MediaItem } from '../../services/models/entities';
import { formatDayAndTime } from '../../services/text/dates';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SPACING, TOUCH_TARGET_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { PagerControls } from './PagerControls';
import type { MediaActions } from './useMediaActions';
import type { Pager } from './usePager';
import { useZoom } from './useZoom';
import { ViewerPanel } from './ViewerPanel';
import { ZoomCanvas } from './ZoomCanvas';

interface PhotoViewerProps {
  photo: MediaItem;
  pager: Pager;
  actions: MediaActions;
}

export function PhotoViewer({ photo, pager, actions }: PhotoViewerProps) {
  const { id: projectId, archived } = useProject();
  const { clock } = useServices();
  const drops = useAppSelector((state) => selectDrops(state, projectId));
  const linkedDrops = useMemo(() => {
    const linkedIds = new Set(photo.dropIds);
    return sortByCableId(drops.filter((drop) => linkedIds.has(drop.id)));
  }, [drops, photo.dropIds]);

  const header = (
    <ScreenHeader
      title="Photo"
      subtitle={`Added ${formatDayAndTime(photo.createdAt, clock.now())}`}
    >
      <IconButton icon="share-variant-outline" label="Share photo" onPress={actions.shareItem} />
      <IconButton
        icon="dots-vertical"
        label="Photo menu"
        onPress={() => actions.openOverlay('menu')}
      />
    </ScreenHeader>
  );

  return (
    <Screen layout="fill" header={header}>
      <ArchivedBanner hasMargins />
      <PhotoCanvas key={photo.id} photo={photo} onSwipe={pager.showItemAtOffset} />
      <ViewerPanel>
        <Touchable
          label={photo.caption ? `Caption: ${photo.caption}` : 'Add a caption'}
          disabled={archived}
          onPress={() => actions.openOverlay('caption')}
          style={styles.caption}
        >
          <AppText
            color={photo.caption ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={6}
            style={styles.captionText}
          >
            {photo.caption || (archived ? 'No caption' : 'Add a caption')}
          </AppText>
          {!archived && <Icon name="pencil-outline" size={20} />}
        </Touchable>
        <ChipRow>
          <Chip
            icon="link-variant"
            label="Link drops"
            disabled={archived}
            onPress={() => actions.openOverlay('links')}
          />
          {linkedDrops.map(({ id, cableIds }) => (
            <Chip
              key={id}
              label={formatCableIds(cableIds)}
              trailingIcon="chevron-right"
              onPress={() => router.navigate(`/projects/${projectId}/drop/${id}`)}
            />
          ))}
        </ChipRow>
        <View style={styles.pager}>
          <PagerControls pager={pager} />
        </View>
      </ViewerPanel>
    </Screen>
  );
}

function PhotoCanvas({ photo, onSwipe }: { photo: MediaItem; onSwipe: (step: number) => void }) {
  const zoom = useZoom(photo, FITTED_ZOOM);
  return <ZoomCanvas item={photo} zoom={zoom} onSwipe={onSwipe} />;
}

const styles = StyleSheet.create({
  caption: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  captionText: { flex: 1 },
  pager: { paddingHorizontal: SPACING.xs },
});
