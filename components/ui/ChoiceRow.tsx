import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceRole = 'radio' | 'checkbox';

const MARK_ICONS: Record<ChoiceRole, { on: IconName; off: IconName }> = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

interface ChoiceProps {
  role: ChoiceRole;
  checked: boolean;
}

export function ChoiceMark({ role, checked }: ChoiceProps) {
  return (
    <Icon name={MARK_ICONS[role][checked ? 'on' : 'off']} color={checked ? 'primary' : 'outline'} />
  );
}

export function ChoiceRow({
  role,
  checked,
  ...rowProps
}: ChoiceProps & Omit<ListRowProps, 'role' | 'trailing'>) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      trailing={<ChoiceMark role={role} checked={checked} />}
    />
  );
}
