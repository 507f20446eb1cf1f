import { router } from 'expo-router';
import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDrops } from '../../contexts/store/selectors';
import type { Drop } from '../../services/models/entities';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';

/** Closes the form and shows the Drops tab, which offers Undo, wherever the form was opened. */
export function returnToDropList(projectId: string): void {
  router.dismissTo(`/projects/${projectId}/drops`);
}

/**
 * Submits a form that adds or changes drops, once. `drops` stops updating at submission, or the
 * closing form would report the saved drops as conflicts.
 */
export function useDropSubmission(isChanged: boolean) {
  const { id: projectId } = useProject();
  const currentDrops = useAppSelector((state) => selectDrops(state, projectId));
  const [submittedDrops, setSubmittedDrops] = useState<readonly Drop[] | null>(null);
  const { runAction, errorMessage, fieldErrors, clearError } = useAsyncAction();
  const { discardDialog, leaveScreen } = useDiscardGuard(isChanged);

  function submitForm(save: () => Promise<unknown>, onSaved: () => void): void {
    if (submittedDrops) return;
    runAction(async () => {
      setSubmittedDrops(currentDrops);
      await save().catch((error: unknown) => {
        setSubmittedDrops(null);
        throw error;
      });
      leaveScreen(onSaved);
    });
  }

  return {
    drops: submittedDrops ?? currentDrops,
    isSubmitted: submittedDrops !== null,
    submitForm,
    errorMessage,
    fieldErrors,
    clearError,
    discardDialog,
    leaveScreen,
  };
}
