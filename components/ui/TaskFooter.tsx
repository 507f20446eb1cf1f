import type { PropsWithChildren } from 'react';

import { AppButton } from './AppButton';
import { ErrorNotice } from './Notice';
import { TaskProgress } from './TaskProgress';
import type { Task } from './useTask';

/** Shows progress and Cancel while `task` runs, and otherwise its error above `children`. */
export function TaskFooter({
  task,
  progressLabel,
  children,
}: PropsWithChildren<{ task: Task; progressLabel: string }>) {
  return task.isPending ? (
    <>
      <TaskProgress label={progressLabel} fraction={task.fraction} />
      <AppButton variant="text" label="Cancel" onPress={task.cancelTask} />
    </>
  ) : (
    <>
      <ErrorNotice message={task.errorMessage} />
      {children}
    </>
  );
}
