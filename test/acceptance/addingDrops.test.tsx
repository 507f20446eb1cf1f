import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../support/actions';
import { buildTestDrop, buildTestDropType, buildTestIdf } from '../support/builders';
import { expectProjectPath, PROJECT_URL, renderProject } from '../support/renderProject';

test('acceptance 2: a double drop shows in the list and counts as 1 drop, 2 cables, 0%', async () => {
  await renderProject('/drops', { idfs: [buildTestIdf()] });
  await pressButtons(/^Add/, 'Single drop');
  await pressControl('radio', 'Double');
  await enterText('Cable 1', 'A1');
  await enterText('Cable 2', 'A2');
  await pressButtons('Type: No type', 'Add type Camera', 'Save');

  expect(screen.getByRole('button', { name: 'A1 · A2' })).toHaveTextContent(/Camera · IDF-1/);
  await pressControl('tab', 'Overview');
  expect(screen.getByLabelText('0 of 1 drop complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 cables')).toBeOnTheScreen();
  expect(screen.getByLabelText('0% complete')).toBeOnTheScreen();
});

test('acceptance 5: a duplicate is blocked in the same IDF and saved in another', async () => {
  const { readDrops } = await renderProject('/drop/new', {
    idfs: [buildTestIdf({ id: 'idf1' }), buildTestIdf({ id: 'idf2', name: 'IDF-2' })],
    dropTypes: [buildTestDropType({ id: 'camera', name: 'Camera' })],
    drops: [buildTestDrop({ cableIds: ['A1'], idfId: 'idf1', dropTypeId: 'camera' })],
  });
  await enterText('Cable 1', 'A1');
  await pressButtons('Save');
  expect(screen.getByText('A1 is already used by another Camera drop in IDF-1.')).toBeOnTheScreen();
  expect(screen.getByText('Not saved. Check Cable 1.')).toBeOnTheScreen();
  expect(await readDrops()).toHaveLength(1);

  await pressButtons('IDF: IDF-1');
  await pressControl('radio', 'IDF-2');
  await pressButtons('Save');
  expectProjectPath('/drops');
  expect((await readDrops())[1]).toMatchObject({ cableIds: ['A1'], idfId: 'idf2' });
});

test('acceptance 6: C- 1 to 12 with 3 digits as quads creates 3 drops', async () => {
  const { readDrops } = await renderProject('/drops');
  await pressButtons(/^Add/, 'Bulk create');
  await enterText('Prefix', 'C-');
  await enterText('From', '1');
  await enterText('To', '12');
  await enterText('Digits', '3');
  await pressControl('radio', 'Quad');
  await pressButtons('Create 3 drops');

  expect(screen.getByRole('button', { name: 'C-009 – C-012' })).toBeOnTheScreen();
  expect((await readDrops()).map((drop) => drop.cableIds)).toEqual([
    ['C-001', 'C-002', 'C-003', 'C-004'],
    ['C-005', 'C-006', 'C-007', 'C-008'],
    ['C-009', 'C-010', 'C-011', 'C-012'],
  ]);
});

test('acceptance 12: an offline photo shows in the gallery and the editor after a restart', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const { services, restartApp } = await renderProject('/drop/drop1', {
    drops: [buildTestDrop({ id: 'drop1' })],
  });
  services.imagePicker.queuePhoto();
  await pressButtons('Take photo');
  services.fileSystem.moveDocumentDirectory();

  for (const path of ['/gallery', '/drop/drop1']) {
    await restartApp(PROJECT_URL + path);
    const { uri } = [screen.getByTestId('thumbnail').props.source].flat()[0];
    expect(uri).toContain(services.fileSystem.documentDirectoryUri);
    expect(await services.fileSystem.getFileSize(uri)).toBeGreaterThan(0);
  }
  expect(fetchSpy).not.toHaveBeenCalled();
});
