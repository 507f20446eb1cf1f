import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { getCableFieldPath } from '../../services/editor/validateDrop';
import { FieldRow, HALF_ROW_CHARACTER_COUNT, useFieldStyle } from '../ui/FieldRow';
import { TextField } from '../ui/TextField';
import type { DropForm } from './useDropForm';

export function getCableFieldLabel(index: number): string {
  return `Cable ${index + 1}`;
}

export function CableFields({ form }: { form: DropForm }) {
  const { cableIds } = form.values;
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const style = useFieldStyle()(
    Math.max(HALF_ROW_CHARACTER_COUNT, ...cableIds.map((cableId) => cableId.length)),
  );
  return (
    <FieldRow>
      {cableIds.map((cableId, index) => {
        const isLast = index === cableIds.length - 1;
        const hasConflict = form.conflicts.some(
          (conflict) => conflict.index === index && conflict.isIntroduced,
        );
        return (
          <TextField
            key={index}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            monospace
            label={getCableFieldLabel(index)}
            value={cableId}
            onChangeText={(text) => form.setCableId(index, text)}
            invalid={hasConflict}
            error={hasConflict ? undefined : form.fieldErrors[getCableFieldPath(index)]}
            disabled={form.isReadOnly}
            autoFocus={index === 0 && cableId === '' && !form.isRecovered}
            autoCapitalize="characters"
            selectTextOnFocus={index > 0 && !form.storedDrop}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            style={style}
          />
        );
      })}
    </FieldRow>
  );
}
