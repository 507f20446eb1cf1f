import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { updateDrop } from '../../contexts/store/editorThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { Drop } from '../../services/models/entities';
import { formatDayAndTime } from '../../services/text/dates';
import { AppButton } from '../ui/AppButton';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigation';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DeleteDropDialog } from './DeleteDropDialog';
import { DropEditor } from './DropEditor';
import { useDropForm } from './useDropForm';
import { returnToDropList } from './useDropSubmission';

export function EditDropScreen({ drop }: { drop: Drop }) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const form = useDropForm(drop, drop);
  const [isDeleting, setIsDeleting] = useState(false);
  const saveDrop = () => dispatch(updateDrop(drop.projectId, drop.id, form.draft.changes));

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
        <DeleteDropDialog
          drop={drop}
          onDeleted={() => form.leaveScreen(() => returnToDropList(drop.projectId))}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
