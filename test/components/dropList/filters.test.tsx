import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../../support/actions';
import { buildTestDrop, buildTestDropType, buildTestIdf } from '../../support/builders';
import { DROP_LIST_URL, listRowLabels, pressChip, renderDropList } from '../../support/dropList';

function renderThreeDrops() {
  const drops = [
    buildTestDrop({ cableIds: ['C-001'], idfId: 'idf1', location: 'Stair B' }),
    buildTestDrop({ cableIds: ['C-002'], idfId: 'idf2', location: 'Lobby', dropTypeId: 'camera' }),
    buildTestDrop({ cableIds: ['C-003'], location: 'Gym', attention: true }),
  ];
  return renderDropList(drops, {
    idfs: [buildTestIdf({ id: 'idf1' }), buildTestIdf({ id: 'idf2', name: 'IDF-2', sortOrder: 1 })],
    dropTypes: [buildTestDropType({ id: 'camera', name: 'Camera' })],
  });
}

async function markTestedUnderNeedsTesting() {
  await renderThreeDrops();
  await pressButtons('To do');
  await pressControl('radio', 'Needs testing');
  await pressControl('checkbox', 'Tested, C-001');
}

test('a search without matches offers to clear itself and the filters', async () => {
  await renderThreeDrops();
  await pressChip('Attention');
  await enterText('Search drops', 'lobby');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await pressButtons('Clear filters');
  expect(listRowLabels()).toHaveLength(3);
});

test('two IDFs combine with OR and are both named', async () => {
  await renderThreeDrops();
  await pressButtons('IDF');
  await pressControl('checkbox', 'IDF-2');
  await pressControl('checkbox', 'No IDF');
  await pressButtons('Show 2 drops');
  expect(listRowLabels()).toEqual(['C-002', 'C-003']);
  expect(screen.getByText('2 of 3 drops · IDF-2 · No IDF')).toBeOnTheScreen();
});

test('the type filter lists the drops of that type', async () => {
  await renderThreeDrops();
  await pressButtons('Type');
  await pressControl('checkbox', 'Camera');
  await pressButtons('Show 1 drop');
  expect(listRowLabels()).toEqual(['C-002']);
});

test('one tap clears every filter, also while Undo is offered', async () => {
  await renderThreeDrops();
  await pressChip('Attention');
  await pressButtons('Incomplete');
  await pressControl('checkbox', 'Tested, C-003');
  await pressButtons('Clear all filters');
  expect(listRowLabels()).toHaveLength(3);
});

test('a restart keeps the filters and the sort, and not the search', async () => {
  const { restartApp } = await renderThreeDrops();
  await pressButtons('Incomplete', 'Sort');
  await pressControl('radio', 'Location');
  await enterText('Search drops', 'gym');
  await restartApp(DROP_LIST_URL);
  expect(screen.getByRole('button', { name: 'Incomplete', selected: true })).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['C-003', 'C-002', 'C-001']);
});

test('a number on the overview replaces the search and the filters', async () => {
  await renderThreeDrops();
  await pressChip('Attention');
  await enterText('Search drops', 'gym');
  await pressControl('tab', 'Overview');
  await pressButtons(/^IDF-1, /);
  expect(listRowLabels()).toEqual(['C-001']);
});

describe('a changed row that no longer matches', () => {
  test('stays in its position', async () => {
    await markTestedUnderNeedsTesting();
    expect(listRowLabels()).toEqual(['C-001', 'C-002', 'C-003']);
  });

  test('stays after a visit to the editor', async () => {
    await markTestedUnderNeedsTesting();
    await pressButtons('C-002');
    expect(screen).toHavePathname(expect.stringContaining('/drop/'));
    await pressButtons('Close');
    expect(listRowLabels()).toEqual(['C-001', 'C-002', 'C-003']);
  });

  test('leaves when the search changes', async () => {
    await markTestedUnderNeedsTesting();
    await enterText('Search drops', 'c-');
    expect(listRowLabels()).toEqual(['C-002', 'C-003']);
  });

  test('leaves after a visit to another tab', async () => {
    await markTestedUnderNeedsTesting();
    await pressControl('tab', 'Overview');
    await pressControl('tab', 'Drops');
    expect(listRowLabels()).toEqual(['C-002', 'C-003']);
  });
});
