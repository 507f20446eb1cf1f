import { router } from 'expo-router';
import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectGalleryItems, selectLinkedPhotos } from '../../contexts/store/mediaSelectors';
import { setMediaLink } from '../../contexts/store/mediaThunks';
import type { MediaItem } from '../../services/models/entities';
import { PhotoPickerSheet } from '../gallery/PhotoPickerSheet';
import type { useMediaImport } from '../gallery/useMediaImport';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { FieldRow, HALF_ROW_CHARACTER_COUNT, useFieldStyle } from '../ui/FieldRow';
import { showErrorToast } from '../ui/toast';
import { LinkedPhotoRow } from './LinkedPhotoRow';
import type { DropForm } from './useDropForm';

interface PhotoSectionProps {
  form: DropForm;
  mediaImport: ReturnType<typeof useMediaImport>;
}

/** Links to a saved drop are made at once. Those to a new drop wait in the draft for Save. */
export function PhotoSection({ form, mediaImport }: PhotoSectionProps) {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const dropId = form.storedDrop?.id;
  const items = useAppSelector((state) =>
    dropId
      ? selectLinkedPhotos(state, projectId, dropId)
      : selectGalleryItems(state, projectId, null),
  );
  const [isPicking, setIsPicking] = useState(false);
  const buttonStyle = useFieldStyle()(HALF_ROW_CHARACTER_COUNT);

  const linkedItems = dropId ? items : items.filter(({ id }) => form.draft.mediaIds.includes(id));
  const linkedIds = linkedItems.map((item) => item.id);
  const importRequest = dropId
    ? { dropIds: [dropId] }
    : { onAdded: (item: MediaItem) => form.setDraftLink(item.id, true) };

  function setLink(mediaId: string, isLinked: boolean) {
    if (dropId) dispatch(setMediaLink(projectId, mediaId, dropId, isLinked)).catch(showErrorToast);
    else form.setDraftLink(mediaId, isLinked);
  }

  const takePhoto = () =>
    mediaImport.takePhoto({
      ...importRequest,
      beforeCameraOpens: form.storeDraft,
      afterCameraCloses: form.clearStoredDraft,
    });

  const openViewer = (mediaId: string) =>
    router.navigate(`/projects/${projectId}/media/${mediaId}${dropId ? `?dropId=${dropId}` : ''}`);

  return (
    <>
      {!form.isReadOnly && (
        <FieldRow>
          <AppButton
            compact
            variant="outlined"
            icon="camera-outline"
            label="Take photo"
            style={buttonStyle}
            onPress={takePhoto}
          />
          <AppButton
            compact
            variant="outlined"
            icon="image-plus-outline"
            label="Link photo"
            style={buttonStyle}
            onPress={() => setIsPicking(true)}
          />
        </FieldRow>
      )}
      {linkedItems.length > 0 && (
        <ListCard>
          {linkedItems.map((item) => (
            <LinkedPhotoRow
              key={item.id}
              item={item}
              onOpen={() => openViewer(item.id)}
              onUnlink={form.isReadOnly ? undefined : () => setLink(item.id, false)}
            />
          ))}
        </ListCard>
      )}
      {isPicking && (
        <PhotoPickerSheet
          selectedIds={linkedIds}
          onToggle={(mediaId) => setLink(mediaId, !linkedIds.includes(mediaId))}
          onPickImages={() => mediaImport.pickImages(importRequest)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
