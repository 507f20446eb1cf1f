import { deleteDropType } from '../../contexts/store/dropTypeThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectRecords } from '../../contexts/store/selectors';
import {
  describeArchivedUsage,
  describeUsage,
  findDropTypeConflicts,
  getDropTypeUsage,
} from '../../services/drops/dropTypeUsage';
import type { DropType } from '../../services/models/entities';
import { NO_TYPE_LABEL } from '../../services/models/labels';
import { ReassignDialog } from '../drops/ReassignDialog';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function DeleteDropTypeDialog({
  dropType,
  onDismiss,
}: {
  dropType: DropType;
  onDismiss: () => void;
}) {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const dropTypes = useAppSelector(selectDropTypes);
  const usage = getDropTypeUsage(records, dropType.id);
  const usageText = describeUsage(usage);
  const confirmDeletion = (targetDropTypeId: string | null, skipsConflicts: boolean) =>
    dispatch(deleteDropType(dropType.id, { targetDropTypeId, skipsConflicts }));

  if (usage.archivedProjects.length > 0) {
    return (
      <ConfirmDialog
        title={`“${dropType.name}” cannot be deleted`}
        message={describeArchivedUsage(usage.archivedProjects)}
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={onDismiss}
        onDismiss={onDismiss}
      />
    );
  }
  if (usageText === null) {
    return (
      <ConfirmDialog
        destructive
        title={`Delete “${dropType.name}”?`}
        message="No drop or template uses it."
        confirmLabel="Delete type"
        onConfirm={() => confirmDeletion(null, false).then(onDismiss)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ReassignDialog
      name={dropType.name}
      message={`Its ${usageText} will move to:`}
      targets={[
        { id: null, name: NO_TYPE_LABEL },
        ...dropTypes.filter(({ id }) => id !== dropType.id),
      ]}
      countConflicts={(targetId) => findDropTypeConflicts(records, dropType.id, targetId).length}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
