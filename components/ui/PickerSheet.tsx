import type { PropsWithChildren } from 'react';

import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import type { ListRowProps } from './ListRow';

export interface PickerOption<Value> extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: Value;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onDismiss: () => void;
}

/** One choice from a short list. `children` follow the options. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onDismiss,
  children,
}: PropsWithChildren<PickerSheetProps<Value>>) {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {options.map(({ value: optionValue, ...rowProps }, index) => (
        <ChoiceRow
          key={index}
          {...rowProps}
          role="radio"
          checked={optionValue === value}
          onPress={() => {
            onDismiss();
            onChange(optionValue);
          }}
        />
      ))}
      {children}
    </BottomSheet>
  );
}
