import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { NO_STAGES } from '../../services/models/factories';
import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestProject,
  buildTestTemplate,
} from '../support/builders';
import { advanceTimers } from '../support/renderApp';
import { expectProjectPath, PROJECT_URL, renderProject } from '../support/renderProject';

async function enterRange(start: number, end: number, size = 'Single') {
  await enterText('Prefix', 'C-');
  await enterText('From', String(start));
  await enterText('To', String(end));
  await pressControl('radio', size);
}

describe('the preview', () => {
  test('shows the total, the first drop and the last drop', async () => {
    await renderProject('/bulk');
    await enterRange(1, 48, 'Quad');
    expect(screen.getByText('12 quad drops · 48 cables')).toBeOnTheScreen();
    expect(screen.getByText('C-001 – C-004')).toBeOnTheScreen();
    expect(screen.getByText('C-045 – C-048')).toBeOnTheScreen();
  });

  test('warns of a short last drop', async () => {
    await renderProject('/bulk');
    await enterRange(1, 10, 'Quad');
    expect(screen.getByText(/It has 2 of 4 cables/)).toBeOnTheScreen();
  });

  test('shows an error for an ID over 30 characters', async () => {
    await renderProject('/bulk');
    await enterRange(1, 2);
    await enterText('Prefix', 'P'.repeat(28));
    expect(screen.getByText(/would have 31 characters/)).toBeOnTheScreen();
  });

  test('asks for a blank last number only after Create', async () => {
    await renderProject('/bulk');
    expect(screen.queryByText('Enter the last number in To')).toBeNull();
    await pressButtons('Create drops');
    expect(screen.getByText('Enter the last number in To')).toBeOnTheScreen();
  });
});

describe('conflicts', () => {
  const drops = [buildTestDrop({ cableIds: ['C-007'] })];

  test('are listed, and skipped on confirmation', async () => {
    await renderProject('/bulk', { drops });
    await enterRange(1, 12, 'Quad');
    expect(screen.getByText('C-007 is taken')).toBeOnTheScreen();
    await pressButtons('Skip conflicting, create 2');
    expect(screen.getByText('Created 2 drops, skipped 1')).toBeOnTheScreen();
  });

  test('can cancel the batch', async () => {
    const { readDrops } = await renderProject('/bulk', { drops });
    await enterRange(1, 12);
    await pressButtons('Cancel', 'Discard');
    expect(screen.queryByText('Bulk create')).toBeNull();
    expect(await readDrops()).toEqual(drops);
  });

  test('disable Create when no drop is free, and can all be shown', async () => {
    await renderProject('/bulk', { drops: buildTestDrops(8) });
    await enterRange(1, 8);
    expect(screen.getByRole('button', { name: 'Every drop conflicts' })).toBeDisabled();
    await pressButtons('Show 3 more');
    expect(screen.getAllByText('Taken')).toHaveLength(8);
  });
});

describe('Create', () => {
  test('numbers by letter', async () => {
    const { readDrops } = await renderProject('/bulk');
    await enterRange(214, 215, 'Double');
    await pressControl('radio', /^Letters/);
    await pressButtons('Create 2 drops');
    const cableIds = (await readDrops()).flatMap((drop) => drop.cableIds);
    expect(cableIds).toEqual(['C-214A', 'C-214B', 'C-215A', 'C-215B']);
  });

  test.each([
    ['the route', '/bulk?templateId=desk', []],
    ['the Template button', '/bulk', ['Template', 'Desk']],
  ])('uses a template from %s', async (_, path, buttonNames) => {
    const defaultFlags = { ...NO_STAGES, roughPulled: true };
    const templates = [buildTestTemplate({ id: 'desk', defaultFlags })];
    const { readDrops } = await renderProject(path, { templates });
    await enterText('To', '2');
    await pressButtons(...buttonNames, 'Create 1 drop');
    expect(await readDrops()).toMatchObject([{ size: 2, ...defaultFlags }]);
  });

  test('ends on the Drops tab with Undo when it was opened from the overview', async () => {
    const { readDrops } = await renderProject('');
    act(() => router.push(`${PROJECT_URL}/bulk`));
    await enterRange(1, 3);
    await pressButtons('Create 3 drops');
    expectProjectPath('/drops');
    await pressButtons('Undo');
    expect(await readDrops()).toEqual([]);
  });

  test('runs once after two taps', async () => {
    const { readDrops } = await renderProject('/bulk');
    await enterRange(1, 3);
    const createButton = screen.getByRole('button', { name: 'Create 3 drops' });
    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTimers();
    expect(await readDrops()).toHaveLength(3);
    expect(screen.getByText('Created 3 drops')).toBeOnTheScreen();
  });

  test('keeps the form open with its values after a failed save', async () => {
    const { services } = await renderProject('/bulk');
    await enterRange(1, 3);
    services.storage.setItemFault = 'reject';
    await pressButtons('Create 3 drops');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create 3 drops' })).toBeEnabled();
  });

  test('is disabled in an archived project', async () => {
    await renderProject('/bulk', { projects: [buildTestProject({ archived: true })] });
    expect(screen.getByRole('button', { name: 'Create drops' })).toBeDisabled();
  });
});
