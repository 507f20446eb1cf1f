import { router } from 'expo-router';
import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectGalleryItems } from '../../contexts/store/mediaSelectors';
import { toggleMediaLink } from '../../contexts/store/mediaThunks';
import type { MediaItem } from '../../services/models/entities';
import { PhotoPickerSheet } from '../gallery/PhotoPickerSheet';
import type { useMediaImport } from '../gallery/useMediaImport';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { showErrorToast } from '../ui/toast';
import { FieldRow, HALF_ROW_CHARACTER_COUNT, useFieldStyle } from './FieldRow';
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
  const mediaItems = useAppSelector((state) => selectGalleryItems(state, projectId, null));
  const [isPicking, setIsPicking] = useState(false);
  const buttonStyle = useFieldStyle()(HALF_ROW_CHARACTER_COUNT);

  const dropId = form.storedDrop?.id;
  const linkedItems = mediaItems.filter((item) =>
    dropId ? item.dropIds.includes(dropId) : form.draft.mediaIds.includes(item.id),
  );
  const importRequest = dropId
    ? { dropIds: [dropId] }
    : { onAdded: (item: MediaItem) => form.toggleDraftLink(item.id) };

  function toggleLink(mediaId: string) {
    if (dropId) dispatch(toggleMediaLink({ projectId, id: mediaId }, dropId)).catch(showErrorToast);
    else form.toggleDraftLink(mediaId);
  }

  const takePhoto = () =>
    mediaImport.takePhoto({
      ...importRequest,
      beforeCameraOpens: form.storeDraft,
    });

  const openViewer = (mediaId: string) =>
    router.push(`/projects/${projectId}/media/${mediaId}${dropId ? `?dropId=${dropId}` : ''}`);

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
              onUnlink={form.isReadOnly ? undefined : () => toggleLink(item.id)}
            />
          ))}
        </ListCard>
      )}
      {isPicking && (
        <PhotoPickerSheet
          selectedIds={linkedItems.map((item) => item.id)}
          onToggle={toggleLink}
          onPickImages={() => mediaImport.pickImages(importRequest)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
