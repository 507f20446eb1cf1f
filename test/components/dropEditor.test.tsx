import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { NO_STAGES } from '../../services/models/factories';
import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestProject,
  buildTestRecords,
  buildTestTemplate,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { expectProjectPath, PROJECT_URL, renderProject } from '../support/renderProject';

const drop = buildTestDrop({ id: 'drop1', cableIds: ['C-009'] });

describe('a new drop', () => {
  test('ends on the Drops tab when it was opened from the overview', async () => {
    await renderProject('', { drops: [drop] });
    act(() => router.push(`${PROJECT_URL}/drop/new`));
    await pressButtons('Save');
    expectProjectPath('/drops');
    expect(screen.getByRole('button', { name: 'C-010' })).toBeOnTheScreen();
  });

  test('leaves no form and no second tab bar in the history', async () => {
    await renderProject('/drops', { drops: [drop] });
    await pressButtons('Add', 'Single drop', 'Save');
    expect(screen.queryByText('New drop', { includeHiddenElements: true })).toBeNull();
    expect(screen.getAllByRole('tab', { name: 'Drops', includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  test('shows a blank cable ID as an error on its field', async () => {
    await renderProject('/drop/new');
    await pressButtons('Save');
    expect(screen.getByText('Enter a cable ID')).toBeOnTheScreen();
  });

  test('has autocorrect off in its cable ID field', async () => {
    await renderProject('/drop/new');
    expect(screen.getByLabelText('Cable 1')).toHaveProp('autoCorrect', false);
  });

  test('is saved once after two taps on Save', async () => {
    const { readDrops } = await renderProject('/drop/new', { drops: [drop] });
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();
    expect(await readDrops()).toHaveLength(2);
    expect(screen.queryByText(/already used/)).toBeNull();
  });

  test('continues with the next IDs and a blank location after Save and add next', async () => {
    const { readDrops } = await renderProject('/drop/new');
    await pressControl('radio', 'Double');
    await enterText('Cable 1', 'A1');
    await enterText('Room or location', 'Room 4');
    await pressButtons('Save and add next', 'Save');
    expect(await readDrops()).toMatchObject([
      { cableIds: ['A1', 'A2'], location: 'Room 4' },
      { cableIds: ['A3', 'A4'], location: '' },
    ]);
  });

  test('takes the size, type and stages of its template', async () => {
    const defaultFlags = { ...NO_STAGES, roughPulled: true };
    const { readDrops } = await renderProject('/drop/new?templateId=desk', {
      drops: [drop],
      dropTypes: [buildTestDropType({ id: 'data' })],
      templates: [buildTestTemplate({ id: 'desk', dropTypeId: 'data', defaultFlags })],
    });
    await pressButtons('Save');
    expect((await readDrops())[1]).toMatchObject({ size: 2, dropTypeId: 'data', ...defaultFlags });
  });

  test('can create its type and its IDF in the pickers', async () => {
    await renderProject('/drop/new');
    await pressButtons('Type: No type', 'New type');
    await enterText('Type name', 'Intercom');
    await pressButtons('Create type', 'IDF: No IDF', 'New IDF');
    await enterText('IDF name', 'MDF');
    await pressButtons('Create IDF');
    expect(screen.getByRole('button', { name: 'Type: Intercom' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'IDF: MDF' })).toBeOnTheScreen();
  });

  test('keeps its values after a failed save, and saves on the next attempt', async () => {
    const { services, readDrops } = await renderProject('/drop/new');
    await enterText('Cable 1', 'A1');
    services.storage.setItemFault = 'reject';
    await pressButtons('Save');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();

    services.storage.clearFaults();
    await pressButtons('Save');
    expect(await readDrops()).toMatchObject([{ cableIds: ['A1'] }]);
  });
});

describe('a saved drop', () => {
  async function openEditor(drops = [drop]) {
    const app = await renderProject('/drops', { drops });
    act(() => router.push(`${PROJECT_URL}/drop/drop1`));
    await advanceTimers();
    return app;
  }

  test('stores a stage only on Save, and then returns to the list', async () => {
    const { readDrops } = await openEditor();
    await pressControl('checkbox', 'Tested');
    expect(await readDrops()).toMatchObject([{ tested: false }]);
    await pressButtons('Save');
    expect(await readDrops()).toMatchObject([{ tested: true }]);
    expectProjectPath('/drops');
  });

  test('shows when it was updated and when each stage was finished', async () => {
    await openEditor([
      { ...drop, tested: true, stageCompletedAt: { tested: '2026-02-04T18:00:00.000Z' } },
    ]);
    expect(screen.getByText('Updated Mar 2 at 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tested Feb 4')).toBeOnTheScreen();
  });

  test('adds an attention reason to the notes', async () => {
    await openEditor([{ ...drop, notes: 'Above the door' }]);
    await pressControl('switch', 'Needs attention');
    await pressButtons('Too short');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Above the door\nToo short');
  });

  test('removes an attention reason, and no other note, on a second tap', async () => {
    await openEditor([{ ...drop, attention: true, notes: 'Too short\nToo short by 3 ft' }]);
    await pressButtons('Too short');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Too short by 3 ft');
  });

  test('removes the IDs that a smaller size hid on Save', async () => {
    const { readDrops } = await openEditor([buildTestDrop({ id: 'drop1', cableIds: ['A', 'B'] })]);
    await pressControl('radio', 'Single');
    await pressButtons('Save');
    expect(await readDrops()).toMatchObject([{ size: 1, cableIds: ['A'] }]);
  });

  test('opens the drop that it conflicts with', async () => {
    await openEditor([drop, { ...drop, id: 'drop2' }]);
    await pressButtons('Open the conflicting drop');
    expectProjectPath('/drop/drop2');
  });

  test('closes without a question when nothing changed', async () => {
    await openEditor();
    await pressButtons('Close');
    expectProjectPath('/drops');
  });

  test('keeps a change when system back is answered with Keep editing', async () => {
    await openEditor();
    await enterText('Notes', 'Loop');
    act(() => router.back());
    await pressButtons('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Loop');
  });

  test('stores nothing when Close is answered with Discard', async () => {
    const { readDrops } = await openEditor();
    await enterText('Notes', 'Loop');
    await pressButtons('Close', 'Discard');
    expectProjectPath('/drops');
    expect(await readDrops()).toEqual([drop]);
  });

  test('is saved as a template with the values of the draft', async () => {
    const { readStoredRecords } = await openEditor();
    await pressControl('radio', 'Double');
    await pressControl('checkbox', 'Rough pull');
    await pressButtons('Save as template');
    await enterText('Template name', 'Desk');
    await pressButtons('Save template');
    expect((await readStoredRecords()).templates).toMatchObject([
      { name: 'Desk', size: 2, defaultFlags: { ...NO_STAGES, roughPulled: true } },
    ]);
  });

  test("offers Undo after a deletion when it was opened from Home's search", async () => {
    await renderApp({ records: buildTestRecords({ drops: [drop] }) });
    await enterText('Search all projects', 'C-009');
    await pressButtons('C-009');
    await enterText('Notes', 'Unsaved');
    await pressButtons('Delete drop', 'Delete 1 drop');
    expect(screen.getByText('Deleted C-009')).toBeOnTheScreen();
    await pressButtons('Undo');
    expect(screen.getByRole('checkbox', { name: 'Tested, C-009' })).toBeOnTheScreen();
  });

  test('is read-only in an archived project', async () => {
    const projects = [buildTestProject({ archived: true })];
    await renderProject('/drop/drop1', { projects, drops: [drop] });
    expect(screen.getByLabelText('Cable 1')).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Tested' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete drop' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^(Save|Take photo)$/ })).toBeNull();
  });
});

test.each([
  ['/drop/deleted', 'Drop not found'],
  ['/drop/new?templateId=deleted', 'Template not found'],
])('%s shows "%s"', async (path, expectedTitle) => {
  await renderProject(path);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
