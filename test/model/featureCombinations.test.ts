import { createBackup, shareProject } from '../../contexts/store/backupThunks';
import { createExport } from '../../contexts/store/exportThunks';
import { mergeArchive } from '../../contexts/store/mergeThunks';
import { restoreArchive } from '../../contexts/store/restoreThunks';
import { openSnapshot } from '../../services/backup/openSnapshot';
import { listSnapshotFiles } from '../../services/backup/snapshotFiles';
import { listMediaItems } from '../../services/backup/summary';
import { planWorkbookCopy } from '../../services/import/appWorkbook/planWorkbookCopy';
import { planWorkbookUpdate } from '../../services/import/appWorkbook/planWorkbookUpdate';
import { listNamedDrops } from '../../services/import/namedDrops';
import { UserError } from '../../services/models/errors';
import { DEFAULT_DROP_VALUES } from '../../services/models/factories';
import { applyChangeSet } from '../../services/records/changeSet';
import { listMediaPaths } from '../../services/records/mediaPaths';
import { findById, getProjectContents, type Records } from '../../services/records/records';
import { flattenRecords } from '../../services/storage/storageFormat';
import {
  getLastSharedBytes,
  openBytes,
  readMediaFiles,
  restoreBytes,
  type TestPhone,
} from '../support/archives';
import { buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';
import { createCrewPhone, getRecords } from '../support/crew';
import { IMPORT_CONTEXT, readAppWorkbook } from '../support/planImports';
import { createRandomSource } from '../support/randomSource';
import { createRandomAction } from './userActions';

const STEP_COUNT = 300;
const SEEDS = Array.from({ length: Number(process.env.MODEL_RUN_COUNT ?? 4) }, (_, index) => index);
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const UNUSUAL_TEXTS = [
  'a\nb',
  'a\r\nb\rc',
  'tab\there',
  '\u0000\u0001\u007f\u0085',
  '_x0041_ _x000D_',
  '=1+1',
  '<b>&amp;"\'',
  '001',
  'A, B',
  '\ufffe\uffff',
  '\u200b',
  'e\u0301\u2028１',
  '🔌 配線',
  'No IDF',
  '__proto__',
];

/** Sends one project of `source` to `target`, which merges it, adds it or adds a copy. */
async function transferProject(source: TestPhone, target: TestPhone, getRandomInteger) {
  const { projects } = getRecords(source);
  const project = projects[getRandomInteger(projects.length)];
  if (!project) return;
  const options = {
    includesPhotos: getRandomInteger(2) > 0,
    includesPlans: getRandomInteger(2) > 0,
  };
  await source.store.dispatch(shareProject(project.id, options));
  const archive = await openBytes(target, getLastSharedBytes(source));
  const targetProject = findById(getRecords(target).projects, project.id);
  if (targetProject?.archived) return;
  await target.store.dispatch(
    targetProject && getRandomInteger(12) > 0
      ? mergeArchive(archive, project.id)
      : restoreArchive(archive, new Set([project.id])),
  );
}

async function restoreFromSnapshot({ store, services }: TestPhone) {
  const [snapshot] = await listSnapshotFiles(services.fileSystem);
  if (!snapshot) return;
  const archive = await openSnapshot(services.fileSystem, snapshot.name);
  await store.dispatch(restoreArchive(archive, new Set([archive.records.projects[0].id])));
}

/** Two phones use every feature, with unusual text and clocks that jump by years. */
async function runRandomHistory(seed: number): Promise<TestPhone> {
  const getRandomInteger = createRandomSource(seed);
  const phones = [await createCrewPhone('left'), await createCrewPhone('right')];
  for (let step = 0; step < STEP_COUNT; step++) {
    const phoneIndex = getRandomInteger(2);
    const phone = phones[phoneIndex];
    const { store, services } = phone;
    const actionIndex = getRandomInteger(100);
    if (actionIndex < 10) await transferProject(phones[1 - phoneIndex], phone, getRandomInteger);
    else if (actionIndex < 11) await restoreFromSnapshot(phone);
    else if (actionIndex < 14) services.clock.advanceTime((getRandomInteger(5) - 2) * YEAR_MS);
    else {
      const action = createRandomAction(
        store.getState(),
        services,
        getRandomInteger,
        UNUSUAL_TEXTS,
      );
      await store.dispatch(action).catch((error) => {
        if (!(error instanceof UserError)) throw error;
      });
    }
  }
  return phones[0];
}

function describeDrops(records: Records, projectId: string): string[] {
  const fields = Object.keys(DEFAULT_DROP_VALUES).filter((field) => !field.endsWith('Id'));
  return listNamedDrops(records, projectId)
    .map(({ drop, ...names }) =>
      JSON.stringify([names, drop.cableIds, fields.map((field) => drop[field])]),
    )
    .sort();
}

describe.each(SEEDS)('after the random history of seed %i', (seed) => {
  let phone: TestPhone;
  beforeAll(async () => {
    phone = await runRandomHistory(seed);
  });

  async function exportDropSheets(projectId: string) {
    const { uri } = await phone.store.dispatch(createExport({ format: 'workbook', projectId }));
    return readAppWorkbook(phone.services.fileSystem.getBytes(uri));
  }

  test('storage holds the records', async () => {
    expect(flattenRecords(await phone.readStoredRecords())).toEqual(
      flattenRecords(getRecords(phone)),
    );
  });

  test('the media directory holds exactly the files of the media items', () => {
    const { documentDirectoryUri } = phone.services.fileSystem;
    const paths = listMediaItems(getRecords(phone)).flatMap(listMediaPaths);
    expect(Object.keys(readMediaFiles(phone)).sort()).toEqual(
      paths.map((path) => documentDirectoryUri + path).sort(),
    );
  });

  test('a backup restores the same records and files on an empty phone', async () => {
    const newPhone = await createTestStore();
    await phone.store.dispatch(createBackup());
    await restoreBytes(newPhone, getLastSharedBytes(phone));
    expect(flattenRecords(getRecords(newPhone))).toEqual(flattenRecords(getRecords(phone)));
    expect(readMediaFiles(newPhone)).toEqual(readMediaFiles(phone));
  });

  test('an unedited workbook changes nothing in its project', async () => {
    const records = getRecords(phone);
    for (const { id } of records.projects.filter(({ archived }) => !archived)) {
      const plan = planWorkbookUpdate(records, id, await exportDropSheets(id), IMPORT_CONTEXT);
      expect(plan).toMatchObject({ changes: [], conflicts: [], warnings: [] });
    }
  });

  test('a group workbook has a row for each drop of its projects', async () => {
    const records = getRecords(phone);
    for (const { id: groupId } of records.groups) {
      const request = { format: 'groupWorkbook', groupId, includeArchived: true } as const;
      const { uri } = await phone.store.dispatch(createExport(request));
      const sheets = await readAppWorkbook(phone.services.fileSystem.getBytes(uri));
      const dropIds = records.projects
        .filter((project) => project.groupId === groupId)
        .flatMap(({ id }) => getProjectContents(records, id).drops.map((drop) => drop.id));
      expect(sheets.flatMap(({ rows }) => rows.map((row) => row.recordId)).sort()).toEqual(
        dropIds.sort(),
      );
    }
  });

  test('a workbook gives the same drops in an empty project', async () => {
    const emptyRecords = buildTestRecords();
    for (const { id } of getRecords(phone).projects) {
      const sheets = await exportDropSheets(id);
      const { changeSet } = planWorkbookCopy(emptyRecords, TEST_PROJECT_ID, sheets, IMPORT_CONTEXT);
      expect(describeDrops(applyChangeSet(emptyRecords, changeSet), TEST_PROJECT_ID)).toEqual(
        describeDrops(getRecords(phone), id),
      );
    }
  });
});
