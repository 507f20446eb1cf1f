import type { StageFlags } from '../../services/models/entities';
import { SectionHeader } from '../ui/SectionHeader';
import { StageButtons } from './StageButtons';

interface InitialStagesFieldProps {
  value: StageFlags;
  onChange: (value: StageFlags) => void;
  disabled?: boolean;
}

/** The stages that new drops start with. */
export function InitialStagesField({ value, onChange, disabled }: InitialStagesFieldProps) {
  return (
    <>
      <SectionHeader title="Stages already done" />
      <StageButtons
        values={value}
        disabled={disabled}
        onToggle={(stage) => onChange({ ...value, [stage]: !value[stage] })}
      />
    </>
  );
}
