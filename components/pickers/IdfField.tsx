import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectIdfs } from '../../contexts/store/selectors';
import { getIdfName } from '../../services/drops/dropNames';
import { SelectField } from '../ui/SelectField';
import { IdfPickerSheet } from './IdfPickerSheet';
import type { RecordFieldProps } from './pickerProps';

export function IdfField({ value, onChange, ...fieldProps }: RecordFieldProps) {
  const { id: projectId } = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="IDF"
        {...fieldProps}
        value={getIdfName(idfs, value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IdfPickerSheet value={value} onChange={onChange} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
