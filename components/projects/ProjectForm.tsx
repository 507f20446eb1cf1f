import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAppSelector } from '../../contexts/store/hooks';
import type { ProjectInput } from '../../contexts/store/projectThunks';
import { selectGroups } from '../../contexts/store/selectors';
import { findById } from '../../services/records/records';
import { GroupPickerSheet, NO_GROUP_LABEL } from '../groups/GroupPickerSheet';
import { AppButton } from '../ui/AppButton';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

interface ProjectFormProps<Result> {
  title: string;
  submitLabel: string;
  initialValues: ProjectInput;
  onSubmit: (values: ProjectInput) => Promise<Result>;
  /** Navigates away from the form. */
  onSaved: (result: Result) => void;
}

export function ProjectForm<Result>({
  title,
  submitLabel,
  initialValues,
  onSubmit,
  onSaved,
}: ProjectFormProps<Result>) {
  const groups = useAppSelector(selectGroups);
  const [name, setName] = useState(initialValues.name);
  const [client, setClient] = useState(initialValues.client ?? '');
  const [groupId, setGroupId] = useState(initialValues.groupId);
  const [isPickingGroup, setIsPickingGroup] = useState(false);
  const clientInputRef = useRef<TextInput>(null);
  const { runAction, isPending, errorMessage, fieldErrors, clearError } = useAsyncAction();
  const { discardDialog, leaveScreen } = useDiscardGuard(
    name !== initialValues.name ||
      client !== (initialValues.client ?? '') ||
      groupId !== initialValues.groupId,
  );

  const submitForm = () =>
    runAction(async () => {
      const result = await onSubmit({ name, client, groupId });
      leaveScreen(() => onSaved(result));
    });

  return (
    <Screen
      header={<ScreenHeader navigation="close" title={title} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <AppButton label={submitLabel} busy={isPending} onPress={submitForm} />
        </>
      }
    >
      <TextField
        label="Project name"
        value={name}
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
        error={fieldErrors.name}
        autoFocus={initialValues.name === ''}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => clientInputRef.current?.focus()}
      />
      <TextField
        ref={clientInputRef}
        label="Client (optional)"
        value={client}
        onChangeText={(text) => {
          setClient(text);
          clearError();
        }}
        error={fieldErrors.client}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SelectField
        label="Group"
        value={findById(groups, groupId)?.name ?? NO_GROUP_LABEL}
        onPress={() => setIsPickingGroup(true)}
      />
      {isPickingGroup && (
        <GroupPickerSheet
          value={groupId}
          onChange={setGroupId}
          onDismiss={() => setIsPickingGroup(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
