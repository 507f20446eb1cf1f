import { getSizeLabel } from '../../services/models/labels';
import { MAX_DROP_SIZE } from '../../services/models/limits';
import { SegmentedControl } from '../ui/SegmentedControl';

const SIZE_OPTIONS = Array.from({ length: MAX_DROP_SIZE }, (_, index) => ({
  value: index + 1,
  label: getSizeLabel(index + 1),
}));

interface SizeControlProps {
  value: number;
  onChange: (size: number) => void;
  disabled?: boolean;
}

export function SizeControl(props: SizeControlProps) {
  return <SegmentedControl {...props} label="Cables per drop" options={SIZE_OPTIONS} />;
}
