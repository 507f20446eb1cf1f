import { useState } from 'react';

import { AppButton } from './AppButton';
import { BottomSheet } from './BottomSheet';
import { DiscardDialog } from './DiscardDialog';
import { ErrorNotice } from './Notice';
import { TextField } from './TextField';
import { useAsyncAction } from './useAsyncAction';

interface TextEntryProps {
  label: string;
  initialValue?: string;
  placeholder?: string;
  autoCapitalize?: 'words' | 'sentences' | 'characters';
  submitLabel: string;
  /** The sheet closes when it resolves, and shows its rejection. */
  onSubmit: (value: string) => Promise<unknown>;
  onDismiss: () => void;
}

/** A form with one text field, such as a name. It asks before discarding typed text. */
export function TextEntrySheet({ title, ...formProps }: TextEntryProps & { title: string }) {
  const [isChanged, setIsChanged] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet
        title={title}
        layout="form"
        onDismiss={isChanged ? () => setIsConfirming(true) : formProps.onDismiss}
      >
        <TextEntryForm {...formProps} onChange={setIsChanged} />
      </BottomSheet>
      {isConfirming && (
        <DiscardDialog onDiscard={formProps.onDismiss} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function TextEntryForm({
  initialValue = '',
  autoCapitalize = 'words',
  submitLabel,
  onSubmit,
  onDismiss,
  onChange,
  ...fieldProps
}: TextEntryProps & { onChange: (isChanged: boolean) => void }) {
  const [value, setValue] = useState(initialValue);
  const { runAction, isPending, errorMessage, fieldErrors, clearError } = useAsyncAction();

  function changeValue(nextValue: string) {
    setValue(nextValue);
    onChange(nextValue !== initialValue);
    clearError();
  }

  const submitValue = () => runAction(() => onSubmit(value).then(onDismiss));

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={autoCapitalize === 'sentences'}
        autoCapitalize={autoCapitalize}
        value={value}
        onChangeText={changeValue}
        error={Object.values(fieldErrors)[0]}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitValue}
      />
      <ErrorNotice message={errorMessage} />
      <AppButton label={submitLabel} busy={isPending} onPress={submitValue} />
    </>
  );
}
