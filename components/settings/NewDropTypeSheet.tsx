import { saveDropType } from '../../contexts/store/dropTypeThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import { TextEntrySheet } from '../ui/TextEntrySheet';

interface NewDropTypeSheetProps {
  onCreate?: (dropTypeId: string) => void;
  onDismiss: () => void;
}

export function NewDropTypeSheet({ onCreate, onDismiss }: NewDropTypeSheetProps) {
  const dispatch = useAppDispatch();

  async function submitName(name: string) {
    const { dropType } = await dispatch(saveDropType(name));
    onCreate?.(dropType.id);
  }

  return (
    <TextEntrySheet
      title="New type"
      label="Type name"
      placeholder="Intercom, clock, display"
      submitLabel="Create type"
      onSubmit={submitName}
      onDismiss={onDismiss}
    />
  );
}
