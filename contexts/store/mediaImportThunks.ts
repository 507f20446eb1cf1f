import type { PickedFile } from '../../services/device/types';
import { removeFiles } from '../../services/files/fileAccess';
import { removeMediaFiles, writeMediaFiles } from '../../services/media/mediaFiles';
import type { MediaItem } from '../../services/models/entities';
import { SaveError, UserError } from '../../services/models/errors';
import { buildVersionedRecord } from '../../services/models/factories';
import { MAX_CAPTION_LENGTH } from '../../services/models/limits';
import { findById, getProjectContents } from '../../services/records/records';
import type { Preference } from '../../services/storage/preferences';
import { truncateText } from '../../services/text/truncateText';
import { commitEdit } from './commit';
import type { AppThunk } from './createStore';
import { selectPreference, setPreference } from './preferences';

/** What a picked file becomes. */
export type MediaTarget = Pick<MediaItem, 'projectId' | 'kind'> &
  Partial<Pick<MediaItem, 'caption' | 'dropIds'>>;

/** Set while the camera is open. `file` is a recovered photo that could not be saved yet. */
const PENDING_CAPTURE: Preference<{ target: MediaTarget; file?: PickedFile } | null> = {
  key: 'pendingCapture',
  defaultValue: null,
};

/**
 * Writes the files, commits the record, then removes the picker's copy. When it rejects, no record
 * and no new file remain, and `file` still exists for another attempt.
 */
export function addMediaItem(file: PickedFile, target: MediaTarget): AppThunk<MediaItem> {
  return async (dispatch, _getState, { services }) => {
    const { projectId, kind, caption = '', dropIds = [] } = target;
    const identity = { id: services.generateId(), projectId, kind };
    const files = await writeMediaFiles(services, file, identity);
    const { item } = await dispatch(
      commitEdit((records, { now }) => {
        const { drops } = getProjectContents(records, projectId);
        const item: MediaItem = {
          ...buildVersionedRecord({ now, generateId: () => identity.id }),
          ...identity,
          ...files,
          caption: truncateText(caption, MAX_CAPTION_LENGTH).trim(),
          // The photo is kept even if its drop was deleted in the meantime.
          dropIds: dropIds.filter((dropId) => findById(drops, dropId)),
          linkUpdatedAt: {},
        };
        return { changeSet: { mediaItems: { put: [item] } }, item };
      }),
    ).catch(async (error: unknown) => {
      await removeMediaFiles(services.fileSystem, files);
      throw error;
    });
    await removeFiles(services.fileSystem, [file.uri]);
    return item;
  };
}

/** Opens the camera, after storing `target` for `recoverCapturedPhoto`. Null when cancelled. */
export function capturePhoto(target: MediaTarget): AppThunk<PickedFile | null> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(setPreference(PENDING_CAPTURE, { target }));
    try {
      return await services.imagePicker.takePhoto();
    } catch (cause) {
      throw new UserError('The camera could not be opened. Try again, or add an existing photo.', {
        cause,
      });
    } finally {
      await dispatch(setPreference(PENDING_CAPTURE, null));
    }
  };
}

/**
 * Adds the photo that was taken while Android killed the app. Call it once at launch. Resolves to
 * null when there is none. After a `SaveError` the next launch tries again.
 */
export function recoverCapturedPhoto(): AppThunk<MediaItem | null> {
  return async (dispatch, getState, { services }) => {
    const pendingCapture = selectPreference(getState(), PENDING_CAPTURE);
    if (!pendingCapture) return null;
    const { target } = pendingCapture;
    await dispatch(setPreference(PENDING_CAPTURE, null));
    const file =
      pendingCapture.file ?? (await services.imagePicker.getPendingPhoto().catch(() => null));
    if (!file) return null;
    return dispatch(addMediaItem(file, target)).catch(async (error: unknown) => {
      if (error instanceof SaveError) {
        await dispatch(setPreference(PENDING_CAPTURE, { target, file }));
      }
      throw error;
    });
  };
}
