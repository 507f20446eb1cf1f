import { useEffect, useRef, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import {
  addMediaItem,
  capturePhoto,
  type MediaTarget,
} from '../../contexts/store/mediaImportThunks';
import type { PickedFile } from '../../services/device/types';
import { removeFiles } from '../../services/files/fileAccess';
import { getKindNoun, isPlanKind } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { getUserMessage, SaveError, UserError } from '../../services/models/errors';
import { showErrorToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import { ImportFailureSheet, type ImportFailure } from './ImportFailureSheet';

export const MAX_SELECTION_COUNT = 30;

/** `kind` defaults to `photo`. */
interface ImportRequest extends Partial<Omit<MediaTarget, 'projectId'>> {
  /** Awaited once the camera is allowed, to persist what Android could discard while it is open. */
  beforeCameraOpens?: () => Promise<unknown>;
  /** Follows `beforeCameraOpens` once the photo is added, cancelled or has failed. */
  afterCameraCloses?: () => void;
  onAdded?: (item: MediaItem) => void;
}

function throwPickerError(cause: unknown): never {
  throw new UserError('The selection could not be read. Try again with fewer or other files.', {
    cause,
  });
}

/**
 * Adds images to the current project's gallery, one request at a time. Render `overlay`, which
 * handles a denied camera and failed files. `progress` holds the props of a `TaskProgress`.
 */
export function useMediaImport() {
  const dispatch = useAppDispatch();
  const { imagePicker, documentPicker, fileSystem } = useServices();
  const projectId = useProject().id;
  const { runAction } = useAsyncAction();
  const [progress, setProgress] = useState<{ label: string; fraction?: number } | null>(null);
  const [deniedRequest, setDeniedRequest] = useState<ImportRequest | null>(null);
  const [failure, setFailure] = useState<(ImportFailure & { request: ImportRequest }) | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function buildTarget({ kind = 'photo', caption, dropIds }: ImportRequest): MediaTarget {
    return { projectId, kind, caption, dropIds };
  }

  function discardFiles(files: readonly PickedFile[]) {
    const uris = files.map((file) => file.uri);
    return removeFiles(fileSystem, uris);
  }

  async function addFiles(files: readonly PickedFile[], request: ImportRequest) {
    const target = buildTarget(request);
    const label = `Adding ${getKindNoun(target.kind)}`;
    const messages: string[] = [];
    let unsavedFiles: readonly PickedFile[] = [];
    let addedCount = 0;
    for (const [index, file] of files.entries()) {
      setProgress(
        files.length === 1
          ? { label }
          : { label: `${label} ${index + 1} of ${files.length}`, fraction: index / files.length },
      );
      try {
        const item = await dispatch(addMediaItem(file, target));
        addedCount++;
        request.onAdded?.(item);
      } catch (error) {
        messages.push(getUserMessage(error));
        if (error instanceof SaveError) {
          unsavedFiles = files.slice(index);
          break;
        }
        await discardFiles([file]);
      }
    }
    if (messages.length === 0) return;
    // The user left the screen, so only a toast can report the failure.
    if (!isMountedRef.current) throw new UserError(messages[0]);
    setFailure({ request, messages, unsavedFiles, addedCount, totalCount: files.length });
  }

  function runExclusively(task: () => Promise<void>) {
    runAction(() =>
      task()
        .catch(showErrorToast)
        .finally(() => setProgress(null)),
    );
  }

  const takePhoto = (request: ImportRequest = {}) =>
    runExclusively(async () => {
      if (!(await imagePicker.requestCameraPermission())) return setDeniedRequest(request);
      await request.beforeCameraOpens?.();
      try {
        const file = await dispatch(capturePhoto(buildTarget(request)));
        if (file) await addFiles([file], request);
      } finally {
        request.afterCameraCloses?.();
      }
    });

  const pickImages = (request: ImportRequest) =>
    runExclusively(async () => {
      const files = await imagePicker.pickImages(MAX_SELECTION_COUNT).catch(throwPickerError);
      await addFiles(files, request);
    });

  const pickFile = (request: ImportRequest) =>
    runExclusively(async () => {
      const file = await documentPicker.pickFile().catch(throwPickerError);
      if (!file) return;
      const caption = isPlanKind(buildTarget(request).kind) ? file.name.replace(/\.\w+$/, '') : '';
      await addFiles([file], { ...request, caption });
    });

  const overlay = (
    <>
      {deniedRequest && (
        <CameraDeniedSheet
          onPickImages={() => pickImages(deniedRequest)}
          onPickFile={() => pickFile(deniedRequest)}
          onDismiss={() => setDeniedRequest(null)}
        />
      )}
      {failure && (
        <ImportFailureSheet
          failure={failure}
          onRetry={() => {
            setFailure(null);
            runExclusively(() => addFiles(failure.unsavedFiles, failure.request));
          }}
          onDismiss={() => {
            setFailure(null);
            void discardFiles(failure.unsavedFiles);
          }}
        />
      )}
    </>
  );

  return { takePhoto, pickImages, pickFile, progress, overlay };
}
