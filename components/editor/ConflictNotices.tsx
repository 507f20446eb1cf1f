import { router } from 'expo-router';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import { describeConflicts, type CableConflict } from '../../services/editor/cableConflicts';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

export function ConflictNotices({ conflicts }: { conflicts: readonly CableConflict[] }) {
  const { id: projectId } = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const dropTypes = useAppSelector(selectDropTypes);
  return describeConflicts(conflicts, { idfs, dropTypes }).map(({ subject, detail, otherDrop }) => (
    <Notice
      key={otherDrop?.id ?? 'self'}
      tone="error"
      icon="content-duplicate"
      action={
        otherDrop && (
          <IconButton
            icon="chevron-right"
            color="error"
            label="Open the conflicting drop"
            onPress={() => router.navigate(`/projects/${projectId}/drop/${otherDrop.id}`)}
          />
        )
      }
    >
      <AppText variant="secondaryStrong" color="error">
        {subject}
      </AppText>{' '}
      {detail}
    </Notice>
  ));
}
