import { fireEvent, screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestGroup,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';

const OVERVIEW_URL = '/projects/project1';

describe('the project form', () => {
  async function fillNewProject() {
    const app = await renderApp();
    await pressButtons('New project');
    await enterText('Project name', '  Harbor Medical ');
    return app;
  }

  test('a new project is on Home after a restart', async () => {
    const { restartApp } = await fillNewProject();
    await pressButtons('Create project');

    await restartApp();

    expect(screen.getByRole('button', { name: /^Harbor Medical, 0%/ })).toBeOnTheScreen();
  });

  test('a second tap while saving creates no second project', async () => {
    const { readStoredRecords } = await fillNewProject();
    const button = screen.getByRole('button', { name: 'Create project' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect((await readStoredRecords()).projects).toHaveLength(1);
  });

  test('a blank name is an error on its field', async () => {
    await renderApp({ initialUrl: '/new-project' });

    await pressButtons('Create project');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  test('a failed save keeps the form open with its values', async () => {
    const { services } = await fillNewProject();
    services.storage.setItemFault = 'reject';

    await pressButtons('Create project');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('  Harbor Medical ');
  });

  test('Keep editing stays on a changed form', async () => {
    await fillNewProject();

    await pressButtons('Close', 'Keep editing');

    expect(screen).toHavePathname('/new-project');
  });

  test('Discard leaves a changed form', async () => {
    await fillNewProject();

    await pressButtons('Close', 'Discard');

    expect(screen).toHavePathname('/');
  });

  test('an edited client shows on the overview', async () => {
    await renderApp({ records: buildTestRecords(), initialUrl: OVERVIEW_URL });

    await pressButtons('Project menu', 'Edit project');
    await enterText('Client (optional)', 'Harbor Health');
    await pressButtons('Save');

    expect(screen.getByText('Harbor Health')).toBeOnTheScreen();
  });
});

describe('the overview', () => {
  const idf = buildTestIdf();
  const drops = [
    buildTestDrop({
      cableIds: ['A1'],
      idfId: idf.id,
      tested: true,
      stageCompletedAt: { tested: '2026-03-09T15:00:00.000Z' },
    }),
    buildTestDrop({ cableIds: ['A2'], attention: true }),
    buildTestDrop({ cableIds: ['A3'], completeOverride: true, tested: true }),
  ];
  const openOverview = () =>
    renderApp({ records: buildTestRecords({ idfs: [idf], drops }), initialUrl: OVERVIEW_URL });
  const listVisibleCableIds = () =>
    ['A1', 'A2', 'A3'].filter((name) => screen.queryByRole('button', { name }));

  test('a stage tile shows its count and the gain since Monday', async () => {
    await openOverview();

    expect(screen.getByRole('button', { name: 'Tested: 2, +1 this week' })).toBeOnTheScreen();
  });

  test.each([
    ['33.3% complete', ['A3']],
    ['3 cables', ['A1', 'A2', 'A3']],
    ['2 drops to go', ['A1', 'A2']],
    ['1 drop needs attention', ['A2']],
    ['Tested: 2, +1 this week', ['A2']],
    ['IDF-1, 0 of 1 drop complete', ['A1']],
    ['No IDF, 1 of 2 drops complete', ['A2', 'A3']],
  ])('"%s" opens the drops behind it', async (label, expectedCableIds) => {
    await openOverview();

    await pressButtons(label);

    expect(listVisibleCableIds()).toEqual(expectedCableIds);
  });
});

describe('the project menu', () => {
  test('the deletion dialog counts what goes with the project', async () => {
    const records = buildTestRecords({
      drops: buildTestDrops(3),
      idfs: [buildTestIdf()],
      mediaItems: [buildTestMediaItem(), buildTestMediaItem()],
    });
    await renderApp({ records, initialUrl: OVERVIEW_URL });

    await pressButtons('Project menu', 'Delete project');

    expect(screen.getByText(/3 drops, 1 IDF and 2 gallery images/)).toBeOnTheScreen();
  });

  test('deleting the only project returns to the empty Home', async () => {
    await renderApp({ records: buildTestRecords() });

    await pressButtons(/^Main Office/, 'Project menu', 'Delete project', 'Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('the banner of an archived project unarchives it', async () => {
    const records = buildTestRecords({ projects: [buildTestProject({ archived: true })] });
    const { readStoredRecords } = await renderApp({ records, initialUrl: OVERVIEW_URL });

    await pressButtons('Unarchive');

    expect((await readStoredRecords()).projects[0].archived).toBe(false);
  });
});

test('moving a project to a group names that group', async () => {
  const group = buildTestGroup({ name: 'Campus' });
  const { readStoredRecords } = await renderApp({
    records: buildTestRecords({ groups: [group] }),
    initialUrl: '/projects/project1',
  });

  await pressButtons('Project menu', 'Move to a group');
  await pressControl('radio', 'Campus');

  expect(screen.getByText('Moved to “Campus”')).toBeOnTheScreen();
  expect((await readStoredRecords()).projects).toMatchObject([{ groupId: group.id }]);
});
