import { unparse } from 'papaparse';

import { createBulkDrops } from '../../contexts/store/bulkThunks';
import { undoEdit } from '../../contexts/store/commit';
import { deleteDrops, moveDrops, setDropFlag, toggleStage } from '../../contexts/store/dropThunks';
import { deleteDropType, saveDropType } from '../../contexts/store/dropTypeThunks';
import { createDrop, updateDrop } from '../../contexts/store/editorThunks';
import { createGroup, deleteGroup } from '../../contexts/store/groupThunks';
import { createIdf, deleteIdf, moveIdf, renameIdf } from '../../contexts/store/idfThunks';
import { commitImport } from '../../contexts/store/importThunks';
import { addMediaItem } from '../../contexts/store/mediaImportThunks';
import { deleteMediaItem, setMediaKind, setMediaLink } from '../../contexts/store/mediaThunks';
import { movePin } from '../../contexts/store/pinThunks';
import {
  createProject,
  deleteProject,
  setProjectArchived,
  setProjectGroup,
} from '../../contexts/store/projectThunks';
import { saveTemplate } from '../../contexts/store/templateThunks';
import { planWithDefaults } from '../../dev/scripts/importWithDefaults';
import { readTextSheets } from '../../services/import/reading/readSheets';
import { MEDIA_KINDS, STAGES } from '../../services/models/entities';
import { DEFAULT_DROP_VALUES, NO_STAGES } from '../../services/models/factories';
import { getProjectContents } from '../../services/records/records';
import { buildFakeImage } from '../fakes/FakeImageProcessor';

const MAX_PROJECT_COUNT = 3;
const PLAIN_NAMES = Array.from({ length: 8 }, (_, index) => `Name ${index}`);

/**
 * Returns the thunk of one random user action on the current `state`. Names and cable IDs come from
 * small sets, and an empty collection yields an unknown ID, so that many actions are refused.
 */
export function createRandomAction(state, services, getRandomInteger, names = PLAIN_NAMES) {
  const pickItem = (items) => items[getRandomInteger(items.length)];
  const pickId = (items) => (items.length > 0 ? pickItem(items).id : 'unknown');
  const pickIdOrNull = (items) => pickItem([null, ...items.map(({ id }) => id)]);
  const pickBoolean = () => getRandomInteger(2) === 0;

  const { groups, projects, dropTypes } = state.records;
  const projectId = pickId(projects);
  const { drops, idfs, mediaItems } = getProjectContents(state.records, projectId);
  const name = pickItem(names);
  const dropId = pickId(drops);
  const dropIds = new Set(drops.filter(() => getRandomInteger(4) === 0).map(({ id }) => id));
  const mediaKey = { projectId, id: pickId(mediaItems) };
  const assignment = { idfId: pickIdOrNull(idfs), dropTypeId: pickIdOrNull(dropTypes) };
  const cableIds = [`C-${getRandomInteger(300)}`];
  const skipsConflicts = pickBoolean();
  const start = getRandomInteger(300);
  const end = start + getRandomInteger(120);
  const range = {
    prefix: 'C-',
    start: `${start}`,
    end: `${end}`,
    padWidth: '0',
    numbering: 'consecutive',
  };

  const createUndo = () =>
    undoEdit(state.undoEntry ?? { message: '', changeSet: {}, expiresAt: 0 });
  const actionFactories = [
    () =>
      projects.length < MAX_PROJECT_COUNT
        ? createProject({ name, client: null, groupId: pickIdOrNull(groups) })
        : createGroup(name),
    () => (getRandomInteger(8) === 0 ? deleteProject(projectId) : deleteGroup(pickId(groups))),
    () => setProjectArchived(projectId, getRandomInteger(5) === 0),
    () => setProjectGroup(projectId, pickIdOrNull(groups)),
    () => createIdf(projectId, name),
    () => renameIdf(projectId, pickId(idfs), name),
    () => moveIdf(projectId, pickId(idfs), pickItem([-1, 1])),
    () => deleteIdf(projectId, pickId(idfs), { targetIdfId: assignment.idfId, skipsConflicts }),
    () => saveDropType(name),
    () =>
      deleteDropType(pickId(dropTypes), {
        targetDropTypeId: assignment.dropTypeId,
        skipsConflicts,
      }),
    () =>
      saveTemplate({ name, size: 2, dropTypeId: assignment.dropTypeId, defaultFlags: NO_STAGES }),
    () =>
      createDrop(projectId, {
        ...DEFAULT_DROP_VALUES,
        ...assignment,
        cableIds: [...cableIds, name],
      }),
    () => updateDrop(projectId, dropId, { ...assignment, cableIds, location: name, notes: name }),
    () =>
      createBulkDrops(
        projectId,
        { ...assignment, ...range, size: pickItem([1, 2, 4]), stageFlags: NO_STAGES },
        { skipsConflicts },
      ),
    () => {
      const text = unparse([
        ['Cable ID', 'IDF', 'Type', 'Location', 'Notes'],
        [cableIds[0], name, name, 'Lab', name],
      ]);
      return commitImport(projectId, (records, context) =>
        planWithDefaults(records, projectId, readTextSheets(text), context),
      );
    },
    () => toggleStage(projectId, dropId, pickItem(STAGES)),
    () =>
      setDropFlag(
        projectId,
        dropIds,
        pickItem([...STAGES, 'attention', 'completeOverride']),
        pickBoolean(),
      ),
    () => moveDrops(projectId, dropIds, { idfId: assignment.idfId }, { skipsConflicts }),
    () => deleteDrops(projectId, dropIds),
    () => {
      const file = {
        name: 'image.jpg',
        uri: services.fileSystem.addCacheFile('jpg', buildFakeImage({})),
      };
      return addMediaItem(file, { projectId, kind: pickItem(MEDIA_KINDS), dropIds: [dropId] });
    },
    () => setMediaLink(projectId, mediaKey.id, dropId, pickBoolean()),
    () => setMediaKind(mediaKey, pickItem(MEDIA_KINDS)),
    () => movePin(mediaKey, dropId, { x: 0.25, y: 0.75 }),
    () => deleteMediaItem(mediaKey),
    createUndo,
    createUndo,
    createUndo,
  ];
  return pickItem(actionFactories)();
}
