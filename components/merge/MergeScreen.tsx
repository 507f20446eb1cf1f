import { useProject } from '../../contexts/ProjectContext';
import { useArchiveSource } from '../backup/useArchiveSource';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { navigateBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskFooter } from '../ui/TaskFooter';
import { MergePreviewScreen } from './MergePreviewScreen';

export function MergeScreen() {
  const project = useProject();
  const { archive, task, pickArchive, closeArchive } = useArchiveSource();

  if (archive) {
    return (
      <MergePreviewScreen
        archive={archive}
        projectId={project.id}
        onDone={navigateBack}
        onCancel={closeArchive}
        onNextFile={() => {
          closeArchive();
          pickArchive();
        }}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Merge from a file" subtitle={project.name} />}
      footerVariant="plain"
      footer={
        <TaskFooter task={task} progressLabel="Reading the file…">
          <AppButton
            icon="folder-open-outline"
            label="Choose a file"
            disabled={project.archived}
            onPress={pickArchive}
          />
        </TaskFooter>
      }
    >
      <ArchivedBanner />
      <EmptyState
        icon="call-merge"
        title="Bring in your crew’s work"
        message={
          project.archived
            ? 'Unarchive this project first. A merge changes its drops.'
            : 'Choose this project’s .zip file from another phone. You will see what changes before you merge.'
        }
      />
    </Screen>
  );
}
