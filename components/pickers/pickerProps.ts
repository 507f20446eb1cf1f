import type { FieldProps } from '../ui/FieldFrame';

interface PickerProps {
  /** The ID of the chosen record, or null for none. */
  value: string | null;
  onChange: (id: string | null) => void;
}

export interface RecordPickerSheetProps extends Omit<PickerProps, 'value'> {
  title?: string;
  /** Undefined checks no option. */
  value: string | null | undefined;
  onDismiss: () => void;
}

export type RecordFieldProps = PickerProps & Partial<FieldProps>;
