import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { updateDrop } from '../../contexts/store/editorThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { Drop } from '../../services/models/entities';
import { formatDayAndTime } from '../../services/text/dates';
import { DeleteDropsDialog } from '../drops/DeleteDropsDialog';
import { AppButton } from '../ui/AppButton';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigation';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DropEditor } from './DropEditor';
import { useDropForm } from './useDropForm';
import { returnToDropList } from './useDropSubmission';

export function EditDropScreen({ drop }: { drop: Drop }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock } = useServices();
  const form = useDropForm(drop, drop);
  const [isDeleting, setIsDeleting] = useState(false);
  const saveDrop = () => dispatch(updateDrop(drop.projectId, drop.id, form.draft.changes));

  /** A drop that was opened from a conflict returns to the draft that it conflicted with. */
  function leaveDeletedDrop() {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name.startsWith('drop/')) navigateBack();
    else returnToDropList(drop.projectId);
  }

  return (
    <>
      <DropEditor
        form={form}
        header={
          <ScreenHeader
            navigation="close"
            title={form.isReadOnly ? 'Drop' : 'Edit drop'}
            subtitle={`Updated ${formatDayAndTime(drop.updatedAt, clock.now())}`}
          >
            <IconButton
              icon="trash-can-outline"
              label="Delete drop"
              disabled={form.isReadOnly}
              onPress={() => setIsDeleting(true)}
            />
          </ScreenHeader>
        }
        saveButtons={
          <AppButton
            label="Save"
            busy={form.isSubmitted}
            onPress={() => form.submitForm(saveDrop, navigateBack)}
          />
        }
      />
      {isDeleting && (
        <DeleteDropsDialog
          drops={[drop]}
          onDeleted={() => form.leaveScreen(leaveDeletedDrop)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
