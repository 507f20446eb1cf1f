import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getProjectContents, type Records } from '../../services/records/records';
import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../support/builders';
import { readImportFixture } from '../support/importFiles';
import { advanceTimers, renderApp } from '../support/renderApp';

const PROJECT_URL = `/projects/${TEST_PROJECT_ID}`;

/** Each step waits for its progress to be drawn. */
async function pressStep(name: string) {
  await pressButtons(name);
  await advanceTimers(500);
}

async function chooseFile(
  content: Uint8Array | string,
  records: Records = buildTestRecords(),
  route = 'import',
) {
  const app = await renderApp({ records, initialUrl: `${PROJECT_URL}/${route}` });
  app.services.documentPicker.queueFile({ name: 'schedule.csv', content });
  await pressStep('Choose a file');
  const readContents = async () =>
    getProjectContents((await app.readStoredRecords())!, TEST_PROJECT_ID);
  return { ...app, readContents };
}

async function openPreview(...parameters: Parameters<typeof chooseFile>) {
  const app = await chooseFile(...parameters);
  await pressStep('Preview');
  return app;
}

describe('importing a pull sheet', () => {
  const sheet = readImportFixture('semicolon-with-stages.csv');

  it('previews the counts and the partly read row', async () => {
    await openPreview(sheet);

    expect(screen.getByText('4 new drops')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 new types')).toBeOnTheScreen();
    expect(screen.getByText('Row 8')).toBeOnTheScreen();
  });

  it('opens the drop list, where Undo removes the drops and their IDF', async () => {
    const { readContents } = await openPreview(sheet);

    await pressStep('Import 4 drops');
    expect(screen).toHavePathname(`${PROJECT_URL}/drops`);
    expect((await readContents()).drops).toHaveLength(4);
    await pressStep('Undo');

    expect(await readContents()).toMatchObject({ drops: [], idfs: [] });
  });

  it('keeps a snapshot and no copy of the picked file', async () => {
    const { services } = await openPreview(sheet);

    await pressStep('Import 4 drops');

    expect([...services.fileSystem.files.keys()]).toEqual([
      expect.stringMatching(/snapshot.*import/),
    ]);
  });

  it('stays on the preview with the error when the save fails', async () => {
    const { services, readContents } = await openPreview(sheet);
    services.storage.setItemFault = 'reject';

    await pressStep('Import 4 drops');

    expect(screen.getByText('Could not save – device storage may be full')).toBeOnTheScreen();
    expect((await readContents()).drops).toEqual([]);
  });

  it('keeps the first row of a sheet without a header once the columns are chosen', async () => {
    const { readContents } = await chooseFile(readImportFixture('no-header.csv'));
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();

    await pressStep('Column A: Not imported');
    await pressControl('radio', 'Cable ID');
    await pressStep('Preview');
    await pressStep('Import 3 drops');

    expect((await readContents()).drops[0]?.cableIds).toEqual(['B-001']);
  });

  it('gives all rows a typed IDF', async () => {
    const { readContents } = await chooseFile('Jack\nA1');

    await pressStep('IDF for all rows: As in the sheet');
    await pressControl('radio', 'New IDF');
    await enterText('Name', ' MDF ');
    await pressStep('Use for all rows');
    await pressStep('Preview');
    await pressStep('Import 1 drop');

    const { drops, idfs } = await readContents();
    expect(idfs).toMatchObject([{ name: 'MDF', id: drops[0]?.idfId }]);
  });

  it('makes one drop per pasted row when grouping is off', async () => {
    await renderApp({ records: buildTestRecords(), initialUrl: `${PROJECT_URL}/import` });

    await pressStep('Paste rows');
    await enterText('Rows', 'Jack\tRoom\n214A\t214\n214B\t214');
    await pressStep('Continue');
    await pressControl('switch', 'Group lettered rows');
    await pressStep('Preview');

    expect(screen.getByRole('button', { name: 'Import 2 drops' })).toBeEnabled();
  });

  it('waits for the answer about an ID under another IDF', async () => {
    await openPreview('Jack,IDF\nC-001,MDF', buildTestRecords({ drops: [buildTestDrop()] }));
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

    await pressControl('radio', 'New drops');

    expect(screen.getByRole('button', { name: 'Import 1 drop' })).toBeEnabled();
  });

  it('offers only Done when the sheet has nothing new', async () => {
    await openPreview('Jack\nC-001', buildTestRecords({ drops: [buildTestDrop()] }));

    expect(screen.getByText('0 new drops')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled();
  });

  it('returns to the columns on the system’s back action', async () => {
    await openPreview(sheet);

    act(() => router.back());
    await advanceTimers(500);

    expect(screen.getByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
  });
});

describe('choosing a file', () => {
  it('names the cause when the file cannot be read', async () => {
    await chooseFile('%PDF-1.7');

    expect(screen.getByText(/This file is a PDF/)).toBeOnTheScreen();
  });

  it('stays on the first step after Cancel', async () => {
    const { services } = await renderApp({
      records: buildTestRecords(),
      initialUrl: `${PROJECT_URL}/import`,
    });
    services.documentPicker.queueFile({ name: 'schedule.csv', content: 'Jack\nA1' });
    await pressButtons('Choose a file');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressStep('Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('is disabled in an archived project', async () => {
    const records = buildTestRecords({ projects: [buildTestProject({ archived: true })] });
    await renderApp({ records, initialUrl: `${PROJECT_URL}/import` });

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});

describe('importing test results', () => {
  it('asks which IDF the file is for, and marks that IDF’s drop', async () => {
    const idfs = [buildTestIdf({ name: 'IDF-1' }), buildTestIdf({ name: 'IDF-2' })];
    const records = buildTestRecords({
      idfs,
      drops: idfs.map(({ id }) => buildTestDrop({ idfId: id })),
    });
    const { readContents } = await openPreview(
      'Cable ID,Summary\nC-001,PASS',
      records,
      'import-results',
    );

    await pressControl('radio', 'IDF-2');
    await pressStep('Update 1 drop');

    expect((await readContents()).drops).toMatchObject([{ tested: false }, { tested: true }]);
  });

  it('asks for the result column when its name is unknown', async () => {
    await chooseFile('Cable ID,Verdict\nC-001,PASS', buildTestRecords(), 'import-results');

    expect(
      screen.getByText('Choose the column that holds the PASS or FAIL results.'),
    ).toBeOnTheScreen();
  });
});
