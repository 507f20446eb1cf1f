import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectLinkedPhotos } from '../../contexts/store/mediaSelectors';
import { removePin } from '../../contexts/store/pinThunks';
import { formatCableIds } from '../../services/drops/cableIds';
import type { Drop } from '../../services/models/entities';
import { formatDayAndTime } from '../../services/text/dates';
import { formatCount } from '../../services/text/format';
import { DropHeading } from '../drops/DropHeading';
import { DropStageButtons } from '../drops/DropStageButtons';
import { UndoLine } from '../drops/UndoLine';
import type { useMediaImport } from '../gallery/useMediaImport';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { TaskProgress } from '../ui/TaskProgress';
import { SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';
import { ViewerPanel } from '../viewer/ViewerPanel';

interface PinCardProps {
  drop: Drop;
  /** Belongs to the plan, so that a photo is still saved when another pin is selected. */
  mediaImport: ReturnType<typeof useMediaImport>;
  onMove: () => void;
}

export function PinCard({ drop, mediaImport, onMove }: PinCardProps) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: projectId, archived } = useProject();
  const photos = useAppSelector((state) => selectLinkedPhotos(state, projectId, drop.id));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const cableLabel = formatCableIds(drop.cableIds);
  const photoLabel = formatCount(photos.length, 'photo');
  const statusText = drop.notes || `Updated ${formatDayAndTime(drop.updatedAt, clock.now())}`;

  const menuItems: MenuItem[] = [
    { icon: 'cursor-move', title: 'Move pin', disabled: archived, onPress: onMove },
    {
      icon: 'map-marker-remove-outline',
      title: 'Remove pin',
      description: 'The drop stays in the project',
      destructive: true,
      disabled: archived,
      onPress: () => void dispatch(removePin(projectId, drop.id)).catch(showErrorToast),
    },
  ];
  const latestPhoto = photos[photos.length - 1];
  if (latestPhoto) {
    menuItems.unshift({
      icon: 'image-multiple-outline',
      title: `View ${photoLabel}`,
      onPress: () =>
        router.navigate(`/projects/${projectId}/media/${latestPhoto.id}?dropId=${drop.id}`),
    });
  }

  return (
    <ViewerPanel overlapsImage>
      <ScrollView style={styles.headingFrame} contentContainerStyle={styles.heading}>
        <DropHeading drop={drop} />
        <IconButton
          icon="camera-outline"
          label={`Take photo of ${cableLabel}`}
          disabled={archived}
          onPress={() => mediaImport.takePhoto({ dropIds: [drop.id] })}
        />
        <IconButton
          icon={archived ? 'eye-outline' : 'pencil-outline'}
          label={`${archived ? 'View' : 'Edit'} ${cableLabel}`}
          onPress={() => router.navigate(`/projects/${projectId}/drop/${drop.id}`)}
        />
      </ScrollView>
      <View style={styles.stages}>
        <DropStageButtons drop={drop} disabled={archived} />
      </View>
      <View style={styles.statusRow}>
        {mediaImport.progress ? (
          <View style={styles.progress}>
            <TaskProgress {...mediaImport.progress} />
          </View>
        ) : (
          <UndoLine style={styles.status}>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={2}
              style={styles.status}
            >
              {photos.length > 0 ? `${photoLabel} · ${statusText}` : statusText}
            </AppText>
          </UndoLine>
        )}
        <IconButton icon="dots-horizontal" label="Pin menu" onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && (
        <MenuSheet title={cableLabel} items={menuItems} onDismiss={() => setIsMenuOpen(false)} />
      )}
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  // Four long cable IDs scroll here, so that the card leaves the plan in view.
  headingFrame: { flexGrow: 0, maxHeight: 160, marginBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  stages: { paddingHorizontal: SPACING.lg },
  statusRow: { flexDirection: 'row', paddingRight: SPACING.xs },
  status: { flex: 1 },
  progress: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.lg },
});
