import { useState } from 'react';

import { useAppDispatch } from '../../contexts/store/hooks';
import {
  deleteTemplate,
  saveTemplate,
  type TemplateInput,
} from '../../contexts/store/templateThunks';
import type { Template } from '../../services/models/entities';
import { NO_STAGES } from '../../services/models/factories';
import { listChangedFields } from '../../services/records/fieldVersions';
import { InitialStagesField } from '../drops/InitialStagesField';
import { SizeControl } from '../drops/SizeControl';
import { DropTypeField } from '../pickers/DropTypeField';
import { AppButton } from '../ui/AppButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TextField } from '../ui/TextField';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

const NEW_TEMPLATE: TemplateInput = {
  name: '',
  size: 1,
  dropTypeId: null,
  defaultFlags: NO_STAGES,
};
const TEMPLATE_FIELDS = ['name', 'size', 'dropTypeId', 'defaultFlags'] as const;

/** Edits `template`, or creates one without it. */
export function TemplateForm({ template }: { template?: Template }) {
  const dispatch = useAppDispatch();
  const initialValues: TemplateInput = template ?? NEW_TEMPLATE;
  const [values, setValues] = useState(initialValues);
  const [isDeleting, setIsDeleting] = useState(false);
  const { runAction, isPending, errorMessage, fieldErrors, clearError } = useAsyncAction();
  const { discardDialog, leaveScreen } = useDiscardGuard(
    listChangedFields(TEMPLATE_FIELDS, initialValues, values).length > 0,
  );

  function changeValues(changes: Partial<TemplateInput>) {
    setValues({ ...values, ...changes });
    clearError();
  }

  async function submitForm() {
    await dispatch(saveTemplate(values, template?.id));
    leaveScreen();
  }

  async function confirmDeletion(templateId: string) {
    await dispatch(deleteTemplate(templateId));
    setIsDeleting(false);
    leaveScreen();
  }

  return (
    <Screen
      header={
        <ScreenHeader navigation="close" title={template ? 'Edit template' : 'New template'}>
          {template && (
            <IconButton
              icon="trash-can-outline"
              label="Delete template"
              onPress={() => setIsDeleting(true)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <AppButton label="Save" busy={isPending} onPress={() => runAction(submitForm)} />
        </>
      }
    >
      <TextField
        label="Template name"
        value={values.name}
        onChangeText={(name) => changeValues({ name })}
        error={fieldErrors.name}
        autoFocus={!template}
        autoCapitalize="sentences"
      />
      <SizeControl value={values.size} onChange={(size) => changeValues({ size })} />
      <DropTypeField
        value={values.dropTypeId}
        onChange={(dropTypeId) => changeValues({ dropTypeId })}
      />
      <InitialStagesField
        value={values.defaultFlags}
        onChange={(defaultFlags) => changeValues({ defaultFlags })}
      />
      {isDeleting && template && (
        <ConfirmDialog
          destructive
          title={`Delete “${template.name}”?`}
          message="Drops that were made from it do not change."
          confirmLabel="Delete template"
          onConfirm={() => confirmDeletion(template.id)}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
