import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { renameIdf } from '../../contexts/store/idfThunks';
import type { Idf } from '../../services/models/entities';
import { RecordMenu } from '../ui/RecordMenu';
import { DeleteIdfDialog } from './DeleteIdfDialog';

export function IdfMenu({ idf }: { idf: Idf }) {
  const dispatch = useAppDispatch();
  const project = useProject();
  return (
    <RecordMenu
      buttonLabel={`Options for ${idf.name}`}
      noun="IDF"
      name={idf.name}
      autoCapitalize="characters"
      disabled={project.archived}
      onRename={(name) => dispatch(renameIdf(project.id, idf.id, name))}
      renderDeleteDialog={(onDismiss) => <DeleteIdfDialog idf={idf} onDismiss={onDismiss} />}
    />
  );
}
