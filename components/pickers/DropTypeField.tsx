import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes } from '../../contexts/store/selectors';
import { getDropTypeName } from '../../services/drops/dropNames';
import { SelectField } from '../ui/SelectField';
import { DropTypePickerSheet } from './DropTypePickerSheet';
import type { RecordFieldProps } from './pickerProps';

export function DropTypeField({ value, onChange, ...fieldProps }: RecordFieldProps) {
  const dropTypes = useAppSelector(selectDropTypes);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Type"
        {...fieldProps}
        value={getDropTypeName(dropTypes, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DropTypePickerSheet value={value} onChange={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
