import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectGroups } from '../../contexts/store/selectors';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';
import { NewGroupSheet } from './NewGroupSheet';

export const NO_GROUP_LABEL = 'No group';

interface GroupPickerSheetProps {
  value: string | null;
  onChange: (groupId: string | null) => void;
  onDismiss: () => void;
}

export function GroupPickerSheet({ value, onChange, onDismiss }: GroupPickerSheetProps) {
  const groups = useAppSelector(selectGroups);
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <NewGroupSheet onCreate={onChange} onDismiss={onDismiss} />;
  const options = [
    { value: null, title: NO_GROUP_LABEL },
    ...groups.map((group) => ({ value: group.id, title: group.name })),
  ];
  return (
    <PickerSheet<string | null>
      title="Group"
      options={options}
      value={value}
      onChange={onChange}
      onDismiss={onDismiss}
    >
      <ListRow icon="plus" title="New group" onPress={() => setIsCreating(true)} />
    </PickerSheet>
  );
}
