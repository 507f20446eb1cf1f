import { useMemo, useState } from 'react';

import { formatCount } from '../../services/text/format';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

interface ReassignDialogProps {
  /** The IDF or type to delete. */
  name: string;
  message: string;
  /** Where its drops can move. The first, which is the default, is "No IDF" or "No type". */
  targets: readonly { id: string | null; name: string }[];
  countConflicts: (targetId: string | null) => number;
  onConfirm: (targetId: string | null, skipsConflicts: boolean) => Promise<unknown>;
  onDismiss: () => void;
}

/** Deletes an IDF or a type that is in use, and moves its drops in the same step. */
export function ReassignDialog({
  name,
  message,
  targets,
  countConflicts,
  onConfirm,
  onDismiss,
}: ReassignDialogProps) {
  const [targetId, setTargetId] = useState<string | null>(null);
  const [prefersSkipping, setPrefersSkipping] = useState(true);
  const conflictCount = useMemo(() => countConflicts(targetId), [countConflicts, targetId]);
  const skipsConflicts = conflictCount > 0 && prefersSkipping;
  return (
    <ConfirmDialog
      destructive={!skipsConflicts}
      title={`Delete “${name}”?`}
      message={message}
      confirmLabel={skipsConflicts ? 'Move the others' : 'Move and delete'}
      onConfirm={() => onConfirm(targetId, skipsConflicts).then(onDismiss)}
      onDismiss={onDismiss}
    >
      <ListCard>
        {targets.map((target) => (
          <ChoiceRow
            key={target.id}
            role="radio"
            title={target.name}
            checked={target.id === targetId}
            onPress={() => setTargetId(target.id)}
          />
        ))}
      </ListCard>
      {conflictCount > 0 && (
        <>
          <Notice tone="error" icon="content-duplicate">
            {formatCount(conflictCount, 'drop')} would conflict with a cable ID that is already
            there.
          </Notice>
          <ListCard>
            <SwitchRow
              title="Skip conflicting"
              description={
                skipsConflicts
                  ? `“${name}” stays, with those drops`
                  : 'All move and show as duplicates'
              }
              value={prefersSkipping}
              onChange={setPrefersSkipping}
            />
          </ListCard>
        </>
      )}
    </ConfirmDialog>
  );
}
