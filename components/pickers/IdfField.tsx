import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectIdfs } from '../../contexts/store/selectors';
import { NO_IDF_LABEL } from '../../services/models/labels';
import { findById } from '../../services/records/records';
import { SelectField } from '../ui/SelectField';
import { IdfPickerSheet } from './IdfPickerSheet';
import type { RecordFieldProps } from './pickerProps';

export function IdfField({ value, onChange, excludedId, ...fieldProps }: RecordFieldProps) {
  const { id: projectId } = useProject();
  const idf = useAppSelector((state) => findById(selectIdfs(state, projectId), value));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="IDF"
        {...fieldProps}
        value={idf?.name ?? NO_IDF_LABEL}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <IdfPickerSheet
          value={value}
          onChange={onChange}
          excludedId={excludedId}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
