import { useAppDispatch } from '../../contexts/store/hooks';
import { createGroup } from '../../contexts/store/groupThunks';
import { TextEntrySheet } from '../ui/TextEntrySheet';

interface NewGroupSheetProps {
  onCreate: (groupId: string) => void;
  onDismiss: () => void;
}

export function NewGroupSheet({ onCreate, onDismiss }: NewGroupSheetProps) {
  const dispatch = useAppDispatch();
  return (
    <TextEntrySheet
      title="New group"
      label="Group name"
      placeholder="A district, campus or contract"
      submitLabel="Create group"
      onSubmit={async (name) => onCreate((await dispatch(createGroup(name))).group.id)}
      onDismiss={onDismiss}
    />
  );
}
