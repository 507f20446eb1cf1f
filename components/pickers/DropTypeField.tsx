import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes } from '../../contexts/store/selectors';
import { NO_TYPE_LABEL } from '../../services/models/labels';
import { findById } from '../../services/records/records';
import { SelectField } from '../ui/SelectField';
import { DropTypePickerSheet } from './DropTypePickerSheet';
import type { RecordFieldProps } from './pickerProps';

export function DropTypeField({ value, onChange, excludedId, ...fieldProps }: RecordFieldProps) {
  const dropType = findById(useAppSelector(selectDropTypes), value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Type"
        {...fieldProps}
        value={dropType?.name ?? NO_TYPE_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DropTypePickerSheet
          value={value}
          onChange={onChange}
          excludedId={excludedId}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
