import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { setProjectArchived } from '../../contexts/store/projectThunks';
import { AppButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import { SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';

/** Renders nothing while the current project is active. `hasMargins` is for a `fill` layout. */
export function ArchivedBanner({ hasMargins }: { hasMargins?: boolean }) {
  const dispatch = useAppDispatch();
  const project = useProject();
  if (!project.archived) return null;
  const unarchiveProject = () =>
    void dispatch(setProjectArchived(project.id, false)).catch(showErrorToast);
  return (
    <View style={hasMargins && styles.margins}>
      <Notice
        tone="neutral"
        icon="archive-outline"
        action={<AppButton variant="text" label="Unarchive" onPress={unarchiveProject} />}
      >
        Archived and read-only
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
