import type { DropDraft } from '../../services/editor/dropDraft';
import type { DropValues, MediaItem } from '../../services/models/entities';
import type { Preference } from '../../services/storage/preferences';
import type { AppThunk } from './createStore';
import { selectPreference, setPreference } from './preferences';
import type { RootState } from './reducers';
import { selectDrop, selectProject } from './selectors';

/** The editor's state while the camera is open, when Android can kill the app. */
export interface CameraDraft {
  projectId: string;
  /** Null for a new drop. */
  dropId: string | null;
  /** The values that a new drop started with. */
  initialValues?: DropValues;
  draft: DropDraft;
}

const CAMERA_DRAFT: Preference<CameraDraft | null> = { key: 'cameraDraft', defaultValue: null };

export function setCameraDraft(cameraDraft: CameraDraft | null): AppThunk {
  return setPreference(CAMERA_DRAFT, cameraDraft);
}

export function selectCameraDraft(state: RootState, projectId: string, dropId: string | null) {
  const cameraDraft = selectPreference(state, CAMERA_DRAFT);
  return cameraDraft?.projectId === projectId && cameraDraft.dropId === dropId ? cameraDraft : null;
}

/** Resolves to the draft that the last run left, with `photo` added, or to null. */
export function recoverCameraDraft(photo: MediaItem | null): AppThunk<CameraDraft | null> {
  return async (dispatch, getState) => {
    const cameraDraft = selectPreference(getState(), CAMERA_DRAFT);
    if (!cameraDraft) return null;
    const { projectId, dropId, draft } = cameraDraft;
    const target = dropId
      ? selectDrop(getState(), projectId, dropId)
      : selectProject(getState(), projectId);
    // The photo of a saved drop is already linked to it.
    const mediaIds = photo && !dropId ? [...draft.mediaIds, photo.id] : draft.mediaIds;
    const recoveredDraft = target ? { ...cameraDraft, draft: { ...draft, mediaIds } } : null;
    await dispatch(setCameraDraft(recoveredDraft));
    return recoveredDraft;
  };
}
