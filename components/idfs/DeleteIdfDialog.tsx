import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { deleteIdf } from '../../contexts/store/idfThunks';
import { selectDrops, selectIdfs } from '../../contexts/store/selectors';
import { findMoveConflicts } from '../../services/drops/duplicates';
import type { Idf } from '../../services/models/entities';
import { NO_IDF_LABEL } from '../../services/models/labels';
import { formatCount } from '../../services/text/format';
import { ReassignDialog } from '../drops/ReassignDialog';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DeleteIdfDialog({ idf, onDismiss }: { idf: Idf; onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const project = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, project.id));
  const drops = useAppSelector((state) => selectDrops(state, project.id));
  const idfDrops = drops.filter((drop) => drop.idfId === idf.id);
  const confirmDeletion = (targetIdfId: string | null, skipsConflicts: boolean) =>
    dispatch(deleteIdf(project.id, idf.id, { targetIdfId, skipsConflicts }));

  if (idfDrops.length === 0) {
    return (
      <ConfirmDialog
        destructive
        title={`Delete “${idf.name}”?`}
        message="It has no drops."
        confirmLabel="Delete IDF"
        onConfirm={() => confirmDeletion(null, false).then(onDismiss)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ReassignDialog
      name={idf.name}
      message={`Its ${formatCount(idfDrops.length, 'drop')} will move to:`}
      targets={[{ id: null, name: NO_IDF_LABEL }, ...idfs.filter(({ id }) => id !== idf.id)]}
      countConflicts={(idfId) => findMoveConflicts(drops, idfDrops, { idfId }).length}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
