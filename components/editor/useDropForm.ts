import { useEffect, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { selectCameraDraft, setCameraDraft } from '../../contexts/store/cameraDraft';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { findCableConflicts } from '../../services/editor/cableConflicts';
import {
  changeDraftCableId,
  changeDraftValues,
  EMPTY_DRAFT,
  isDraftChanged,
  resizeDraft,
  type DropDraft,
} from '../../services/editor/dropDraft';
import type { Drop, DropValues } from '../../services/models/entities';
import { useDropSubmission } from './useDropSubmission';
import { useScopeDrops } from './useScopeDrops';

/** The editor's state. `baseValues` are those of `storedDrop`, or the first ones of a new drop. */
export function useDropForm(baseValues: DropValues, storedDrop?: Drop) {
  const dispatch = useAppDispatch();
  const { id: projectId, archived: isReadOnly } = useProject();
  const dropId = storedDrop?.id;
  const cameraDraft = useAppSelector((state) =>
    selectCameraDraft(state, projectId, dropId ?? null),
  );
  const [recoveredDraft] = useState(cameraDraft?.draft);
  const [draft, setDraft] = useState(recoveredDraft ?? EMPTY_DRAFT);
  const submission = useDropSubmission(isDraftChanged(draft));
  const { drops, clearError } = submission;

  useEffect(() => {
    if (recoveredDraft) void dispatch(setCameraDraft(null));
  }, [dispatch, recoveredDraft]);

  const values: DropValues = { ...baseValues, ...draft.changes };
  const scopeDrops = useScopeDrops(drops, values, dropId);

  function updateDraft(getNextDraft: (currentDraft: DropDraft) => DropDraft) {
    setDraft(getNextDraft);
    clearError();
  }

  return {
    ...submission,
    storedDrop,
    isReadOnly,
    isRecovered: recoveredDraft !== undefined,
    draft,
    values,
    conflicts: findCableConflicts(scopeDrops, values, storedDrop),
    setValues: (nextValues: Partial<DropValues>) =>
      updateDraft((current) => changeDraftValues(current, baseValues, nextValues)),
    setSize: (size: number) =>
      updateDraft((current) => resizeDraft(current, baseValues, size, drops)),
    setCableId: (index: number, cableId: string) =>
      updateDraft((current) =>
        changeDraftCableId(current, baseValues, { index, cableId, renumbersFollowing: !dropId }),
      ),
    setDraftLink: (mediaId: string, isLinked: boolean) =>
      updateDraft((current) => {
        const otherIds = current.mediaIds.filter((id) => id !== mediaId);
        return { ...current, mediaIds: isLinked ? [...otherIds, mediaId] : otherIds };
      }),
    storeDraft: () =>
      dispatch(
        setCameraDraft({
          projectId,
          dropId: dropId ?? null,
          initialValues: dropId ? undefined : baseValues,
          draft,
        }),
      ),
    clearStoredDraft: () => void dispatch(setCameraDraft(null)),
  };
}

export type DropForm = ReturnType<typeof useDropForm>;
