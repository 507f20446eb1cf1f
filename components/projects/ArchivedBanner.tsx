import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { setProjectArchived } from '../../contexts/store/projectThunks';
import { AppButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import { showErrorToast } from '../ui/toast';

/** Renders nothing while the current project is active. */
export function ArchivedBanner() {
  const dispatch = useAppDispatch();
  const project = useProject();
  if (!project.archived) return null;
  const unarchiveProject = () =>
    void dispatch(setProjectArchived(project.id, false)).catch(showErrorToast);
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      action={<AppButton variant="text" label="Unarchive" onPress={unarchiveProject} />}
    >
      Archived and read-only
    </Notice>
  );
}
