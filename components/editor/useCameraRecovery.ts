import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { recoverCameraDraft } from '../../contexts/store/cameraDraft';
import type { AppDispatch } from '../../contexts/store/createStore';
import { useAppDispatch } from '../../contexts/store/hooks';
import { recoverCapturedPhoto } from '../../contexts/store/mediaImportThunks';
import { showErrorToast, showToast } from '../ui/toast';

async function recoverFromCamera(dispatch: AppDispatch): Promise<void> {
  const photo = await dispatch(recoverCapturedPhoto()).catch((error: unknown) => {
    showErrorToast(error);
    return null;
  });
  const cameraDraft = await dispatch(recoverCameraDraft(photo));
  if (cameraDraft) {
    const { projectId, dropId } = cameraDraft;
    router.navigate(`/projects/${projectId}/drop/${dropId ?? 'new'}`, { withAnchor: true });
  } else if (photo) {
    showToast('Your last photo was saved to the gallery');
  }
}

/**
 * Saves the photo and reopens the editor after the app was killed while the camera was open. Call
 * it once, in the component that renders the root navigator after the records are loaded.
 */
export function useCameraRecovery(): void {
  const dispatch = useAppDispatch();
  const hasStartedRef = useRef(false);
  useEffect(() => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    void recoverFromCamera(dispatch);
  }, [dispatch]);
}
