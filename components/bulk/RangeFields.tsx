import { useRef } from 'react';
import type { TextInput } from 'react-native';

import type { BulkPreview } from '../../services/bulk/bulkPreview';
import type { BulkRange } from '../../services/bulk/bulkRange';
import { FieldRow, useFieldStyle } from '../editor/FieldRow';
import { TextField } from '../ui/TextField';

const RANGE_FIELDS = [
  { name: 'prefix', label: 'Prefix', minLength: 4 },
  { name: 'start', label: 'From', minLength: 3 },
  { name: 'end', label: 'To', minLength: 4 },
  { name: 'padWidth', label: 'Digits', minLength: 3 },
] as const;

interface RangeFieldsProps {
  range: BulkRange;
  /** Only marks the fields, which are too narrow for a message. */
  errors: BulkPreview['errors'];
  onChange: (values: Partial<BulkRange>) => void;
  disabled: boolean;
}

export function RangeFields({ range, errors, onChange, disabled }: RangeFieldsProps) {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const getFieldStyle = useFieldStyle();
  return (
    <FieldRow>
      {RANGE_FIELDS.map(({ name, label, minLength }, index) => {
        const isLast = index === RANGE_FIELDS.length - 1;
        return (
          <TextField
            key={name}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            monospace
            label={label}
            value={range[name]}
            onChangeText={(text) => onChange({ [name]: text })}
            invalid={name in errors}
            disabled={disabled}
            autoCapitalize="characters"
            keyboardType={name === 'prefix' ? 'default' : 'number-pad'}
            selectTextOnFocus={name !== 'prefix'}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            style={getFieldStyle(Math.max(minLength, range[name].length))}
          />
        );
      })}
    </FieldRow>
  );
}
