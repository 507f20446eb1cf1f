import { useState } from 'react';
import type { Schema } from 'yup';

import { validateInput } from '../../services/models/schemas';
import { findByName } from '../../services/text/names';
import { PickerField } from '../ui/PickerField';
import { TextEntrySheet } from '../ui/TextEntrySheet';

const NEW_NAME = Symbol('new name');

interface NameForAllFieldProps {
  label: string;
  /** The title of the option and the sheet that take a typed name. */
  newNameTitle: string;
  existingItems: readonly { name: string }[];
  schema: Schema<{ name: string }>;
  value: string | null;
  onChange: (name: string | null) => void;
}

/** Gives all rows one IDF or type. A typed name is created by the import's commit, not before it. */
export function NameForAllField({
  label,
  newNameTitle,
  existingItems,
  schema,
  value,
  onChange,
}: NameForAllFieldProps) {
  const [isTyping, setIsTyping] = useState(false);
  const names = new Set([...existingItems.map(({ name }) => name), ...(value ? [value] : [])]);

  async function submitName(text: string): Promise<void> {
    const { name } = validateInput(schema, { name: text });
    onChange(findByName(existingItems, name)?.name ?? name);
  }

  return (
    <>
      <PickerField<string | null | typeof NEW_NAME>
        label={label}
        options={[
          { value: null, title: 'As in the sheet' },
          ...[...names].map((name) => ({ value: name, title: name })),
          { value: NEW_NAME, title: newNameTitle, icon: 'plus' },
        ]}
        value={value}
        onChange={(choice) => (choice === NEW_NAME ? setIsTyping(true) : onChange(choice))}
      />
      {isTyping && (
        <TextEntrySheet
          title={newNameTitle}
          label="Name"
          submitLabel="Use for all rows"
          onSubmit={submitName}
          onDismiss={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
