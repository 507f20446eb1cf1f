import { useState } from 'react';

import { PickerSheet, type PickerOption } from './PickerSheet';
import { SelectField } from './SelectField';

interface PickerFieldProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  /** Undefined until the user chooses. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A field that shows the chosen option and opens the others. */
export function PickerField<Value>({ label, ...pickerProps }: PickerFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = pickerProps.options.find(({ value }) => value === pickerProps.value);
  return (
    <>
      <SelectField
        label={label}
        value={chosenOption?.title ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...pickerProps} title={label} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
