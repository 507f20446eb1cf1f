import { deleteDropType, saveDropType } from '../../contexts/store/dropTypeThunks';
import { deleteIdf, renameIdf } from '../../contexts/store/idfThunks';
import { deleteTemplate, saveTemplate } from '../../contexts/store/templateThunks';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
  buildTestTemplate,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const template = buildTestTemplate({ dropTypeId: 'data' });
const collections = {
  idfs: [buildTestIdf({ id: 'mdf', name: 'MDF' }), buildTestIdf({ id: 'idf1', sortOrder: 1 })],
  dropTypes: [buildTestDropType({ id: 'data' }), buildTestDropType({ id: 'voice', name: 'Voice' })],
  templates: [template],
  drops: [
    buildTestDrop({ cableIds: ['A1'], idfId: 'mdf', dropTypeId: 'data' }),
    buildTestDrop({ cableIds: ['A1'], idfId: 'idf1', dropTypeId: 'data' }),
    buildTestDrop({ cableIds: ['A2'], idfId: 'idf1', dropTypeId: 'data' }),
  ],
};

async function runThunk(thunk, overrides = {}) {
  const { store, readStoredRecords } = await createTestStore({
    records: buildTestRecords({ ...collections, ...overrides }),
  });
  await store.dispatch(thunk);
  const records = await readStoredRecords();
  return { ...records, ...records.contents.project1 };
}

test.each([
  ['renaming an IDF', renameIdf('project1', 'mdf', 'Main')],
  ['renaming a type', saveDropType('Network', 'data')],
  ['editing a template', saveTemplate({ ...template, size: 4 }, template.id)],
  ['deleting a template', deleteTemplate(template.id)],
])('%s changes no drop', async (_title, thunk) => {
  expect((await runThunk(thunk)).drops).toEqual(collections.drops);
});

test('an IDF can be renamed to another case of its own name', async () => {
  expect((await runThunk(renameIdf('project1', 'mdf', 'mdf'))).idfs[0].name).toBe('mdf');
});

test('a type name is unique, ignoring case', async () => {
  await expect(runThunk(saveDropType(' DATA '))).rejects.toThrow('already a type named “Data”');
});

test('a template name is unique, ignoring case', async () => {
  await expect(runThunk(saveTemplate({ ...template, name: 'desk' }))).rejects.toThrow(
    'already a template named “Desk”',
  );
});

test('deleting an IDF without skipping moves its conflicting drops too', async () => {
  const { drops, idfs } = await runThunk(
    deleteIdf('project1', 'idf1', { targetIdfId: 'mdf', skipsConflicts: false }),
  );

  expect(drops.map((drop) => drop.idfId)).toEqual(['mdf', 'mdf', 'mdf']);
  expect(idfs).toHaveLength(1);
});

test('skipping conflicts keeps the IDF with the skipped drops', async () => {
  const { drops, idfs } = await runThunk(
    deleteIdf('project1', 'idf1', { targetIdfId: 'mdf', skipsConflicts: true }),
  );

  expect(drops.map((drop) => drop.idfId)).toEqual(['mdf', 'idf1', 'mdf']);
  expect(idfs).toHaveLength(2);
});

test('deleting a type gives its templates the chosen type', async () => {
  const { templates } = await runThunk(
    deleteDropType('data', { targetDropTypeId: 'voice', skipsConflicts: false }),
  );

  expect(templates[0].dropTypeId).toBe('voice');
});

test('deleting a type is refused while an archived project uses it', async () => {
  const thunk = deleteDropType('data', { targetDropTypeId: null, skipsConflicts: false });

  await expect(
    runThunk(thunk, { projects: [buildTestProject({ archived: true })] }),
  ).rejects.toThrow('“Main Office”');
});
