import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import type { BulkPreview } from '../../services/bulk/bulkPreview';
import type { BulkRange } from '../../services/bulk/bulkRange';
import { FieldRow, useFieldStyle } from '../ui/FieldRow';
import { TextField } from '../ui/TextField';

const RANGE_FIELDS = [
  { name: 'prefix', label: 'Prefix', minLength: 4 },
  { name: 'start', label: 'From', minLength: 3 },
  { name: 'end', label: 'To', minLength: 4 },
  { name: 'padWidth', label: 'Digits', minLength: 3 },
] as const;
type RangeField = (typeof RANGE_FIELDS)[number];
const [PREFIX_FIELD, ...NUMBER_FIELDS] = RANGE_FIELDS;

/** The padding of two more fields and the gaps between three, in characters. */
const NUMBER_GROUP_SPACING = 7;

interface RangeFieldsProps {
  range: BulkRange;
  /** Only marks the fields, which are too narrow for a message. */
  errors: BulkPreview['errors'];
  onChange: (values: Partial<BulkRange>) => void;
  disabled: boolean;
}

/** The three numbers move to a second row together when the prefix is long. */
export function RangeFields({ range, errors, onChange, disabled }: RangeFieldsProps) {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const getFieldStyle = useFieldStyle();
  const getLength = ({ name, minLength }: RangeField) => Math.max(minLength, range[name].length);
  const groupLength = NUMBER_FIELDS.reduce(
    (length, field) => length + getLength(field),
    NUMBER_GROUP_SPACING,
  );

  function renderField(field: RangeField) {
    const { name, label } = field;
    const index = RANGE_FIELDS.indexOf(field);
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
        style={getFieldStyle(getLength(field))}
      />
    );
  }

  return (
    <FieldRow>
      {renderField(PREFIX_FIELD)}
      <View style={[getFieldStyle(groupLength), { flexGrow: NUMBER_FIELDS.length }]}>
        <FieldRow>{NUMBER_FIELDS.map(renderField)}</FieldRow>
      </View>
    </FieldRow>
  );
}
