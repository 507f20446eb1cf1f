import { AppButton } from '../ui/AppButton';
import { ErrorNotice, Notice } from '../ui/Notice';
import { TaskProgress } from '../ui/TaskProgress';
import type { ExportController } from './useExport';

function getButtonLabel({ errorMessage, file }: ExportController): string {
  if (errorMessage) return 'Retry';
  return file ? 'Share' : 'Create and share';
}

export function ExportFooter({ controller }: { controller: ExportController }) {
  const { progress, isPending, errorMessage, file, startExport } = controller;
  return (
    <>
      {progress && <TaskProgress label={progress.message} fraction={progress.fraction} />}
      <ErrorNotice message={errorMessage} />
      {file && !errorMessage && <Notice tone="success">{`${file.name} is ready.`}</Notice>}
      <AppButton
        icon={errorMessage ? 'refresh' : 'tray-arrow-up'}
        label={getButtonLabel(controller)}
        disabled={isPending}
        onPress={startExport}
      />
    </>
  );
}
