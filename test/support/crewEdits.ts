import { undoEdit } from '../../contexts/store/commit';
import type { AppThunk } from '../../contexts/store/createStore';
import { deleteDrops, moveDrops, toggleStage } from '../../contexts/store/dropThunks';
import { deleteDropType, saveDropType } from '../../contexts/store/dropTypeThunks';
import { createDrop, updateDrop } from '../../contexts/store/editorThunks';
import { createIdf, deleteIdf, moveIdf, renameIdf } from '../../contexts/store/idfThunks';
import { addMediaItem } from '../../contexts/store/mediaImportThunks';
import {
  deleteMediaItem,
  setMediaCaption,
  setMediaKind,
  setMediaLink,
} from '../../contexts/store/mediaThunks';
import { movePin, removePin } from '../../contexts/store/pinThunks';
import { updateProject } from '../../contexts/store/projectThunks';
import { MEDIA_KINDS, STAGES, type MediaKind } from '../../services/models/entities';
import { UserError } from '../../services/models/errors';
import { DEFAULT_DROP_VALUES } from '../../services/models/factories';
import { buildFakeImage } from '../fakes/FakeImageProcessor';
import type { TestPhone } from './archives';
import { TEST_PROJECT_ID as projectId } from './builders';
import { getContents, getRecords } from './crew';

export function addImage(
  { services }: TestPhone,
  kind: MediaKind,
  dropIds: string[] = [],
  targetProjectId = projectId,
) {
  const uri = services.fileSystem.addCacheFile('jpg', buildFakeImage());
  return addMediaItem({ uri, name: 'image.jpg' }, { projectId: targetProjectId, kind, dropIds });
}

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

/** Few names, so that phones often choose the same one. `index` and `variant` select the rest. */
function buildEdits(phone: TestPhone, index: number, variant: number) {
  const { drops, idfs, mediaItems } = getContents(phone);
  const { dropTypes } = getRecords(phone);
  const { undoEntry } = phone.store.getState();
  const selectId = (items: readonly { id: string }[], itemIndex: number) =>
    items.length > 0 ? selectItem(items, itemIndex).id : 'missing';
  const dropId = selectId(drops, index);
  const dropIds = new Set([dropId]);
  const media = { projectId, id: selectId(mediaItems, variant) };
  const idfName = selectItem(['IDF-1', 'IDF-2', 'IDF-3', 'idf-3'], variant);
  const typeName = selectItem(['Data', 'Voice', 'Camera'], variant);
  const idfId = selectId(idfs, variant);
  const dropTypeId = selectId(dropTypes, variant);
  const cableIds = [`C-${variant}`, `D-${variant}`].slice(0, 1 + (variant % 2));
  const text = selectItem(['', 'Blocked', 'No box', 'Room 4'], variant);
  const moveAll = { skipsConflicts: false };
  return {
    toggleStage: () => toggleStage(projectId, dropId, selectItem(STAGES, variant)),
    setNotes: () => updateDrop(projectId, dropId, { notes: text }),
    setLocation: () => updateDrop(projectId, dropId, { location: text }),
    setCableIds: () => updateDrop(projectId, dropId, { cableIds }),
    setFlags: () =>
      updateDrop(projectId, dropId, { attention: variant % 2 > 0, completeOverride: variant > 3 }),
    setIdf: () => moveDrops(projectId, dropIds, { idfId }, moveAll),
    setType: () => moveDrops(projectId, dropIds, { dropTypeId }, moveAll),
    createDrop: () =>
      createDrop(projectId, { ...DEFAULT_DROP_VALUES, cableIds, idfId, dropTypeId }),
    deleteDrop: () => deleteDrops(projectId, dropIds),
    undo: () => (undoEntry ? undoEdit(undoEntry) : async () => undefined),
    createIdf: () => createIdf(projectId, idfName),
    renameIdf: () => renameIdf(projectId, selectId(idfs, index), idfName),
    reorderIdf: () => moveIdf(projectId, idfId, -1),
    deleteIdf: () => deleteIdf(projectId, idfId, { targetIdfId: null, ...moveAll }),
    createType: () => saveDropType(typeName),
    renameType: () => saveDropType(typeName, selectId(dropTypes, index)),
    deleteType: () => deleteDropType(dropTypeId, { targetDropTypeId: null, ...moveAll }),
    addImage: () => addImage(phone, selectItem(MEDIA_KINDS, variant), [dropId]),
    setCaption: () => setMediaCaption(media, `Caption ${index}`),
    setKind: () => setMediaKind(media, selectItem(MEDIA_KINDS, index)),
    link: () => setMediaLink(projectId, media.id, dropId, true),
    unlink: () => setMediaLink(projectId, media.id, dropId, false),
    deleteImage: () => deleteMediaItem(media),
    movePin: () => movePin(media, dropId, { x: variant / 10, y: 0.5 }),
    removePin: () => removePin(projectId, dropId),
    renameProject: () => updateProject(projectId, { name: idfName, client: text, groupId: null }),
  } satisfies Record<string, () => AppThunk<unknown>>;
}

export type EditName = keyof ReturnType<typeof buildEdits>;

export interface CrewEdit {
  name: EditName;
  index: number;
  variant: number;
}

export const EDIT_NAMES_BY_SUBJECT = {
  drops: [
    'toggleStage',
    'setNotes',
    'setLocation',
    'setCableIds',
    'setFlags',
    'deleteDrop',
    'undo',
  ],
  IDFs: ['createIdf', 'renameIdf', 'reorderIdf', 'deleteIdf', 'setIdf', 'createDrop', 'undo'],
  types: ['createType', 'renameType', 'deleteType', 'setType', 'createDrop', 'renameProject'],
  media: [
    'addImage',
    'setCaption',
    'setKind',
    'link',
    'unlink',
    'deleteImage',
    'movePin',
    'removePin',
  ],
} satisfies Record<string, EditName[]>;

/** An edit that the app refuses, such as a second IDF of one name, changes nothing. */
export async function applyEdit(phone: TestPhone, { name, index, variant }: CrewEdit) {
  const thunk: AppThunk<unknown> = buildEdits(phone, index, variant)[name]();
  await phone.store.dispatch(thunk).catch((error: unknown) => {
    if (!(error instanceof UserError)) throw error;
  });
}
