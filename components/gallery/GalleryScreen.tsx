import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectGalleryItems } from '../../contexts/store/mediaSelectors';
import { selectMediaItems } from '../../contexts/store/selectors';
import { getKindNoun, MEDIA_KIND_LABELS, MEDIA_KIND_ORDER } from '../../services/media/mediaKinds';
import type { MediaKind } from '../../services/models/entities';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton, ButtonRow } from '../ui/AppButton';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskProgress } from '../ui/TaskProgress';
import { AddMediaSheet } from './AddMediaSheet';
import { GalleryTile } from './GalleryTile';
import { KIND_ICONS } from './kindIcons';
import { MediaGrid } from './MediaGrid';
import { useMediaImport } from './useMediaImport';

export function GalleryScreen() {
  const project = useProject();
  const [kindFilter, setKindFilter] = useState<MediaKind | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const allItems = useAppSelector((state) => selectMediaItems(state, project.id));
  const isEmpty = allItems.length === 0;
  const kind = isEmpty ? null : kindFilter;
  const items = useAppSelector((state) => selectGalleryItems(state, project.id, kind));
  const mediaImport = useMediaImport();

  // A filter for plans would hide the new photo.
  const takePhoto = () =>
    mediaImport.takePhoto({ onAdded: () => setKindFilter(kind === 'photo' ? kind : null) });

  const footer = mediaImport.progress ? (
    <View style={styles.progress}>
      <TaskProgress {...mediaImport.progress} />
    </View>
  ) : (
    <ButtonRow>
      <AppButton
        variant="outlined"
        icon="plus"
        label="Add"
        disabled={project.archived}
        onPress={() => setIsAdding(true)}
      />
      <AppButton
        icon="camera-outline"
        label="Take photo"
        disabled={project.archived}
        style={styles.primaryAction}
        onPress={takePhoto}
      />
    </ButtonRow>
  );

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title="Gallery" subtitle={project.name} />}
      footer={footer}
      footerVariant="plain"
    >
      <ArchivedBanner hasMargins />
      {!isEmpty && (
        <ChipRow>
          {MEDIA_KIND_ORDER.map((option) => (
            <Chip
              key={option}
              label={`${MEDIA_KIND_LABELS[option]}s`}
              selected={kind === option}
              onPress={() => setKindFilter(kind === option ? null : option)}
            />
          ))}
        </ChipRow>
      )}
      {items.length > 0 ? (
        <MediaGrid
          key={kind}
          items={items}
          renderTile={(item) => <GalleryTile item={item} kindFilter={kind} />}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyState}>
          {kind === null ? (
            <EmptyState
              icon="image-multiple-outline"
              title="No photos or plans yet"
              message="Take proof photos of finished work, or add a floor plan and pin your drops on it."
            />
          ) : (
            <EmptyState
              icon={KIND_ICONS[kind]}
              tone="neutral"
              title={`No ${getKindNoun(kind)}s`}
              message="Add one with the button below, or look at the rest of the gallery."
            >
              <AppButton variant="outlined" label="Show all" onPress={() => setKindFilter(null)} />
            </EmptyState>
          )}
        </ScrollView>
      )}
      {isAdding && (
        <AddMediaSheet
          initialKind={kind}
          mediaImport={mediaImport}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {mediaImport.overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1 },
  primaryAction: { flex: 1 },
  progress: { minHeight: 56, justifyContent: 'center' },
});
