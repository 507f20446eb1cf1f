import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { selectCameraDraft } from '../../contexts/store/cameraDraft';
import { createDrop } from '../../contexts/store/editorThunks';
import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import { formatCableIds } from '../../services/drops/cableIds';
import { getNewDropValues, type DropPreset } from '../../services/editor/newDropValues';
import type { Template } from '../../services/models/entities';
import { getProjectContents } from '../../services/records/records';
import { AppButton, ButtonRow } from '../ui/AppButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { showToast } from '../ui/toast';
import { DropEditor } from './DropEditor';
import { useDropForm } from './useDropForm';
import { returnToDropList } from './useDropSubmission';

export function NewDropScreen({ template }: { template?: Template }) {
  const project = useProject();
  const [savedCount, setSavedCount] = useState(0);
  // A later drop takes its size and type from the one before, and only its stages from the template.
  const preset = savedCount === 0 ? template : { defaultFlags: template?.defaultFlags };
  return (
    <NewDropForm
      key={savedCount}
      subtitle={template ? `Template: ${template.name}` : project.name}
      preset={preset}
      onAddNext={() => setSavedCount(savedCount + 1)}
    />
  );
}

interface NewDropFormProps {
  subtitle: string;
  preset?: DropPreset;
  onAddNext: () => void;
}

function NewDropForm({ subtitle, preset, onAddNext }: NewDropFormProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { id: projectId } = useProject();
  const [initialValues] = useState(
    () =>
      selectCameraDraft(store.getState(), projectId, null)?.initialValues ??
      getNewDropValues(getProjectContents(store.getState().records, projectId), preset),
  );
  const form = useDropForm(initialValues);
  const saveDrop = () => dispatch(createDrop(projectId, form.values, form.draft.mediaIds));

  const saveAndAddNext = () =>
    form.submitForm(async () => {
      const { drop } = await saveDrop();
      showToast(`Added ${formatCableIds(drop.cableIds)}`);
    }, onAddNext);

  return (
    <DropEditor
      form={form}
      header={<ScreenHeader navigation="close" title="New drop" subtitle={subtitle} />}
      saveButtons={
        <ButtonRow>
          <AppButton
            variant="outlined"
            label="Save and add next"
            disabled={form.isSubmitted}
            style={styles.addNextButton}
            onPress={saveAndAddNext}
          />
          <AppButton
            label="Save"
            busy={form.isSubmitted}
            style={styles.saveButton}
            onPress={() => form.submitForm(saveDrop, () => returnToDropList(projectId))}
          />
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  addNextButton: { flex: 2 },
  saveButton: { flex: 1 },
});
