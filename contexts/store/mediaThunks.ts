import { removeMediaFiles } from '../../services/media/mediaFiles';
import { isPlanKind } from '../../services/media/mediaKinds';
import { listPinnedDrops } from '../../services/media/pins';
import type { Drop, MediaItem, MediaKind } from '../../services/models/entities';
import { captionInputSchema, validateInput } from '../../services/models/schemas';
import { getProjectContents, requireById, type Records } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';
import { defineZoomPreference } from './mediaSelectors';
import { setPreference } from './preferences';

export type MediaKey = Pick<MediaItem, 'projectId' | 'id'>;

export function requireMediaItem(records: Records, { projectId, id }: MediaKey): MediaItem {
  return requireById(getProjectContents(records, projectId).mediaItems, id, 'image');
}

function unpinDrops(records: Records, { projectId, id }: MediaKey): Drop[] {
  const { drops } = getProjectContents(records, projectId);
  return listPinnedDrops(drops, id).map((drop) => ({ ...drop, pin: null }));
}

export function setMediaCaption(key: MediaKey, caption: string): AppThunk<Edit> {
  return commitEdit((records) => {
    const values = validateInput(captionInputSchema, { caption });
    return {
      changeSet: { mediaItems: { put: [{ ...requireMediaItem(records, key), ...values }] } },
    };
  });
}

/** The files stay as they are. A plan that becomes a photo loses its pins in the same commit. */
export function setMediaKind(key: MediaKey, kind: MediaKind): AppThunk<Edit> {
  return commitEdit((records) => ({
    changeSet: {
      mediaItems: { put: [{ ...requireMediaItem(records, key), kind }] },
      drops: { put: isPlanKind(kind) ? [] : unpinDrops(records, key) },
    },
  }));
}

export function setMediaLink(
  projectId: string,
  mediaId: string,
  dropId: string,
  isLinked: boolean,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const item = requireMediaItem(records, { projectId, id: mediaId });
    requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    const otherIds = item.dropIds.filter((id) => id !== dropId);
    const dropIds = isLinked ? [...otherIds, dropId] : otherIds;
    return { changeSet: { mediaItems: { put: [{ ...item, dropIds }] } } };
  });
}

/** Removes the files and the stored zoom of an item whose record is gone. It never rejects. */
export function cleanUpMediaItem(item: MediaItem): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await removeMediaFiles(services.fileSystem, item);
    await dispatch(setPreference(defineZoomPreference(item), undefined));
  };
}

/** Removes the record with its links and pins, then the files. */
export function deleteMediaItem(key: MediaKey): AppThunk {
  return async (dispatch) => {
    const { item } = await dispatch(
      commitEdit((records) => {
        const item = requireMediaItem(records, key);
        // Putting the item without links makes the write path update the drops that had them.
        const mediaItems = { put: [{ ...item, dropIds: [] }], remove: [item] };
        return { changeSet: { mediaItems, drops: { put: unpinDrops(records, key) } }, item };
      }),
    );
    await dispatch(cleanUpMediaItem(item));
  };
}
