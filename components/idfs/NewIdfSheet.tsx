import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { createIdf } from '../../contexts/store/idfThunks';
import { TextEntrySheet } from '../ui/TextEntrySheet';

interface NewIdfSheetProps {
  onCreate?: (idfId: string) => void;
  onDismiss: () => void;
}

export function NewIdfSheet({ onCreate, onDismiss }: NewIdfSheetProps) {
  const dispatch = useAppDispatch();
  const project = useProject();

  async function submitName(name: string) {
    const { idf } = await dispatch(createIdf(project.id, name));
    onCreate?.(idf.id);
  }

  return (
    <TextEntrySheet
      title="New IDF"
      label="IDF name"
      placeholder="MDF, IDF-1"
      autoCapitalize="characters"
      submitLabel="Create IDF"
      onSubmit={submitName}
      onDismiss={onDismiss}
    />
  );
}
