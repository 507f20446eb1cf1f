import { View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectGalleryItems } from '../../contexts/store/mediaSelectors';
import { AppButton, ButtonRow } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ChoiceMark } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { createThemedStyles, RADIUS, SPACING } from '../ui/theme';
import { MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';

interface PhotoPickerSheetProps {
  selectedIds: readonly string[];
  onToggle: (mediaId: string) => void;
  /** Adds photos from the phone's library instead. The sheet closes first. */
  onPickImages: () => void;
  onDismiss: () => void;
}

/** Chooses among the photos of the current project's gallery. */
export function PhotoPickerSheet({
  selectedIds,
  onToggle,
  onPickImages,
  onDismiss,
}: PhotoPickerSheetProps) {
  const styles = useStyles();
  const projectId = useProject().id;
  const photos = useAppSelector((state) => selectGalleryItems(state, projectId, 'photo'));
  return (
    <BottomSheet title="Link photos" layout="fill" onDismiss={onDismiss}>
      <View style={styles.grid}>
        {photos.length === 0 ? (
          <EmptyState
            icon="image-outline"
            title="No photos yet"
            message="Photos that you take or add to this project appear here."
          />
        ) : (
          <MediaGrid
            items={photos}
            renderTile={(photo) => (
              <MediaTile
                item={photo}
                role="checkbox"
                aria-checked={selectedIds.includes(photo.id)}
                onPress={() => onToggle(photo.id)}
              >
                <View style={styles.mark}>
                  <ChoiceMark role="checkbox" checked={selectedIds.includes(photo.id)} />
                </View>
              </MediaTile>
            )}
          />
        )}
      </View>
      <ButtonRow style={styles.actions}>
        <AppButton
          variant="outlined"
          label="From library"
          style={styles.action}
          onPress={() => {
            onDismiss();
            onPickImages();
          }}
        />
        <AppButton label="Done" style={styles.action} onPress={onDismiss} />
      </ButtonRow>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flex: 1 },
  mark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surface,
  },
  actions: { padding: SPACING.lg, paddingTop: SPACING.sm },
  action: { flex: 1 },
}));
